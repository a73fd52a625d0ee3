import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

const button = ({ page, t }, key) => page.getByRole('button', { name: t(key), exact: true });

/** On the Import screen, picks a file (a path, or Playwright's payload) as a kind of list. */
export async function chooseFile(phone, kind, file) {
	const { page, t } = phone;
	await page.getByRole('radio', { name: t(`importer.kinds.${kind}`) }).click();
	const [chooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		button(phone, 'importer.chooseFile').click(),
	]);
	await chooser.setFiles(file);
}

/** On the Import screen, previews a file and confirms it. The result stays on screen. */
export async function importFile(phone, kind, file) {
	await chooseFile(phone, kind, file);
	await button(phone, 'importer.confirm').click();
	await expect(button(phone, 'importer.chooseAnother')).toBeVisible();
}

/** Presses the button with a text's key, and returns the bytes of the file that it shares. */
export async function sharedBy(phone, key) {
	const [download] = await Promise.all([
		phone.page.waitForEvent('download'),
		button(phone, key).click(),
	]);
	return readFile(await download.path());
}
