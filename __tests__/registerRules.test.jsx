import { randomUUID } from 'node:crypto';

import { act, screen, within } from 'expo-router/testing-library';

import { aGroup } from '@/dev/records';
import ruleMessages from '@/locales/en/errors/rules';
import { openStore } from '@/offline/store';

import { choose, press, toggleCheckbox, type } from './support/gestures';
import { renderApp, startApi, visit } from './support/renderApp';

const AGE_LABEL = 'Age or birth year';
const TOO_LONG_NAME = 'क'.repeat(81);
const FUTURE_DATE = '2999-01-01';

/** Renders the app with one synced household whose five members form a collective. */
async function renderWithGroup(role = 'worker') {
	const api = await startApi();
	const group = aGroup(api.villages[0].id);
	api.pushAs(api.worker.user, group.changes);
	const { device } = await renderApp({ api, as: role });
	const { user } = api[role];
	const store = await openStore({ ...device, clock: Date, user, project: api.project });
	return { ...group, store };
}

async function openDraft(store, entity, values) {
	await act(() => store.putDraft({ id: values.id, entity, values, opened: null }));
	await visit(`/edit/${entity}?id=${values.id}`);
}

/** Returns the label of the `Field` that contains `node`. Its root view has `collapsable={false}`. */
function getFieldLabel(node) {
	if (node.props.collapsable !== false) return getFieldLabel(node.parent);
	const [label] = within(node).getAllByText(/^[A-Z]/);
	return label.children[0];
}

/** Types `textByLabel`, presses Save, and returns the code of each inline error by field label. */
async function saveAndGetErrors(textByLabel = {}) {
	for (const [label, text] of Object.entries(textByLabel)) await type(label, text);
	await press('Save');
	const errorCodes = {};
	for (const [code, message] of Object.entries(ruleMessages)) {
		for (const node of screen.queryAllByText(message)) errorCodes[getFieldLabel(node)] = code;
	}
	return errorCodes;
}

test('the household form shows each broken rule at its field', async () => {
	await renderWithGroup('admin');
	await visit('/edit/household');
	const unselected = { Village: 'required', 'Caste category': 'required', Sex: 'required' };

	expect(await saveAndGetErrors()).toEqual({
		...unselected,
		'Head name': 'required',
		'Land (acres)': 'required',
		[AGE_LABEL]: 'required',
	});
	expect(
		await saveAndGetErrors({
			'Head name': 'S',
			Phone: '90000',
			'Land (acres)': '500.5',
			Hamlet: 'क'.repeat(201),
			[AGE_LABEL]: '1919',
		}),
	).toEqual({
		...unselected,
		'Head name': 'name_length',
		Phone: 'phone_format',
		'Land (acres)': 'land_range',
		Hamlet: 'line_too_long',
		[AGE_LABEL]: 'birth_year_range',
	});
	expect(
		await saveAndGetErrors({ 'Head name': TOO_LONG_NAME, 'Land (acres)': '1,5' }),
	).toMatchObject({ 'Head name': 'name_length', 'Land (acres)': 'not_a_number' });
});

test('the member form shows each broken rule at its field', async () => {
	const { household } = await renderWithGroup();
	await visit(`/edit/member?householdId=${household.id}`);
	const unselected = { 'Role in household': 'required', Sex: 'required' };

	expect(await saveAndGetErrors()).toEqual({
		...unselected,
		Name: 'required',
		[AGE_LABEL]: 'required',
	});
	expect(await saveAndGetErrors({ Name: 'S', [AGE_LABEL]: '2999' })).toEqual({
		...unselected,
		Name: 'name_length',
		[AGE_LABEL]: 'birth_year_range',
	});
});

test('the collective form shows each broken rule at its field', async () => {
	const { members } = await renderWithGroup();
	await visit('/edit/collective');
	for (const { name } of members.slice(1)) await toggleCheckbox(new RegExp(`^${name}`));

	expect(await saveAndGetErrors({ Name: 'U' })).toEqual({
		Name: 'name_length',
		Type: 'required',
		'Formation date': 'required',
		Members: 'too_few_members',
	});
});

test('a bank-linked collective requires the date of the link', async () => {
	const { collective } = await renderWithGroup();
	await visit(`/edit/collective?id=${collective.id}`);
	await choose('Yes');

	expect(await saveAndGetErrors()).toEqual({ 'Linked on': 'required' });
});

test('a future registration date in a draft is refused at its field', async () => {
	const { household, store } = await renderWithGroup();
	await openDraft(store, 'household', { ...household, registeredOn: FUTURE_DATE });

	expect(await saveAndGetErrors()).toEqual({ 'Registered on': 'date_in_future' });
});

test('a collective draft with future dates and 501 members is refused at each field', async () => {
	const { collective, store } = await renderWithGroup();
	await openDraft(store, 'collective', {
		...collective,
		formedOn: FUTURE_DATE,
		bankLinked: true,
		bankLinkedOn: FUTURE_DATE,
		memberIds: Array.from({ length: 501 }, () => randomUUID()),
	});

	expect(await saveAndGetErrors()).toEqual({
		'Formation date': 'date_in_future',
		'Linked on': 'date_in_future',
		Members: 'too_many_members',
	});
});

test('the member form refuses to reduce a collective below five members', async () => {
	const { members, collective } = await renderWithGroup();
	await visit(`/edit/member?id=${members[1].id}`);
	await toggleCheckbox(new RegExp(`^${collective.name}`));

	expect(await saveAndGetErrors()).toEqual({ Collectives: 'too_few_members' });
	expect(screen.getByText(/^Ujala Mahila Samuh would have fewer than 5/)).toBeOnTheScreen();
});
