import { aChange, aCollective, aGroup, anEntry } from '../dev/records.js';
import { recentMonths } from '../dev/seed/index.js';
import { expectTitle, fillFigures, rowOf, saveAndNext } from './support/entries.js';
import { expect, test } from './support/fixtures.js';
import { boxOf, buttonOf, saveForm } from './support/registers.js';

const PROGRESS = 'collective_progress';
const [LAST_MONTH, THIS_MONTH] = recentMonths(Date, 2).months;
const FIGURES = { meetingsHeld: 4, savingsTotal: 12500, loansOutstanding: 3000 };

async function addGroups(person, village, names) {
	const { members, collective, changes } = aGroup(village.id, { name: names[0] });
	const others = names.slice(1).map((name) => aCollective(members, { name }));
	await person.push([...changes, ...others.map((other) => aChange('collective', other))]);
	return [collective, ...others];
}

async function savingsOnServer({ admin }, month) {
	const { entry = [] } = (await admin.pullAll()).records;
	return entry.filter((one) => one.month === month).map(({ values }) => values.savingsTotal);
}

/** Gives a function that tells how many taps the page has had since it was last asked. */
async function countTaps(page) {
	const taps = await page.evaluateHandle(() => {
		const heard = [];
		addEventListener('pointerdown', () => heard.push(1), true);
		return heard;
	});
	return () => taps.evaluate((heard) => heard.splice(0).length);
}

test('Acceptance 3: Duplicate monthly entry', async ({ project, openPhone }) => {
	const { worker, villages } = project;
	const [group] = await addGroups(worker, villages[0], ['Ujala Samuh']);
	const phone = await openPhone(worker);
	const { page } = phone;
	await phone.goOffline();
	await page.goto(`/collective/${group.id}`);
	await buttonOf(phone, 'entries.history.add').click();
	await fillFigures(phone, FIGURES);
	await saveForm(phone);

	await buttonOf(phone, 'entries.history.add').click();
	await expect(page.getByText('This month already has an entry')).toBeVisible();
	await expect(boxOf(phone, 'records.field.savingsTotal')).toHaveValue('12500');
	await fillFigures(phone, { savingsTotal: 13000 });
	await saveForm(phone);
	await phone.goOnline();
	await expect(page.getByRole('button', { name: /Savings ₹13,000.*Submitted/ })).toBeVisible();

	await buttonOf(phone, 'entries.history.add').click();
	await expect(page.getByText('It is waiting for review')).toBeVisible();
	await expect(buttonOf(phone, 'forms.save')).toBeHidden();
	expect(await savingsOnServer(project, THIS_MONTH)).toEqual([13000]);

	await buttonOf(phone, 'common.options').click();
	await page.getByRole('menuitem', { name: 'Retire' }).click();
	await buttonOf(phone, 'common.retire.action').click();
	await expect(page.getByText('No entry in these months')).toBeVisible();
});

test('the first due group is two taps from Home, and each next one is one more', async ({
	project,
	openPhone,
}) => {
	const { villages } = project;
	const worker = await project.addPerson({ villageIds: villages.map(({ id }) => id) });
	const [done] = await addGroups(worker, villages[0], ['Asha Samuh', 'Jyoti Samuh', 'Kiran Samuh']);
	await addGroups(worker, villages[1], ['Chameli Samuh']);
	await worker.save('entry', anEntry(PROGRESS, done, THIS_MONTH));
	const phone = await openPhone(worker);
	const { page } = phone;
	await expect(rowOf(phone, 'Collective progress')).toContainText('1 of 4 groups');
	await phone.audit();

	const taps = await countTaps(page);
	await rowOf(phone, 'Collective progress').click();
	await rowOf(phone, '\\w+ Samuh').first().click();
	await expectTitle(phone, 'Jyoti Samuh');
	expect(await taps()).toBe(2);
	for (const next of ['Kiran Samuh', 'Chameli Samuh']) {
		await expect(boxOf(phone, 'records.field.savingsTotal')).toBeEmpty();
		await fillFigures(phone, FIGURES);
		await saveAndNext(phone);
		await expectTitle(phone, next);
		expect(await taps()).toBe(1);
	}
	await fillFigures(phone, FIGURES);
	await saveAndNext(phone);
	await expect(page.getByText('Nothing more is due in this list.')).toBeVisible();
	await buttonOf(phone, 'common.done').click();
	await page.getByRole('searchbox').fill('kir');
	await expect(rowOf(phone, '\\w+ Samuh')).toHaveText([/Kiran Samuh.*Savings ₹12,500/]);
	await phone.audit();
	await buttonOf(phone, 'common.back').click();
	await expect(rowOf(phone, 'Collective progress')).toContainText('4 of 4 groups');
});

test("Home's month goes with her, and a village's round ends with the way to the next", async ({
	project,
	openPhone,
}) => {
	const { admin, villages } = project;
	await addGroups(admin, villages[0], ['Asha Samuh']);
	await addGroups(admin, villages[1], ['Chameli Samuh']);
	const phone = await openPhone(admin);
	const { page } = phone;
	await expect(buttonOf(phone, 'common.nextMonth')).toBeDisabled();
	await buttonOf(phone, 'common.previousMonth').click();
	await rowOf(phone, 'Collective progress').click();
	await rowOf(phone, 'Village').click();
	await page.getByRole('radio', { name: 'Sonpur' }).click();
	await expect(rowOf(phone, 'Asha Samuh')).toBeHidden();
	await rowOf(phone, 'Chameli Samuh').click();
	await fillFigures(phone, FIGURES);
	await saveAndNext(phone);

	await expect(page.getByText('Nothing more is due in Sonpur.')).toBeVisible();
	await rowOf(phone, 'Go on to Rampur').click();
	await expectTitle(phone, 'Asha Samuh');
	await expect.poll(() => savingsOnServer(project, LAST_MONTH)).toEqual([12500]);
});

test('a returned entry leads Home, and a jump in its savings warns but saves', async ({
	project,
	openPhone,
}) => {
	const { worker, supervisor, villages } = project;
	const [group] = await addGroups(worker, villages[0], ['Ujala Samuh']);
	await worker.save('entry', anEntry(PROGRESS, group, LAST_MONTH));
	const entry = await worker.save('entry', anEntry(PROGRESS, group, THIS_MONTH));
	await supervisor.review('return', entry, 'Add the bank grant.');
	const phone = await openPhone(worker);
	const { page } = phone;
	await page.getByRole('button', { name: 'Add the bank grant.' }).click();

	await fillFigures(phone, { savingsTotal: 1200 });
	await expect(page.getByText(/Much less than ₹12,000/)).toBeVisible();
	await rowOf(phone, 'Last month: ₹12,000').click();
	await expect(boxOf(phone, 'records.field.savingsTotal')).toHaveValue('12000');
	await expect(page.getByText(/^Much/)).toBeHidden();
	await fillFigures(phone, { savingsTotal: '1,20,000' });
	await expect(page.getByText(/Much more than ₹12,000/)).toBeVisible();
	await phone.audit();
	await saveForm(phone);

	await expect(page.getByText('Add the bank grant.')).toHaveCount(0);
	await expect.poll(() => savingsOnServer(project, THIS_MONTH)).toEqual([120000]);
});
