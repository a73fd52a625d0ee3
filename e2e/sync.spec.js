import { aMeeting } from '../dev/records.js';
import { dateIn, monthOfDate, shiftMonth } from '../lib/dates.js';
import { expect, test } from './support/fixtures.js';

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function saveMeeting(page, womenCount, id) {
	await page.goto(id ? `/edit/meeting?id=${id}` : '/edit/meeting');
	await page.getByLabel('Men attending', { exact: true }).fill('4');
	await page.getByLabel('Women attending', { exact: true }).fill(String(womenCount));
	await press(page, 'Save');
	await expect(shown(page, 'Saved')).toBeVisible();
}

async function openSyncScreen(page) {
	await page.getByRole('tab', { name: 'More' }).click();
	await page.getByRole('button', { name: /^Sync( \d+ waiting)?$/ }).click();
}

async function womenCountsOnServer({ admin }) {
	const { meeting = [] } = (await admin.pullAll()).records;
	return meeting.map(({ womenCount }) => womenCount).sort();
}

test('two phones settle a conflict each way', async ({ openPhone, project }) => {
	const { worker, supervisor } = project;
	const returned = async (date) =>
		supervisor.review(
			'return',
			await worker.save('meeting', aMeeting(project.villages[0].id, { date })),
			'Count again',
		);
	const meetings = [await returned('2025-05-01'), await returned('2025-06-01')];
	const [phone, other] = await Promise.all([
		openPhone(worker),
		openPhone(await project.addPerson()),
	]);
	const { page } = phone;

	await phone.goOffline();
	for (const [index, { id }] of meetings.entries()) {
		await Promise.all([saveMeeting(page, 11 + index, id), saveMeeting(other.page, 21 + index, id)]);
	}
	await expect.poll(() => womenCountsOnServer(project)).toEqual([21, 22]);
	await openSyncScreen(page);
	await phone.goOnline();
	await expect(shown(page, '2 need you')).toBeVisible();

	await page.getByRole('button', { name: 'Compare and choose' }).first().click();
	await expect(shown(page, 'Meena Lakra also changed this record.')).toBeVisible();
	await expect(page.getByRole('group')).toHaveText(["Women attendingMine11Server's21"]);
	await phone.audit();
	await press(page, 'Keep mine');

	await expect(shown(page, '1 unsynced record')).toBeVisible();
	await press(page, 'Compare and choose');
	await press(page, "Take the server's");
	await press(page.getByRole('alertdialog'), "Take the server's");
	await expect(shown(page, 'Nothing to send')).toBeVisible();
	expect(await womenCountsOnServer(project)).toEqual([11, 22]);

	await page.goto(`/edit/meeting?id=${meetings[1].id}`);
	await expect(shown(page, '22')).toBeVisible();
});

test('forms work on an expired token, and the records go after the password', async ({
	openPhone,
	project,
	server,
}) => {
	const { worker } = project;
	const { page } = await openPhone(worker);
	await server.pool.query('DELETE FROM tokens WHERE user_id = $1', [worker.user.id]);
	await saveMeeting(page, 7);
	await openSyncScreen(page);
	await expect(shown(page, '1 unsynced record')).toBeVisible();

	await press(page, 'Enter password');
	await page.getByLabel('Password', { exact: true }).fill(worker.password);
	await press(page, 'Sign in');
	await expect(shown(page, 'Nothing to send')).toBeVisible();
	expect(await womenCountsOnServer(project)).toEqual([7]);
});

test("a shared phone keeps each user's unsent work for her", async ({ openPhone, project }) => {
	const phone = await openPhone(project.worker);
	const { page } = phone;
	async function signOut(warning) {
		await page.goto('/more');
		await press(page, 'Sign out');
		await expect(page.getByRole('alertdialog')).toContainText(warning);
		await press(page.getByRole('alertdialog'), 'Sign out');
		await expect(page.getByLabel('E-mail')).toBeVisible();
	}

	await phone.blockApi();
	await saveMeeting(page, 7);
	await signOut('1 record has not been sent.');
	await phone.unblockApi();
	await phone.signIn(await project.addPerson());
	await openSyncScreen(page);
	await expect(shown(page, 'Nothing to send')).toBeVisible();
	expect(await womenCountsOnServer(project)).toEqual([]);

	await signOut('You will need a signal');
	await phone.signIn(project.worker);
	await expect.poll(() => womenCountsOnServer(project)).toEqual([7]);
});

test('a record rejected for a date from a fast clock says why and is mended', async ({
	openPhone,
	project,
}) => {
	const phone = await openPhone(project.worker);
	const { page } = phone;
	const thisMonth = monthOfDate(dateIn('Asia/Kolkata', Date.now()));
	await phone.blockApi();
	await page.clock.setSystemTime(`${shiftMonth(thisMonth, 1)}-10`);
	await saveMeeting(page, 7);
	await openSyncScreen(page);
	await expect(page.getByText('The server cannot be reached.')).toBeVisible();

	await phone.unblockApi();
	await press(page, 'Sync now');
	await expect(shown(page, 'Date · The date cannot be in the future.')).toBeVisible();
	await expect(page.getByText('The date on this phone is wrong.')).toBeVisible();
	await phone.audit();

	await press(page, 'Fix it');
	await page.getByRole('button', { name: /^Date: / }).click();
	await press(page, 'Previous month');
	await page.getByRole('button', { name: /^1 \w+ \d{4}$/ }).click();
	await press(page, 'Save');
	await expect(shown(page, 'Nothing to send')).toBeVisible();
	expect((await project.admin.pullAll()).records.meeting[0].date).toBe(`${thisMonth}-01`);
});

test('someone with over 25 villages picks those that her phone holds', async ({
	openPhone,
	server,
}) => {
	const villageNames = Array.from({ length: 26 }, (_, index) => `Tola ${index + 10}`);
	const { admin, villages } = await server.newProject({ villageNames });
	const meeting = await admin.save('meeting', aMeeting(villages[3].id));
	const { page } = await openPhone(admin);
	await openSyncScreen(page);
	await press(page, 'Choose villages for this phone');
	await page.getByRole('checkbox', { name: 'Tola 13' }).click();
	await Promise.all([
		page.waitForResponse(`**/sync/pull?*${meeting.villageId}`),
		press(page, 'Save'),
	]);
	await expect(page.getByRole('button', { name: 'Sync now' })).toHaveAttribute(
		'aria-busy',
		'false',
	);

	await page.goto(`/edit/meeting?id=${meeting.id}`);
	await expect(shown(page, meeting.issues)).toBeVisible();
});
