import { aGroup, aHousehold, aMember } from '../dev/records.js';
import { expect, test } from './support/fixtures.js';
import { approveOnScreen, openForReview } from './support/review.js';
import { expectOnServer, handsOn, onServer } from './support/tools.js';

/** A worker's phone with no signal, and her supervisor's. */
async function openBoth(openPhone, { worker, supervisor }) {
	const phones = await Promise.all([openPhone(worker), openPhone(supervisor)]);
	await phones[0].goOffline();
	return phones.map(handsOn);
}

/** Runs in the page: a plain picture of some size, as base64. */
function drawPicture(size) {
	const canvas = Object.assign(document.createElement('canvas'), size);
	return canvas.toDataURL('image/jpeg').split(',')[1];
}

async function addPhoto({ page, press }, source, width, height) {
	const buffer = Buffer.from(await page.evaluate(drawPicture, { width, height }), 'base64');
	const removers = page.getByRole('button', { name: /^Remove photo/ });
	const before = await removers.count();
	const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(source)]);
	await chooser.setFiles({ name: 'picture.jpg', mimeType: 'image/jpeg', buffer });
	await expect(removers).toHaveCount(before + 1);
}

const photoSizes = ({ page }) =>
	page
		.locator('img[alt^=Photo]')
		.evaluateAll((images) => images.map((one) => `${one.naturalWidth}x${one.naturalHeight}`));

test('Acceptance 5: Consent required', async ({ openPhone, project, server }) => {
	const household = await project.worker.save('household', aHousehold(project.villages[0].id));
	const [worker, supervisor] = await openBoth(openPhone, project);
	await worker.open('Case stories');
	await worker.press('New story');
	await worker.type({ Title: 'Her own shop', Story: 'She opened it in May.' });
	await worker.pick('Linked to', 'Sita Devi');
	await worker.press('Save');
	await expect(worker.shown('A case story needs consent.')).toBeInViewport();
	await expect(worker.control('textbox', 'Story')).toHaveValue('She opened it in May.');

	await test.step('with consent it saves offline, with three photos of which one was replaced', async () => {
		await addPhoto(worker, 'Camera', 100, 100);
		await addPhoto(worker, 'Gallery', 2000, 1000);
		await addPhoto(worker, 'Camera', 200, 300);
		await expect(worker.control('button', 'Camera')).toBeHidden();
		await worker.press('Remove photo 1');
		await addPhoto(worker, 'Gallery', 400, 300);
		await worker.tick(/^Consent confirmed/);
		await worker.audit();
		await worker.press('Save');
		await worker.sees('Sita Devi · 3 photos');
	});

	await test.step('while a photo is cut off it stays pending and cannot be approved', async () => {
		let uploads = 0;
		await worker.page.route('**/photos', (route) => (uploads++ ? route.abort() : route.continue()));
		await worker.goOnline();
		await expect.poll(() => uploads).toBeGreaterThan(1);
		await worker.sees('Pending');
		await openForReview(supervisor, 'Photos still to come');
		await expect(supervisor.control('button', 'Approve')).toBeDisabled();
	});

	await test.step('once they are all there, her supervisor sees them and approves', async () => {
		await worker.page.unroute('**/photos');
		await worker.page.reload();
		await worker.sees('Submitted');
		await supervisor.control('button', 'Try again').first().click();
		await expect.poll(() => photoSizes(supervisor)).toEqual(['1600x800', '200x300', '400x300']);
		await supervisor.audit();
		await supervisor.press('Approve');
		await expectOnServer(project, 'story', [{ reviewState: 'approved', linkedId: household.id }]);

		const [{ id, photoPaths }] = await onServer(project, 'story');
		const stored = await server.pool.query('SELECT name FROM story_photos WHERE story_id = $1', [
			id,
		]);
		expect(stored.rows.map(({ name }) => name).sort()).toEqual(photoPaths.sort());
	});
});

test('Acceptance 6: Location denied', async ({ openPhone, project }) => {
	const [worker, supervisor] = await openBoth(openPhone, project);
	await worker.open('Events');
	await worker.sees('No events yet');
	await worker.press('New event');
	await worker.control('radio', 'Training').click();
	await worker.type({ Place: 'School yard', 'Women and girls': '३०', 'Men and boys': '0' });
	await worker.press('Save');
	await worker.sees('Location not captured');
	await worker.sees('Pending');

	await worker.goOnline();
	await worker.sees('Submitted');
	await approveOnScreen(supervisor, '30 women · 0 men');
	await expectOnServer(project, 'event', [
		{ reviewState: 'approved', type: 'training', femaleCount: 30, maleCount: 0, location: null },
	]);
});

async function changeMembership(project, { household }) {
	const { worker } = project;
	const [collective] = await onServer(project, 'collective');
	const leaver = (await onServer(project, 'member')).find(({ name }) => name === 'Gita Devi');
	await worker.save('member', { ...leaver, status: 'retired' });
	for (const name of ['Asha Devi', 'Usha Devi']) {
		collective.memberIds.push((await worker.save('member', aMember(household, { name }))).id);
	}
	await worker.save('collective', collective);
}

test('sessions of a collective and a new cohort go from offline to approved, and keep who came', async ({
	openPhone,
	project,
}) => {
	const group = aGroup(project.villages[0].id);
	await project.worker.push(group.changes);
	const [worker, supervisor] = await openBoth(openPhone, project);

	await worker.open("Women's enterprise school");
	await worker.press('New session');
	await worker.type({ Topic: 'Pricing' });
	await worker.press('New cohort');
	await worker.type({ Name: 'Tailoring batch' });
	await worker.tick(/^Gita Devi/);
	await worker.tick(/^Rita Kumari/);
	await worker.press('Save');
	await expect(worker.control('button', 'Collective or cohort: Tailoring batch')).toBeVisible();
	await worker.press('Save');
	await worker.sees('A session needs at least 1 attendee.');
	await worker.tick(/^Rita Kumari/);
	await worker.audit();
	await worker.press('Save');
	await worker.sees('Tailoring batch · 1 present');

	await worker.press('Back');
	await worker.open('Attendance and sessions');
	await worker.sees('No sessions yet');
	await worker.press('New session');
	await worker.type({ Topic: 'Keeping the books' });
	await worker.pick('Collective or cohort', 'Ujala');
	await worker.press('All present');
	await worker.sees('5 chosen');
	await worker.press('Save');
	await worker.sees('Pending');

	await worker.goOnline();
	await worker.sees('Submitted');
	await supervisor.control('tab', 'Review').click();
	await supervisor.press('Select all');
	await supervisor.audit();
	await supervisor.press('Approve 2');
	await supervisor.press('Approve');
	await supervisor.sees('Nothing to review');
	const sessions = await onServer(project, 'session');
	expect(sessions.toSorted((a, b) => a.kind.localeCompare(b.kind))).toMatchObject([
		{ reviewState: 'approved', kind: 'attendance', facilitator: 'Anita Toppo' },
		{ reviewState: 'approved', kind: 'enterprise_school', presentMemberIds: [group.members[2].id] },
	]);

	await changeMembership(project, group);
	await worker.page.goto('/edit/session');
	await worker.pick('Collective or cohort', 'Ujala');
	await worker.sees('Usha Devi');
	await worker.page.goto('/tool/attendance');
	await worker.open('Keeping the books');
	await worker.sees('Approved');
	await worker.sees('5 · Gita Devi, Lalita Devi, Mina Kumari, Rita Kumari, Sita Devi');
});
