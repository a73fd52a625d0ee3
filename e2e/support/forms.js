/** Fills and saves the record forms, in the phone's language. */
import { PRESET_SETTINGS } from '../../server/presets/settings.js';

const getFieldLabel = ({ t }, field) => t(`records.field.${field}`);

const getRadioGroup = (phone, field, scope) =>
	(scope ?? phone.page).getByRole('radiogroup', { name: getFieldLabel(phone, field) });

const getRelationLabel = ({ t }, relation) =>
	PRESET_SETTINGS.lists.relations.find(({ code }) => code === relation).label[t.lng];

/** Types `valuesByField`, keyed by schema field name, into the open form. Skips undefined values. */
export async function fillRecordFields(phone, valuesByField, scope) {
	for (const [field, value] of Object.entries(valuesByField)) {
		if (value === undefined) continue;
		await phone.getTextbox(getFieldLabel(phone, field), scope).fill(String(value));
	}
}

/** Fills one member's fields inside `scope`. Every property of the member is optional. */
export async function fillMember(phone, { name, age, relation, sex, isTechnician }, scope) {
	const { t, getTextbox, selectRadio, toggleCheckbox } = phone;
	await fillRecordFields(phone, { name }, scope);
	if (age) await getTextbox(t('households.member.ageOrYear'), scope).fill(String(age));
	if (relation) {
		await selectRadio(getRelationLabel(phone, relation), getRadioGroup(phone, 'relation', scope));
	}
	if (sex) await selectRadio(t(`records.choices.sex.${sex}`), getRadioGroup(phone, 'sex', scope));
	if (isTechnician) await toggleCheckbox(getFieldLabel(phone, 'isTechnician'), scope);
}

/** Fills the open household form. `head` and each of `otherMembers` are as for `fillMember`. */
export async function fillHousehold(phone, { head, otherMembers = [], ...valuesByField }) {
	const { t, getControl, pressButton } = phone;
	await fillRecordFields(phone, { landAcres: 2, ...valuesByField });
	await getRadioGroup(phone, 'category').getByRole('radio').first().click();
	const headGroup = getControl('group', t('households.form.head'));
	await fillMember(phone, { age: 40, sex: 'f', ...head }, headGroup);
	for (const [index, member] of otherMembers.entries()) {
		await pressButton(t('households.member.add'));
		const groupName = t('households.form.memberNumber', { number: index + 2 });
		await fillMember(phone, member, getControl('group', groupName));
	}
}

/** Fills the open collective form as a self-help group formed on day 1 of the current month. */
export async function fillCollective(phone, { name, memberNames }) {
	await fillRecordFields(phone, { name });
	await getRadioGroup(phone, 'type').getByRole('radio').first().click();
	await phone.pressButton(new RegExp(`^${getFieldLabel(phone, 'formedOn')}`));
	await phone.pressButton(/^1 \S+ \d{4}$/);
	for (const memberName of memberNames) await phone.toggleCheckbox(new RegExp(`^${memberName},`));
}

/** Saves the open form and waits for the confirmation toast. */
export async function saveForm({ t, pressButton, expectText }) {
	await pressButton(t('forms.save'));
	await expectText(t('forms.saved'));
}
