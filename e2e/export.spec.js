import { aHousehold } from '../dev/records.js';
import { csvRows, unzip } from '../server/__tests__/support/zips.js';
import { expect, test } from './support/fixtures.js';
import { sharedBy } from './support/importing.js';

test('Acceptance 4: Retire instead of delete', async ({ openPhone, project }) => {
	const { admin, worker, villages } = project;
	const household = await worker.save('household', aHousehold(villages[0].id));
	await worker.save('household', aHousehold(villages[0].id, { headName: 'Gita Devi' }));
	const phone = await openPhone(admin);
	const { page } = phone;

	await page.getByRole('tab', { name: 'Households' }).click();
	await page.getByText('Sita Devi').click();
	await page.getByRole('button', { name: 'Options', exact: true }).click();
	await page.getByRole('menuitem', { name: 'Retire' }).click();
	await page.getByRole('button', { name: 'Retire', exact: true }).click();
	await expect(page.getByText('Gita Devi')).toBeVisible();
	await expect(page.getByText('Sita Devi')).toHaveCount(0);
	await expect.poll(async () => (await admin.history(household)).entries).toHaveLength(2);

	await page.getByRole('tab', { name: 'Home' }).click();
	await page.getByRole('button', { name: 'Admin' }).click();
	await page.getByRole('button', { name: 'Export' }).click();
	const files = await unzip(await sharedBy(phone, 'importer.export.action'));
	expect(csvRows(files['households.csv'])).toMatchObject([
		{ headName: 'Gita Devi', status: 'active' },
		{ headName: 'Sita Devi', status: 'retired', id: household.id },
	]);
	expect(csvRows(files['audit_log.csv']).at(-1)).toMatchObject({
		action: 'retire',
		recordId: household.id,
		userName: admin.user.name,
	});
});
