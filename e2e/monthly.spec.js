import { aChange, aCollective, aGroup, anEntry } from '../dev/records.js';
import { recentMonths } from '../dev/seed/index.js';
import { expect, test } from './support/fixtures.js';
import { fillRecordFields, saveForm } from './support/forms.js';
import { getServerRecords } from './support/serverRecords.js';

const PROGRESS = 'collective_progress';
const [LAST_MONTH, THIS_MONTH] = recentMonths(Date, 2).months;
const FIGURES = { meetingsHeld: 4, savingsTotal: 12500, loansOutstanding: 3000 };

async function addGroups(person, village, names) {
	const { members, collective, changes } = aGroup(village.id, { name: names[0] });
	const others = names.slice(1).map((name) => aCollective(members, { name }));
	await person.push([...changes, ...others.map((other) => aChange('collective', other))]);
	return [collective, ...others];
}

async function getServerSavings(project, month) {
	const entries = await getServerRecords(project, 'entry');
	return entries.filter((entry) => entry.month === month).map(({ values }) => values.savingsTotal);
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
	await phone.pressButton('New entry');
	await fillRecordFields(phone, FIGURES);
	await saveForm(phone);

	await phone.pressButton('New entry');
	await expect(page.getByText('This month already has an entry')).toBeVisible();
	await expect(phone.getTextbox('Savings total')).toHaveValue('12500');
	await fillRecordFields(phone, { savingsTotal: 13000 });
	await saveForm(phone);
	await phone.goOnline();
	await expect(page.getByRole('button', { name: /Savings ₹13,000.*Submitted/ })).toBeVisible();

	await phone.pressButton('New entry');
	await expect(page.getByText('It is waiting for review')).toBeVisible();
	await expect(phone.getButton('Save')).toBeHidden();
	expect(await getServerSavings(project, THIS_MONTH)).toEqual([13000]);

	await phone.selectMenuItem('Options', 'Retire');
	await phone.pressButton('Retire');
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
	await expect(phone.getRow('Collective progress')).toContainText('1 of 4 groups');
	await phone.audit();

	const taps = await countTaps(page);
	await phone.openRow('Collective progress');
	await phone.getRow('Samuh').first().click();
	await phone.expectHeading('Jyoti Samuh');
	expect(await taps()).toBe(2);
	for (const next of ['Kiran Samuh', 'Chameli Samuh']) {
		await expect(phone.getTextbox('Savings total')).toBeEmpty();
		await fillRecordFields(phone, FIGURES);
		await phone.pressButton('Save and next');
		await phone.expectHeading(next);
		expect(await taps()).toBe(1);
	}
	await fillRecordFields(phone, FIGURES);
	await phone.pressButton('Save and next');
	await expect(page.getByText('Nothing more is due in this list.')).toBeVisible();
	await phone.pressButton('Done');
	await page.getByRole('searchbox').fill('kir');
	await expect(phone.getRow('Samuh')).toHaveText([/Kiran Samuh.*Savings ₹12,500/]);
	await phone.audit();
	await phone.pressButton('Back');
	await expect(phone.getRow('Collective progress')).toContainText('4 of 4 groups');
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
	await expect(phone.getButton('Next month')).toBeDisabled();
	await phone.pressButton('Previous month');
	await phone.openRow('Collective progress');
	await phone.selectDropdownOption('Village', 'Sonpur');
	await expect(phone.getRow('Asha Samuh')).toBeHidden();
	await phone.openRow('Chameli Samuh');
	await fillRecordFields(phone, FIGURES);
	await phone.pressButton('Save and next');

	await expect(page.getByText('Nothing more is due in Sonpur.')).toBeVisible();
	await phone.openRow('Go on to Rampur');
	await phone.expectHeading('Asha Samuh');
	await expect.poll(() => getServerSavings(project, LAST_MONTH)).toEqual([12500]);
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

	await fillRecordFields(phone, { savingsTotal: 1200 });
	await expect(page.getByText(/Much less than ₹12,000/)).toBeVisible();
	await phone.pressButton(/^Last month: ₹12,000/);
	await expect(phone.getTextbox('Savings total')).toHaveValue('12000');
	await expect(page.getByText(/^Much/)).toBeHidden();
	await fillRecordFields(phone, { savingsTotal: '1,20,000' });
	await expect(page.getByText(/Much more than ₹12,000/)).toBeVisible();
	await phone.audit();
	await saveForm(phone);

	await expect(page.getByText('Add the bank grant.')).toHaveCount(0);
	await expect.poll(() => getServerSavings(project, THIS_MONTH)).toEqual([120000]);
});
