import { aMeeting } from '../dev/records.js';
import { dateIn, monthOfDate, shiftMonth } from '../lib/dates.js';
import { expect, test } from './support/fixtures.js';
import { fillRecordFields, saveForm } from './support/forms.js';
import { getServerRecords } from './support/serverRecords.js';

async function saveMeeting(phone, womenCount, id) {
	await phone.page.goto(id ? `/edit/meeting?id=${id}` : '/edit/meeting');
	await fillRecordFields(phone, { menCount: 4, womenCount });
	await saveForm(phone);
}

async function openSyncScreen(phone) {
	await phone.openTab('more');
	await phone.pressButton(/^Sync( \d+ waiting)?$/);
}

const pressDialogButton = ({ page, getControl }, name) =>
	getControl('button', name, page.getByRole('alertdialog')).click();

async function getServerWomenCounts(project) {
	const meetings = await getServerRecords(project, 'meeting');
	return meetings.map(({ womenCount }) => womenCount).sort();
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
		await Promise.all([saveMeeting(phone, 11 + index, id), saveMeeting(other, 21 + index, id)]);
	}
	await expect.poll(() => getServerWomenCounts(project)).toEqual([21, 22]);
	await openSyncScreen(phone);
	await phone.goOnline();
	await phone.expectText('2 need you');

	await page.getByRole('button', { name: 'Compare and choose' }).first().click();
	await phone.expectText('Meena Lakra also changed this record.');
	await expect(page.getByRole('group')).toHaveText(["Women attendingMine11Server's21"]);
	await phone.audit();
	await phone.pressButton('Keep mine');

	await phone.expectText('1 unsynced record');
	await phone.pressButton('Compare and choose');
	await phone.pressButton("Take the server's");
	await pressDialogButton(phone, "Take the server's");
	await phone.expectText('Nothing to send');
	expect(await getServerWomenCounts(project)).toEqual([11, 22]);

	await page.goto(`/edit/meeting?id=${meetings[1].id}`);
	await phone.expectText('22');
});

test('forms work on an expired token, and the records go after the password', async ({
	openPhone,
	project,
	server,
}) => {
	const { worker } = project;
	const phone = await openPhone(worker);
	const { page } = phone;
	await server.pool.query('DELETE FROM tokens WHERE user_id = $1', [worker.user.id]);
	await saveMeeting(phone, 7);
	await openSyncScreen(phone);
	await phone.expectText('1 unsynced record');

	await phone.pressButton('Enter password');
	await page.getByLabel('Password', { exact: true }).fill(worker.password);
	await phone.pressButton('Sign in');
	await phone.expectText('Nothing to send');
	expect(await getServerWomenCounts(project)).toEqual([7]);
});

test('an expired sign-in is renewed under a changed e-mail address', async ({
	openPhone,
	project,
}) => {
	const { admin, worker } = project;
	const credentials = { email: `new.${worker.email}`, password: 'a changed password' };
	const phone = await openPhone(worker);
	await admin.ok('PATCH', `/admin/users/${worker.user.id}`, credentials);
	await saveMeeting(phone, 7);

	await phone.pressButton('Enter password');
	await phone.fillFields({ 'E-mail': credentials.email, Password: credentials.password });
	await phone.pressButton('Sign in');
	await expect.poll(() => getServerWomenCounts(project)).toEqual([7]);
});

test("a shared phone keeps each user's unsent work for her", async ({ openPhone, project }) => {
	const phone = await openPhone(project.worker);
	const { page } = phone;
	async function signOut(warning) {
		await page.goto('/more');
		await phone.pressButton('Sign out');
		await expect(page.getByRole('alertdialog')).toContainText(warning);
		await pressDialogButton(phone, 'Sign out');
		await expect(page.getByLabel('E-mail')).toBeVisible();
	}

	await phone.blockApi();
	await saveMeeting(phone, 7);
	await signOut('1 record has not been sent.');
	await phone.unblockApi();
	await phone.signIn(await project.addPerson());
	await openSyncScreen(phone);
	await phone.expectText('Nothing to send');
	expect(await getServerWomenCounts(project)).toEqual([]);

	await signOut('You will need a signal');
	await phone.signIn(project.worker);
	await expect.poll(() => getServerWomenCounts(project)).toEqual([7]);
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
	await saveMeeting(phone, 7);
	await openSyncScreen(phone);
	await expect(page.getByText('The server cannot be reached.')).toBeVisible();

	await phone.unblockApi();
	await phone.pressButton('Sync now');
	await phone.expectText('Date · The date cannot be in the future.');
	await expect(page.getByText('The date on this phone is wrong.')).toBeVisible();
	await phone.audit();

	await phone.pressButton('Fix it');
	await page.getByRole('button', { name: /^Date: / }).click();
	await phone.pressButton('Previous month');
	await page.getByRole('button', { name: /^1 \w+ \d{4}$/ }).click();
	await phone.pressButton('Save');
	await phone.expectText('Nothing to send');
	expect((await project.admin.pullAll()).records.meeting[0].date).toBe(`${thisMonth}-01`);
});

test('someone with over 25 villages picks those that her phone holds', async ({
	openPhone,
	server,
}) => {
	const villageNames = Array.from({ length: 26 }, (_, index) => `Tola ${index + 10}`);
	const { admin, villages } = await server.newProject({ villageNames });
	const meeting = await admin.save('meeting', aMeeting(villages[3].id));
	const phone = await openPhone(admin);
	const { page } = phone;
	await openSyncScreen(phone);
	await phone.pressButton('Choose villages for this phone');
	await page.getByRole('checkbox', { name: 'Tola 13' }).click();
	await Promise.all([
		page.waitForResponse(`**/sync/pull?*${meeting.villageId}`),
		phone.pressButton('Save'),
	]);
	await expect(page.getByRole('button', { name: 'Sync now' })).toHaveAttribute(
		'aria-busy',
		'false',
	);

	await page.goto(`/edit/meeting?id=${meeting.id}`);
	await phone.expectText(meeting.issues);
});
