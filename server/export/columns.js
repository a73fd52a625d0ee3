/**
 * The parts that the export's queries are made of. A column is `{ header, sql, join? }`, and its
 * SQL reads from `source`, a row with the API's field names.
 */
import pg from 'pg';

import { REGISTER_NAMES } from '../../schemas/entities.js';
import { acrossTables } from '../tables.js';
import { asInertText } from './csv.js';

const NEVER_TEXT = ['count', 'money', 'decimal', 'flag'];

/** A field that cannot hold what a user typed: an id, number, date, flag, state or JSON object. */
export const plain = (field) => ({ header: field, sql: `source."${field}"::text` });

export const text = (field) => ({ header: field, sql: asInertText(`source."${field}"`) });

export const asList = (field) => ({
	header: field,
	sql: asInertText(`array_to_string(source."${field}", ' ')`),
});

/** One key of a JSON field, whose values are of a `kind` of field. */
export function inside(field, key, kind) {
	const sql = `source."${field}" ->> ${pg.escapeLiteral(key)}`;
	return { header: `${field}.${key}`, sql: NEVER_TEXT.includes(kind) ? sql : asInertText(sql) };
}

const namesOf = ({ entity, name }) => `
	SELECT id, ${asInertText(entity === 'household' ? 'head_name' : 'name')} AS name, status
	FROM ${name}`;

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

/** A CSV file as `{ name, header, sql }`, with the oldest change first if it is `sorted`. */
export function csvFile(name, source, nestedColumns, { sorted = true } = {}) {
	const columns = nestedColumns.flat(Infinity);
	return {
		name: `${name}.csv`,
		header: columns.map(({ header }) => header),
		sql: `SELECT ${columns.map(({ sql }) => sql).join(', ')}
			FROM (${source}) source ${columns.map(({ join }) => join).join(' ')}
			${sorted ? 'ORDER BY source.seq' : ''}`,
	};
}
