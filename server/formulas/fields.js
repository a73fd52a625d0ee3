/**
 * A field of a source is `{ type, sql(bind) }`. A coded one also has its `codes` or the name of
 * its pick `list`. One that changes with time has `asOf(column, month)`, its value at that
 * month's end.
 */
import { ENTITIES } from '../../schemas/entities.js';
import { valueFields } from '../../schemas/entry.js';
import { TABLES } from '../tables.js';

const TYPE_OF_KIND = {
	count: 'number',
	decimal: 'number',
	money: 'number',
	year: 'number',
	flag: 'condition',
	choice: 'text',
	option: 'text',
	text: 'text',
};

const FROM_JSON = {
	number: (key) => `(r."values" -> ${key})::numeric`,
	condition: (key) => `(r."values" -> ${key})::boolean`,
	text: (key) => `(r."values" ->> ${key})`,
};

/** SQL for the `YYYY-MM` month of a date. */
export const monthSql = (date) => `to_char(${date}::timestamp, 'YYYY-MM') COLLATE "C"`;

const describe = ({ kind, choices, options, list }, sql) => ({
	type: TYPE_OF_KIND[kind],
	codes: choices ?? options?.map(({ code }) => code),
	list,
	sql,
});

export const idField = (column) => ({ type: 'id', sql: () => column });

/** The named columns of a record type whose table has the given alias. */
export function columnFields(entity, alias, names) {
	return Object.fromEntries(
		TABLES[entity].columns
			.filter(({ field }) => names.includes(field))
			.map(({ field, column }) => [
				field,
				describe(ENTITIES[entity].fields[field], () => `${alias}.${column}`),
			]),
	);
}

/** What a monthly tool's entries hold. */
export function entryFields(toolCode, questions) {
	return Object.fromEntries(
		Object.entries(valueFields(toolCode, { questions })).map(([name, field]) => [
			name,
			describe(field, (bind) => FROM_JSON[TYPE_OF_KIND[field.kind]](bind(name, 'text'))),
		]),
	);
}

export const householdFields = (alias) => ({
	householdId: idField(`${alias}.id`),
	...columnFields('household', alias, ['category', 'landAcres']),
});

/** A member's fields, with those of her household, which is joined as `h`. */
export const memberFields = (alias) => ({
	memberId: idField(`${alias}.id`),
	...columnFields('member', alias, [
		'sex',
		'birthYear',
		'relation',
		'isTechnician',
		'isEntrepreneur',
	]),
	age: {
		type: 'number',
		sql: () => `${alias}.birth_year`,
		asOf: (birthYear, month) => `(left(${month}, 4)::integer - ${birthYear})`,
	},
	...householdFields('h'),
});

export const collectiveFields = (alias) => ({
	collectiveId: idField(`${alias}.id`),
	...columnFields('collective', alias, ['type']),
	bankLinked: {
		type: 'condition',
		sql: () => monthSql(`${alias}.bank_linked_on`),
		asOf: (linkedIn, month) => `coalesce(${linkedIn} <= ${month}, false)`,
	},
});
