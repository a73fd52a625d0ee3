import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

/** On the Import screen, picks a file (a path, or Playwright's payload) as a kind of list. */
export async function chooseFile(phone, kind, file) {
	const { page, t } = phone;
	await page.getByRole('radio', { name: t(`importer.kinds.${kind}`) }).click();
	const [chooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		phone.pressButton(t('importer.chooseFile')),
	]);
	await chooser.setFiles(file);
}

/** On the Import screen, previews a file and confirms it. The result stays on screen. */
export async function importFile(phone, kind, file) {
	await chooseFile(phone, kind, file);
	await phone.pressButton(phone.t('importer.confirm'));
	await expect(phone.getButton(phone.t('importer.chooseAnother'))).toBeVisible();
}

/** Presses the button with a text's key, and returns the bytes of the file that it shares. */
export async function sharedBy(phone, key) {
	const [download] = await Promise.all([
		phone.page.waitForEvent('download'),
		phone.pressButton(phone.t(key)),
	]);
	return readFile(await download.path());
}
