/**
 * The parts that the export's queries are made of. A column is `{ header, sql, join? }`, and its
 * SQL reads from `source`, a row with the API's field names.
 */
import pg from 'pg';

import { REGISTER_NAMES } from '../../schemas/entities.js';
import { acrossTables } from '../tables.js';

const ANSWER_TYPES = { count: 'numeric', money: 'numeric', decimal: 'numeric' };

export const plain = (field) => ({ header: field, sql: `source."${field}"` });

export const asJson = (field) => ({ header: field, sql: `source."${field}"::text` });

export const asList = (field) => ({
	header: field,
	sql: `array_to_string(source."${field}", ' ')`,
});

/** One key of a JSON field, whose values are of a `kind` of field. */
export const inside = (field, key, kind) => ({
	header: `${field}.${key}`,
	sql: `(source."${field}" ->> ${pg.escapeLiteral(key)})::${ANSWER_TYPES[kind] ?? 'text'}`,
});

const namesOf = ({ entity, name }) =>
	`SELECT id, ${entity === 'household' ? 'head_name' : 'name'} AS name, status FROM ${name}`;

/** An id, then the name of what it points to, and `withStatus` whether that is retired. */
export function named(field, entities = REGISTER_NAMES, { withStatus } = {}) {
	const role = field.replace(/Id$/, '');
	const join = `LEFT JOIN (${acrossTables(entities, namesOf)}) "${role}"
		ON "${role}".id = source."${field}"`;
	return [
		plain(field),
		{ header: `${role}Name`, sql: `"${role}".name`, join },
		...(withStatus ? [{ header: `${role}Status`, sql: `"${role}".status` }] : []),
	];
}

/** A CSV file as `{ name, header, sql }`. `source` takes the project as $1 and has a `seq`. */
export function csvFile(name, source, nestedColumns) {
	const columns = nestedColumns.flat(Infinity);
	return {
		name: `${name}.csv`,
		header: columns.map(({ header }) => header),
		sql: `SELECT ${columns.map(({ sql }) => sql).join(', ')}
			FROM (${source}) source ${columns.map(({ join }) => join).join(' ')}
			ORDER BY source.seq`,
	};
}
