import { z } from 'zod';

import { monthOfDate } from '../lib/dates.js';
import { cohort } from './cohort.js';
import { collective } from './collective.js';
import { entry } from './entry.js';
import { event } from './event.js';
import * as field from './fields.js';
import { household } from './household.js';
import { meeting } from './meeting.js';
import { member } from './member.js';
import { session } from './session.js';
import { story } from './story.js';

const register = (type) => ({ ...type, reviewed: false });

const activity = (type) => ({
	monthOf: ({ date }) => monthOfDate(date),
	...type,
	reviewed: true,
	fields: { ...type.fields, location: field.optional(field.location()) },
});

/**
 * Every record type, parents first. The store, sync, audit, review and export are generic
 * over this list. Beside `name`, `reviewed` and `fields`, a type may have:
 * - `parent`: the field that names the record whose village it takes;
 * - `monthOf(record)`: the month that an activity belongs to;
 * - `checks`: rules over several fields;
 * - `narrow(schema, rules)` and `tidy(record)`: a stricter schema and a last clean-up.
 */
export const ENTITIES = Object.fromEntries(
	[
		...[household, member, collective, cohort].map(register),
		...[entry, session, meeting, event, story].map(activity),
	].map((type) => [type.name, type]),
);

export const ENTITY_NAMES = Object.keys(ENTITIES);
export const REGISTER_NAMES = ENTITY_NAMES.filter((name) => !ENTITIES[name].reviewed);
export const ACTIVITY_NAMES = ENTITY_NAMES.filter((name) => ENTITIES[name].reviewed);

function buildSchema({ reviewed, fields, narrow, checks = [], tidy }, rules) {
	let schema = z.object(
		{
			id: field.idSchema,
			villageId: field.idSchema,
			status: z.enum(['active', 'retired'], 'unknown_option').default('active'),
			...field.shapeOf(fields, rules),
			...(reviewed && { reviewState: z.literal('submitted', 'review_state').default('submitted') }),
		},
		'invalid_value',
	);
	if (narrow) schema = narrow(schema, rules);
	for (const check of checks) {
		schema = schema.refine(check.holds, { error: check.code, path: [check.field] });
	}
	return tidy ? schema.transform(tidy) : schema;
}

const schemasByRules = new WeakMap();

/** The one schema that a form, a push and an import row all pass. It drops unknown keys. */
export function recordSchema(entity, rules) {
	if (!schemasByRules.has(rules)) schemasByRules.set(rules, {});
	return (schemasByRules.get(rules)[entity] ??= buildSchema(ENTITIES[entity], rules));
}

const REFERENCE_FIELDS = Object.fromEntries(
	Object.values(ENTITIES).map(({ name, fields }) => [
		name,
		Object.entries(fields).filter(([, { to }]) => to),
	]),
);

/** The records that this one points to, as `{ field, id, to }`; `to` lists possible entities. */
export function referencesOf(entity, record) {
	return REFERENCE_FIELDS[entity].flatMap(([name, { to }]) =>
		[record[name]].flat().map((id) => ({ field: name, id, to: to(record) })),
	);
}

/** The id of the household or subject that a member or monthly entry belongs to, if any. */
export const parentIdOf = (entity, record) => record[ENTITIES[entity].parent];

/** Whether two field values mean the same. Null equals absent, and lists have no order. */
export function sameValue(a, b) {
	if (a == null || b == null || typeof a !== 'object') return (a ?? null) === (b ?? null);
	if (Array.isArray(a)) return a.length === b.length && a.every((item) => b.includes(item));
	return Object.keys({ ...a, ...b }).every((key) => sameValue(a[key], b[key]));
}

/** The names of the fields that a phone sets and in which two copies of a record differ. */
export const changedFields = (entity, a, b) =>
	['villageId', 'status', ...Object.keys(ENTITIES[entity].fields)].filter(
		(name) => !sameValue(a[name], b[name]),
	);
