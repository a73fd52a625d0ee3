import { expect, test } from './support/fixtures.js';

test('a form goes from an offline draft to the server, and back for correction', async ({
	openPhone,
	project,
}) => {
	const phone = await openPhone(project.worker, {
		language: 'hi',
		geolocation: { latitude: 23.04, longitude: 84.54 },
	});
	const { page, t } = phone;
	const button = (key) => page.getByRole('button', { name: t(key), exact: true });
	const field = (name) => page.getByLabel(t(`records.field.${name}`), { exact: true });
	const onServer = async () => (await project.supervisor.pullAll()).records.meeting ?? [];

	await phone.goOffline();
	await page.goto('/edit/meeting');
	await field('womenCount').fill('६');
	await field('actions').fill('हैंडपंप की मरम्मत');
	await button('forms.save').click();
	await expect(page.getByText(t('errors.required'))).toBeInViewport();
	await phone.audit();

	await button('common.close').click();
	await expect(page.getByText(t('forms.draft.kept'))).toBeVisible();
	await page.goto('/drafts');
	await page.getByText(t('common.state.local'), { exact: true }).click();
	await field('menCount').fill('4');
	await button('forms.save').dblclick();
	await expect(page.getByText(t('more.drafts.emptyTitle'))).toBeVisible();

	await phone.goOnline();
	await expect
		.poll(onServer)
		.toMatchObject([{ menCount: 4, womenCount: 6, location: { lat: 23.04 } }]);

	const [meeting] = await onServer();
	await project.supervisor.review('return', meeting, 'गिनती फिर से करें');
	// A form keeps the version that it opened on, so it is reopened until the return is pulled.
	await expect(async () => {
		await page.goto(`/edit/meeting?id=${meeting.id}`);
		await expect(page.getByText('गिनती फिर से करें')).toBeVisible({ timeout: 2000 });
	}).toPass();
	await field('menCount').fill('5');
	await button('forms.save').click();
	await expect
		.poll(onServer)
		.toMatchObject([{ menCount: 5, reviewState: 'submitted', location: { lat: 23.04 } }]);
});
