/** Fills the household, member and collective forms as a worker would, in the phone's language. */
import { expect } from '@playwright/test';

import { PRESET_SETTINGS } from '../../server/presets/settings.js';

/** A button on the screen, by the key of its text. */
export const buttonOf = ({ page, t }, key, values) =>
	page.getByRole('button', { name: t(key, values), exact: true });

/** A text box on the screen or in a `scope`, by the key of its label. */
export const boxOf = ({ page, t }, key, scope = page) =>
	scope.getByRole('textbox', { name: t(key), exact: true });

/** The card or row whose text starts with a name. */
export const rowOf = ({ page }, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

/** Taps a tab, by the name of its route. */
export const openTab = ({ page, t }, name) =>
	page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click();

/** A project's records of one type as the server has them. */
export const storedOf = async ({ admin }, entity) => (await admin.pullAll()).records[entity] ?? [];

const chipsOf = ({ page, t }, field, scope = page, name) =>
	scope
		.getByRole('radiogroup', { name: t(`records.field.${field}`) })
		.getByRole('radio', { name, exact: true });

const roleName = ({ t }, relation) =>
	PRESET_SETTINGS.lists.relations.find(({ code }) => code === relation).label[t.lng];

/** Fills what is given of `{ name, age, relation, sex, isTechnician }` into a person's fields. */
export async function fillPerson(phone, person, scope = phone.page) {
	const { name, age, relation, sex, isTechnician } = person;
	if (name) await boxOf(phone, 'records.field.name', scope).fill(name);
	if (age) await boxOf(phone, 'households.member.ageOrYear', scope).fill(String(age));
	if (relation) await chipsOf(phone, 'relation', scope, roleName(phone, relation)).click();
	if (sex) await chipsOf(phone, 'sex', scope, phone.t(`records.choices.sex.${sex}`)).click();
	if (isTechnician) {
		await scope.getByRole('checkbox', { name: phone.t('records.field.isTechnician') }).click();
	}
}

/** Fills an open household form. `head` and each of `others` are as for `fillPerson`. */
export async function fillHousehold(phone, { headName, number, land = '2', head, others = [] }) {
	const { page, t } = phone;
	const placeOf = (name) => page.getByRole('group', { name, exact: true });
	await boxOf(phone, 'records.field.headName').fill(headName);
	if (number) await boxOf(phone, 'records.field.phone').fill(number);
	await boxOf(phone, 'records.field.landAcres').fill(land);
	await chipsOf(phone, 'category').first().click();
	await fillPerson(phone, { age: 40, sex: 'f', ...head }, placeOf(t('households.form.head')));
	for (const [index, person] of others.entries()) {
		await buttonOf(phone, 'households.member.add').click();
		const place = placeOf(t('households.form.memberNumber', { number: index + 2 }));
		await fillPerson(phone, person, place);
	}
}

/** Fills an open collective form: a self-help group formed on the first of this month. */
export async function fillCollective(phone, { name, memberNames }) {
	const { page, t } = phone;
	await boxOf(phone, 'records.field.name').fill(name);
	await chipsOf(phone, 'type').first().click();
	await page.getByRole('button', { name: t('records.field.formedOn') }).click();
	await page.getByRole('button', { name: /^1 \S+ \d{4}$/ }).click();
	for (const member of memberNames) {
		await page.getByRole('checkbox', { name: new RegExp(`^${member},`) }).click();
	}
}

/** Saves the open form and waits until it says so. */
export async function saveForm(phone) {
	await buttonOf(phone, 'forms.save').click();
	await expect(phone.page.getByText(phone.t('forms.saved'), { exact: true })).toBeVisible();
}
