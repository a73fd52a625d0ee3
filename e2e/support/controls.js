import { expect } from '@playwright/test';

/**
 * Creates the locators and gestures that tests use on `page`. A `name` or `text` is an exact string
 * or a RegExp, except in `getRow` and `openRow`, which match a substring. `scope` is a parent
 * locator. `t` translates a key to the page's language.
 */
export function createControls(page, t) {
	const getControl = (role, name, scope = page) => scope.getByRole(role, { name, exact: true });
	const getButton = (name) => getControl('button', name);
	const getTextbox = (name, scope) => getControl('textbox', name, scope);
	const getRow = (text) => page.getByRole('button').filter({ hasText: text });
	const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
	const pressButton = (name) => getButton(name).click();
	const selectRadio = (name, scope) => getControl('radio', name, scope).click();

	return {
		getControl,
		getButton,
		getTextbox,
		getRow,
		getText,
		pressButton,
		selectRadio,
		openRow: (text) => getRow(text).click(),
		openTab: (routeName) => getControl('tab', t(`common.tabs.${routeName}`)).click(),
		toggleCheckbox: (name, scope) => getControl('checkbox', name, scope).click(),
		expectText: (text) => expect(getText(text).first()).toBeVisible(),
		expectHeading: (name) => expect(getControl('heading', name)).toBeVisible(),

		async fillFields(valuesByLabel) {
			for (const [label, value] of Object.entries(valuesByLabel)) {
				await getTextbox(label).fill(String(value));
			}
		},
		async selectDropdownOption(label, optionPrefix) {
			await pressButton(new RegExp(`^${label}:`));
			await selectRadio(new RegExp(`^${optionPrefix}`));
		},
		async selectMenuItem(menuName, itemName) {
			await pressButton(menuName);
			await getControl('menuitem', itemName).click();
		},
	};
}
