import { expect, test } from './support/fixtures.js';
import { fillRecordFields } from './support/forms.js';
import { expectServerRecords, getServerRecords } from './support/serverRecords.js';

test('a form goes from an offline draft to the server, and back for correction', async ({
	openPhone,
	project,
}) => {
	const phone = await openPhone(project.worker, {
		language: 'hi',
		geolocation: { latitude: 23.04, longitude: 84.54 },
	});
	const { page, t } = phone;

	await phone.goOffline();
	await page.goto('/edit/meeting');
	await fillRecordFields(phone, { womenCount: '६', actions: 'हैंडपंप की मरम्मत' });
	await phone.pressButton(t('forms.save'));
	await expect(page.getByText(t('errors.required'))).toBeInViewport();
	await phone.audit();

	await phone.pressButton(t('common.close'));
	await expect(page.getByText(t('forms.draft.kept'))).toBeVisible();
	await page.goto('/drafts');
	await page.getByText(t('common.state.local'), { exact: true }).click();
	await fillRecordFields(phone, { menCount: 4 });
	await phone.getButton(t('forms.save')).dblclick();
	await expect(page.getByText(t('more.drafts.emptyTitle'))).toBeVisible();

	await phone.goOnline();
	await expectServerRecords(project, 'meeting', [
		{ menCount: 4, womenCount: 6, location: { lat: 23.04 } },
	]);

	const [meeting] = await getServerRecords(project, 'meeting');
	await project.supervisor.review('return', meeting, 'गिनती फिर से करें');
	// A form keeps the version that it opened on, so it is reopened until the return is pulled.
	await expect(async () => {
		await page.goto(`/edit/meeting?id=${meeting.id}`);
		await expect(page.getByText('गिनती फिर से करें')).toBeVisible({ timeout: 2000 });
	}).toPass();
	await fillRecordFields(phone, { menCount: 5 });
	await phone.pressButton(t('forms.save'));
	await expectServerRecords(project, 'meeting', [
		{ menCount: 5, reviewState: 'submitted', location: { lat: 23.04 } },
	]);
});
