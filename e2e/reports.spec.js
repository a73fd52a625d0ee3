import { buffer } from 'node:stream/consumers';

import { aGroup, aMeeting, anEntry } from '../dev/records.js';
import { recentMonths } from '../dev/seed/index.js';
import { saveApproved } from '../server/__tests__/support/figures.js';
import { csvRows, unzip } from '../server/__tests__/support/zips.js';
import { monthLabel } from '../server/services/reportColumns.js';
import { expect, test } from './support/fixtures.js';
import { approveOnScreen } from './support/review.js';

const figureOf = (page, name) => page.getByRole('group', { name });
const columnsOf = (page) => page.getByRole('heading', { level: 3 });

async function setTarget({ admin, amend }, wanted, target) {
	const { records } = await admin.pull();
	await amend('indicator', records.indicator.find(({ code }) => code === wanted).id, { target });
}

/** The dashboard draws only the cards near the screen. */
async function scrollToCard(page, name) {
	const card = figureOf(page, name);
	await figureOf(page, 'Households registered').hover();
	await expect(async () => {
		await page.mouse.wheel(0, 400);
		await expect(card).toBeVisible({ timeout: 300 });
	}).toPass({ intervals: [0], timeout: 30_000 });
	return card;
}

test('Acceptance 7: Approval feeds dashboards', async ({ openPhone, project }) => {
	const meeting = { date: recentMonths(Date, 1).today, menCount: 4, womenCount: 6 };
	const { issues } = await project.worker.save(
		'meeting',
		aMeeting(project.villages[0].id, meeting),
	);
	const phone = await openPhone(project.supervisor);
	const { page } = phone;
	await phone.pressButton('Dashboards');
	await expect(page.getByText('No data for this period')).toBeVisible();
	await phone.pressButton('Back');

	await approveOnScreen(phone, issues);
	await phone.openTab('index');
	await phone.pressButton('Dashboards');
	await expect(await scrollToCard(page, 'Women attendance share')).toHaveText(
		/^Women attendance share60%/,
	);
});

test('Acceptance 10: Report export', async ({ openPhone, project }) => {
	const { months } = recentMonths(Date, 2);
	const [first, second] = months.map(monthLabel);
	const { collective, changes } = aGroup(project.villages[0].id);
	const saved = (month, savingsTotal) => [
		'entry',
		anEntry('collective_progress', collective, month, { values: { savingsTotal } }),
	];
	await project.worker.push(changes);
	await saveApproved(project.supervisor, [saved(months[0], 110_000), saved(months[1], 125_000)]);
	await setTarget(project, 'total_savings', 500_000);

	const phone = await openPhone(project.supervisor);
	const { page } = phone;
	await phone.pressButton('Reports');
	await expect(columnsOf(page)).toHaveText([first, second]);
	await expect(figureOf(page, 'Total savings')).toContainText('₹1,10,000₹1,25,000');
	await expect(page.getByText('Left out, with no approved activity')).toBeVisible();
	await phone.audit();

	const [download] = await Promise.all([
		page.waitForEvent('download'),
		phone.pressButton('Export'),
	]);
	expect(download.suggestedFilename()).toMatch(/^Progress-by-month-[\d-]+\.zip$/);
	const files = await unzip(await buffer(await download.createReadStream()));
	const savingsIn = (name) => csvRows(files[name]).find(({ Code }) => Code === 'total_savings');
	expect(Object.keys(files)).toEqual(['table.csv', 'summary.csv', 'definitions.csv']);
	expect(savingsIn('table.csv')).toMatchObject({ [first]: '110000', [second]: '125000' });
	expect(savingsIn('summary.csv')).toMatchObject({
		'Whole period': '125000',
		'Progress (%)': '25',
	});

	await phone.selectDropdownOption('Template', 'Collectives by type');
	await expect(figureOf(page, 'Total savings')).toContainText('₹1,25,000––');
	await page.getByRole('radio', { name: 'Summary' }).click();
	await expect(figureOf(page, 'Total savings')).toContainText(
		"25% of the whole project's target of ₹5,00,000",
	);
});

test('Acceptance 12: Empty start', async ({ openPhone, project }) => {
	const phone = await openPhone(project.admin);
	await phone.pressButton('Dashboards');
	await expect(phone.page.getByText('No data for this period')).toBeVisible();
	await phone.audit();
});

test('figures in Hindi follow the filters, outlive a reload and wait for a connection', async ({
	openPhone,
	project,
}) => {
	const { months, today } = recentMonths(Date, 4);
	const [rampur, sonpur] = project.villages.map(({ id }) => id);
	await project.admin.push([rampur, sonpur, sonpur].flatMap((id) => aGroup(id).changes));
	await saveApproved(project.admin, [
		['meeting', aMeeting(sonpur, { date: today })],
		...months.map((month) => ['meeting', aMeeting(rampur, { date: `${month}-01` })]),
	]);
	await setTarget(project, 'households_registered', 4);

	const phone = await openPhone(project.admin, { language: 'hi' });
	const { page, t } = phone;
	const households = figureOf(page, 'दर्ज परिवार');
	await phone.pressButton(t('reports.dashboards'));
	await expect(households).toContainText('3परिवारलक्ष्य (4) का 75%');
	await phone.selectDropdownOption(t('records.field.villageId'), 'Sonpur');
	await expect(page).toHaveURL(new RegExp(sonpur));
	await page.reload();
	await expect(households).toContainText('पूरी परियोजना के लक्ष्य (4) का 50%');
	await expect(households.getByRole('img', { name: /: 2$/ })).toBeVisible();
	await phone.audit();

	await phone.goOffline();
	await phone.selectDropdownOption(t('reports.period'), t('reports.periods.month'));
	await expect(page.getByText(t('common.offline.title'))).toBeVisible();
	await phone.goOnline();
	await expect(households).toBeVisible();

	await page.goto('/reports');
	await expect(columnsOf(page)).toHaveCount(3);
	await phone.pressButton(t('reports.laterColumns'));
	await expect(columnsOf(page)).toHaveCount(1);
	await expect(figureOf(page, 'महिला-पुरुष बैठकें')).toHaveText('महिला-पुरुष बैठकें2');

	await phone.selectDropdownOption(t('reports.period'), t('reports.periods.range'));
	await phone.pressButton(new RegExp(`^${t('reports.ends.first')}:`));
	await page.getByRole('dialog').getByRole('radio').nth(1).click();
	await expect(columnsOf(page)).toHaveCount(2);
});
