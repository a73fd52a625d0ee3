import { ENTITIES } from '../schemas/entities.js';
import { isEditable } from './recordLife.js';

const BLANKS = { flag: () => false, memberList: () => [], photos: () => [], values: () => ({}) };
const TODAY_FIELDS = ['date', 'registeredOn'];

const given = (values = {}) =>
	Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

/** What a new record's fields hold before anything is typed. A number is blank, never 0. */
export const blankValues = (entity, { today }) =>
	Object.fromEntries(
		Object.entries(ENTITIES[entity].fields).map(([name, { kind }]) => [
			name,
			TODAY_FIELDS.includes(name) ? today : (BLANKS[kind]?.() ?? null),
		]),
	);

/** A stored record as form values: only what a phone sets. */
const valuesOf = (entity, record) =>
	Object.fromEntries(
		['id', 'villageId', ...Object.keys(ENTITIES[entity].fields)].map((name) => [
			name,
			record[name] ?? null,
		]),
	);

async function findUnfinished(store, { entity, fixed }) {
	const fits = ({ values }) =>
		Object.entries(given(fixed)).every(([name, value]) => values[name] === value);
	const drafts = await store.drafts();
	return drafts.filter((draft) => draft.entity === entity && !draft.opened && fits(draft)).at(-1);
}

async function openNew({ store, newId, usualVillageId }, form) {
	const { entity, id = newId(), defaults, fixed } = form;
	const values = {
		villageId: fixed?.villageId ?? (await usualVillageId()),
		...blankValues(entity, store.rules()),
		...given(typeof defaults === 'function' ? await defaults(store) : defaults),
		...given(fixed),
		id,
	};
	return { values, opened: null, isNew: true };
}

async function openRecord({ store }, { entity, extras }, record) {
	const values = { ...valuesOf(entity, record), ...(await extras?.(record, store)) };
	return { values, opened: record, readOnly: !isEditable(entity, record) };
}

/**
 * Decides what a record form opens on: its draft, the stored record or a blank.
 * Gives `{ values, opened, isNew?, readOnly?, resumed?, unfinished? }`, or null for an unknown id.
 */
export async function openForm(phone, form) {
	const { store } = phone;
	const { entity, id, hint } = form;
	if (!id)
		return { ...(await openNew(phone, form)), unfinished: await findUnfinished(store, form) };

	const draft = await store.getDraft(id);
	if (draft)
		return { values: draft.values, opened: draft.opened, isNew: !draft.opened, resumed: true };

	const record = await store.get(entity, id, hint);
	// An entry's id is known before it exists, and a retired month is entered afresh under it.
	if (entity === 'entry' && record?.status !== 'active') return openNew(phone, form);
	return record && openRecord(phone, form, record);
}
