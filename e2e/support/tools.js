import { expect } from '@playwright/test';

/** An English phone with short words for what its user does and sees. */
export function handsOn(phone) {
	const { page } = phone;
	const control = (role, name) => page.getByRole(role, { name, exact: true });
	const shown = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
	const press = (name) => control('button', name).click();
	return {
		...phone,
		control,
		shown,
		press,
		sees: (text) => expect(shown(text).first()).toBeVisible(),
		tick: (name) => control('checkbox', name).click(),
		open: (text) => page.getByRole('button').filter({ hasText: text }).click(),
		async type(values) {
			for (const [label, text] of Object.entries(values))
				await control('textbox', label).fill(text);
		},
		async pick(label, option) {
			await press(new RegExp(`^${label}:`));
			await control('radio', new RegExp(`^${option}`)).click();
		},
	};
}

/** A project's records of one type, as the server holds them. */
export const onServer = async ({ admin }, entity) => (await admin.pullAll()).records[entity] ?? [];

/** Fails unless the server's records of one type come to match these. */
export const expectOnServer = (project, entity, records) =>
	expect.poll(() => onServer(project, entity)).toMatchObject(records);
