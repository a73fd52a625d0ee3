import { HEADER, samplePath } from '../server/__tests__/support/uploads.js';
import { expect, test } from './support/fixtures.js';
import { chooseFile, importFile, sharedBy } from './support/importing.js';

const csvFile = (text) => ({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

test('Acceptance 9: Import with errors', async ({ openPhone, project }) => {
	const phone = await openPhone(project.admin);
	const { page } = phone;
	const storedMembers = async () => (await project.admin.pullAll()).records.member ?? [];
	await page.goto('/admin/import');

	await chooseFile(phone, 'households', samplePath('households-one-bad-row.csv'));
	await expect(page.getByText('9 of 10 rows will be imported')).toBeVisible();
	expect(await storedMembers()).toHaveLength(0);

	await page.getByRole('button', { name: 'Confirm import' }).dblclick();
	await expect(page.getByText('9 of 10 rows imported')).toBeVisible();
	await expect(page.getByText('Row 8', { exact: true })).toBeVisible();
	await expect(page.getByText('Birth year: 1800')).toBeVisible();
	await expect(page.getByText('Birth year must be between 1920 and this year.')).toBeVisible();
	expect(await storedMembers()).toHaveLength(9);
	await phone.audit();
});

test('in Hindi, a template imports, and a wrong list and 3,000 bad rows are explained', async ({
	openPhone,
	project,
}) => {
	const phone = await openPhone(project.admin, { language: 'hi' });
	const { page, t } = phone;
	await page.goto('/admin/import');

	await chooseFile(phone, 'households', samplePath('villages.csv'));
	await expect(page.getByText('"मुखिया का नाम" (Head name) कॉलम नहीं मिला')).toBeVisible();
	await phone.audit();

	await page.getByRole('radio', { name: t('importer.kinds.villages') }).click();
	const template = await sharedBy(phone, 'importer.shareTemplate');
	await importFile(phone, 'villages', csvFile(`${template}बरडीह,सदर,गुमला`));
	await expect(page.getByText(t('importer.didImport', { imported: 1, total: 1 }))).toBeVisible();

	await page.getByRole('button', { name: t('importer.chooseAnother') }).click();
	const rows = Array.from({ length: 3000 }, (_, index) => `Place ${index},Sita,sc,,1,,f,1985,`);
	await chooseFile(phone, 'households', csvFile([HEADER, ...rows].join('\n')));
	const reasons = page.getByText(t('errors.village_not_listed'));
	await reasons.first().hover();
	await expect(async () => {
		await page.mouse.wheel(0, 1_000_000);
		await expect(page.getByText('Village: Place 2999')).toBeVisible({ timeout: 500 });
	}).toPass();
	expect(await reasons.count()).toBeLessThan(50);
});
