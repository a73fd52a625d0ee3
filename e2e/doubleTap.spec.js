import { aMeeting } from '../dev/records.js';
import { samplePath } from '../server/__tests__/support/uploads.js';
import { expect, test } from './support/fixtures.js';
import { chooseFile } from './support/importing.js';
import { openForReview } from './support/review.js';

/** Presses `button` twice in one task, as when both touches queue behind a busy JavaScript thread. */
const pressTwice = (button) =>
	button.evaluate((element) => {
		element.click();
		element.click();
	});

/** Returns an array that collects the later requests of `page` whose URL contains `path`. */
function recordRequests(page, path) {
	const requests = [];
	page.on('request', (request) => {
		if (request.url().includes(path)) requests.push(request.url());
	});
	return requests;
}

test('a double tap on Confirm import imports once', async ({ openPhone, project }) => {
	const phone = await openPhone(project.admin);
	await phone.page.goto('/admin/import');
	await chooseFile(phone, 'households', samplePath('households-clean.csv'));
	await expect(phone.getButton('Confirm import')).toBeVisible();
	const requests = recordRequests(phone.page, '/admin/import');

	await pressTwice(phone.getButton('Confirm import'));

	await phone.expectText('10 of 10 rows imported');
	expect(requests).toHaveLength(1);
});

test('a double tap on Approve approves once', async ({ openPhone, project }) => {
	await project.worker.save('meeting', aMeeting(project.villages[0].id));
	const phone = await openPhone(project.supervisor);
	await openForReview(phone, 'Interface meeting');
	const requests = recordRequests(phone.page, '/approve');

	await pressTwice(phone.getButton('Approve'));

	await phone.expectText('Nothing to review');
	expect(requests).toHaveLength(1);
});

test('a double tap on Mail me a code requests one code', async ({ openPhone, project }) => {
	const phone = await openPhone(null);
	await phone.page.goto('/set-password');
	await phone.fillFields({ 'E-mail': project.worker.email });
	const requests = recordRequests(phone.page, '/auth/');

	await pressTwice(phone.getButton('Mail me a code'));

	await phone.expectText(/a code is on its way/);
	expect(requests).toHaveLength(1);
});

test('a double tap on Export all data downloads once', async ({ openPhone, project }) => {
	const phone = await openPhone(project.admin);
	await phone.page.goto('/admin/export');
	const requests = recordRequests(phone.page, '/export.zip');

	await Promise.all([
		phone.page.waitForEvent('download'),
		pressTwice(phone.getButton('Export all data')),
	]);

	expect(requests).toHaveLength(1);
});
