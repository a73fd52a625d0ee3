import { aGroup, aHousehold, aMember } from '../dev/records.js';
import { expect, test } from './support/fixtures.js';
import { approveOnScreen, openForReview } from './support/review.js';
import { expectServerRecords, getServerRecords } from './support/serverRecords.js';

/** A worker's phone with no signal, and her supervisor's. */
async function openBoth(openPhone, { worker, supervisor }) {
	const phones = await Promise.all([openPhone(worker), openPhone(supervisor)]);
	await phones[0].goOffline();
	return phones;
}

/** Runs in the page: a plain picture of some size, as base64. */
function drawPicture(size) {
	const canvas = Object.assign(document.createElement('canvas'), size);
	return canvas.toDataURL('image/jpeg').split(',')[1];
}

async function addPhoto({ page, pressButton }, source, width, height) {
	const buffer = Buffer.from(await page.evaluate(drawPicture, { width, height }), 'base64');
	const removers = page.getByRole('button', { name: /^Remove photo/ });
	const before = await removers.count();
	const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(source)]);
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
	await worker.openRow('Case stories');
	await worker.pressButton('New story');
	await worker.fillFields({ Title: 'Her own shop', Story: 'She opened it in May.' });
	await worker.selectDropdownOption('Linked to', 'Sita Devi');
	await worker.pressButton('Save');
	await expect(worker.getText('A case story needs consent.')).toBeInViewport();
	await expect(worker.getTextbox('Story')).toHaveValue('She opened it in May.');

	await test.step('with consent it saves offline, with three photos of which one was replaced', async () => {
		await addPhoto(worker, 'Camera', 100, 100);
		await addPhoto(worker, 'Gallery', 2000, 1000);
		await addPhoto(worker, 'Camera', 200, 300);
		await expect(worker.getButton('Camera')).toBeHidden();
		await worker.pressButton('Remove photo 1');
		await addPhoto(worker, 'Gallery', 400, 300);
		await worker.toggleCheckbox(/^Consent confirmed/);
		await worker.audit();
		await worker.pressButton('Save');
		await worker.expectText('Sita Devi · 3 photos');
	});

	await test.step('while a photo is cut off it stays pending and cannot be approved', async () => {
		let uploads = 0;
		await worker.page.route('**/photos', (route) => (uploads++ ? route.abort() : route.continue()));
		await worker.goOnline();
		await expect.poll(() => uploads).toBeGreaterThan(1);
		await worker.expectText('Pending');
		await openForReview(supervisor, 'Photos still to come');
		await expect(supervisor.getButton('Approve')).toBeDisabled();
	});

	await test.step('once they are all there, her supervisor sees them and approves', async () => {
		await worker.page.unroute('**/photos');
		await worker.page.reload();
		await worker.expectText('Submitted');
		await supervisor.getButton('Try again').first().click();
		await expect.poll(() => photoSizes(supervisor)).toEqual(['1600x800', '200x300', '400x300']);
		await supervisor.audit();
		await supervisor.pressButton('Approve');
		await expectServerRecords(project, 'story', [
			{ reviewState: 'approved', linkedId: household.id },
		]);

		const [{ id, photoPaths }] = await getServerRecords(project, 'story');
		const stored = await server.pool.query('SELECT name FROM story_photos WHERE story_id = $1', [
			id,
		]);
		expect(stored.rows.map(({ name }) => name).sort()).toEqual(photoPaths.sort());
	});
});

test('Acceptance 6: Location denied', async ({ openPhone, project }) => {
	const [worker, supervisor] = await openBoth(openPhone, project);
	await worker.openRow('Events');
	await worker.expectText('No events yet');
	await worker.pressButton('New event');
	await worker.selectRadio('Training');
	await worker.fillFields({ Place: 'School yard', 'Women and girls': '३०', 'Men and boys': '0' });
	await worker.pressButton('Save');
	await worker.expectText('Location not captured');
	await worker.expectText('Pending');

	await worker.goOnline();
	await worker.expectText('Submitted');
	await approveOnScreen(supervisor, '30 women · 0 men');
	await expectServerRecords(project, 'event', [
		{ reviewState: 'approved', type: 'training', femaleCount: 30, maleCount: 0, location: null },
	]);
});

async function changeMembership(project, { household }) {
	const { worker } = project;
	const [collective] = await getServerRecords(project, 'collective');
	const leaver = (await getServerRecords(project, 'member')).find(
		({ name }) => name === 'Gita Devi',
	);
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

	await worker.openRow("Women's enterprise school");
	await worker.pressButton('New session');
	await worker.fillFields({ Topic: 'Pricing' });
	await worker.pressButton('New cohort');
	await worker.fillFields({ Name: 'Tailoring batch' });
	await worker.toggleCheckbox(/^Gita Devi/);
	await worker.toggleCheckbox(/^Rita Kumari/);
	await worker.pressButton('Save');
	await expect(worker.getButton('Collective or cohort: Tailoring batch')).toBeVisible();
	await worker.pressButton('Save');
	await worker.expectText('A session needs at least 1 attendee.');
	await worker.toggleCheckbox(/^Rita Kumari/);
	await worker.audit();
	await worker.pressButton('Save');
	await worker.expectText('Tailoring batch · 1 present');

	await worker.pressButton('Back');
	await worker.openRow('Attendance and sessions');
	await worker.expectText('No sessions yet');
	await worker.pressButton('New session');
	await worker.fillFields({ Topic: 'Keeping the books' });
	await worker.selectDropdownOption('Collective or cohort', 'Ujala');
	await worker.pressButton('All present');
	await worker.expectText('5 chosen');
	await worker.pressButton('Save');
	await worker.expectText('Pending');

	await worker.goOnline();
	await worker.expectText('Submitted');
	await supervisor.openTab('review');
	await supervisor.pressButton('Select all');
	await supervisor.audit();
	await supervisor.pressButton('Approve 2');
	await supervisor.pressButton('Approve');
	await supervisor.expectText('Nothing to review');
	const sessions = await getServerRecords(project, 'session');
	expect(sessions.toSorted((a, b) => a.kind.localeCompare(b.kind))).toMatchObject([
		{ reviewState: 'approved', kind: 'attendance', facilitator: 'Anita Toppo' },
		{ reviewState: 'approved', kind: 'enterprise_school', presentMemberIds: [group.members[2].id] },
	]);

	await changeMembership(project, group);
	await worker.page.goto('/edit/session');
	await worker.selectDropdownOption('Collective or cohort', 'Ujala');
	await worker.expectText('Usha Devi');
	await worker.page.goto('/tool/attendance');
	await worker.openRow('Keeping the books');
	await worker.expectText('Approved');
	await worker.expectText('5 · Gita Devi, Lalita Devi, Mina Kumari, Rita Kumari, Sita Devi');
});
