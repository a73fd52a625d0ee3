/**
 * Records in words. Each function takes `words`: `{ t, format, rules, nameOf(id) }`, where
 * `nameOf` gives nothing for an id that it does not know.
 */
import { ENTITIES } from '../schemas/entities.js';
import { valueFields } from '../schemas/entry.js';
import { joinParts, NO_VALUE } from './format.js';
import { pointOf, takesLocation } from './recordLife.js';

const POINT_FIELDS = ['lat', 'lng', 'location'];

/** The label of a field; `name` may be a path such as `values.savingsTotal`. */
export const fieldLabel = (name, field, { t, format }) =>
	field?.label ? format.label(field.label) : t(`records.field.${name.split('.').pop()}`, '');

/** Every option of a pick-list field, hidden ones too. */
export const optionsOf = (field, rules) => field.options ?? rules.lists[field.list];

function memberNames(ids, _field, { t, nameOf }) {
	const names = ids.map(nameOf).filter(Boolean).sort();
	const others = ids.length - names.length;
	if (others > 0) names.push(t('common.record.others', { count: others }));
	return joinParts(String(ids.length), names.join(', '));
}

const WRITERS = {
	count: (value, _field, { format }) => format.number(value),
	decimal: (value, _field, { format }) =>
		Number.isInteger(value) ? format.number(value) : String(value),
	money: (value, _field, { format }) => format.money(value),
	date: (value, _field, { format }) => format.date(value),
	month: (value, _field, { format }) => format.month(value),
	flag: (value, _field, { format }) => format.yesNo(value),
	choice: (code, { set }, { format }) => format.choice(set, code),
	option: (code, field, { format, rules }) => format.option(optionsOf(field, rules), code),
	reference: (id, _field, { t, nameOf }) => nameOf(id) ?? t('common.record.notOnPhone'),
	memberList: memberNames,
	photos: ({ length }) => String(length),
};

/** A field's value in words. */
export const fieldText = (value, field, words) =>
	value == null ? NO_VALUE : (WRITERS[field.kind] ?? String)(value, field, words);

function rowsOf(key, field, value, record, words) {
	if (field.kind !== 'values') {
		return [
			{ key, value, label: fieldLabel(key, field, words), text: fieldText(value, field, words) },
		];
	}
	return Object.entries(valueFields(record.toolCode, words.rules))
		.filter(([code, { hidden }]) => !hidden || value?.[code] != null)
		.flatMap(([code, inner]) => rowsOf(`values.${code}`, inner, value?.[code], record, words));
}

function locationRow(record, { t, format }) {
	const value = pointOf(record);
	const text = value ? format.point(value) : t('common.location.missing');
	return { key: 'location', value, label: t('records.field.location'), text };
}

/** A record as `{ key, label, value, text }` rows. An entry's answers are keyed `values.<code>`. */
export function recordRows(entity, record, words) {
	const rows = Object.entries({ villageId: { kind: 'reference' }, ...ENTITIES[entity].fields })
		.filter(([name]) => !POINT_FIELDS.includes(name))
		.flatMap(([name, field]) => rowsOf(name, field, record[name], record, words));
	return takesLocation(entity) ? [...rows, locationRow(record, words)] : rows;
}

/** Whether a row shows one of the named fields. */
export function showsAny({ key }, fields) {
	const shown = key === 'location' ? POINT_FIELDS : [key, key.split('.')[0]];
	return shown.some((name) => fields.includes(name));
}

/** The name or heading that a record carries itself, if it has one. */
export const ownName = ({ headName, name, topic, title }) => headName ?? name ?? topic ?? title;

const TITLES = {
	entry: ({ subjectId, month }, { format, nameOf }) =>
		joinParts(nameOf(subjectId), month && format.month(month)),
	meeting: ({ villageId, date }, { format, nameOf }) =>
		joinParts(nameOf(villageId), date && format.date(date)),
	event: ({ type, place }, words) =>
		joinParts(type && fieldText(type, ENTITIES.event.fields.type, words), place),
};

/** What a record is called in a list. It may be an unfinished draft. */
export const recordTitle = (entity, record, words) =>
	(TITLES[entity] ?? ownName)(record, words)?.trim() || words.t(`records.entity.${entity}`);
