import { expect } from '@playwright/test';

/** A phone with shorthands that find controls by the keys of their texts. */
export function inHand(phone) {
	const { page, t } = phone;
	const find = (role, key, blanks) => page.getByRole(role, { name: t(key, blanks), exact: true });
	const row = (name) => page.getByRole('button').filter({ hasText: name });
	return {
		...phone,
		find,
		row,
		tap: (key) => row(t(key)).last().click(),
		back: () => find('button', 'common.back').click(),
		type: (key, text, blanks) => find('textbox', key, blanks).fill(text),
		sees: (key) => expect(page.getByText(t(key)).last()).toBeVisible(),
		async pickFromMenu(name, key) {
			await find('button', 'common.optionsFor', { name }).click();
			await page.getByRole('menuitem', { name: t(key) }).click();
		},
	};
}
