/** The rows behind the export's files. Each query takes the project as $1 and gives a `seq`. */
import pg from 'pg';

import { isoTime, TABLES } from '../tables.js';

/** Every row of an entity, retired ones too. */
export function rowsOf(entity) {
	const { name, selectList } = TABLES[entity];
	const projectColumn = entity === 'project' ? 'id' : 'project_id';
	return `SELECT ${selectList}, seq FROM ${name} WHERE ${projectColumn} = $1`;
}

/** One row for each id in a list field: the id as `item` and its record's as `owner`. */
export const itemsOf = (entity, field, { owner, item }) =>
	`SELECT *, id AS "${owner}", unnest("${field}") AS "${item}" FROM (${rowsOf(entity)}) listed`;

const ENTRY_FIELDS = TABLES.entry.columns
	.map(({ field, type }) => `"${field}" ${field === 'updatedAt' ? 'text' : type}`)
	.join(', ');

// A new entry for a retired month takes over its row, so only the audit log has the old one.
const REPLACED_ENTRIES = `
	SELECT entry.*, seq
	FROM audit_log retired, jsonb_to_record(record) AS entry(${ENTRY_FIELDS})
	WHERE project_id = $1 AND entity = 'entry' AND action IN ('retire', 'update')
		AND record ->> 'status' = 'retired'
		AND 'create' = (
			SELECT action FROM audit_log
			WHERE record_id = retired.record_id AND seq > retired.seq ORDER BY seq LIMIT 1
		)`;

/** A tool's monthly entries, and the retired ones that a new entry has `replaced`. */
export const entriesOf = (toolCode) => `
	SELECT * FROM (
		SELECT *, false AS replaced FROM (${rowsOf('entry')}) kept
		UNION ALL SELECT *, true FROM (${REPLACED_ENTRIES}) earlier
	) entries WHERE "toolCode" = ${pg.escapeLiteral(toolCode)}`;

export const USERS = `
	SELECT users.*, email FROM (${rowsOf('user')}) users JOIN accounts ON accounts.id = "accountId"`;

export const PICK_LISTS = `
	SELECT list, option ->> 'code' AS code, option -> 'label' AS label,
		option @> '{"hidden": true}' AS hidden, row_number() OVER (ORDER BY list, place) AS seq
	FROM projects, jsonb_each(settings -> 'lists') AS lists(list, options),
		jsonb_array_elements(options) WITH ORDINALITY AS listed(option, place)
	WHERE id = $1`;

const HISTORY_FIELDS = `
	${isoTime('at')} AS at, entity, record_id AS "recordId", user_id AS "userId", record,
	coalesce(
		record ->> 'headName', record ->> 'name', record ->> 'title', record ->> 'topic',
		record ->> 'month', record ->> 'date'
	) AS "recordName"`;

export const AUDIT_LOG = `
	SELECT id, action, ${HISTORY_FIELDS}, seq FROM audit_log WHERE project_id = $1`;

export const CONFLICT_COPIES = `
	SELECT ${HISTORY_FIELDS}, at AS seq FROM conflict_copies WHERE project_id = $1`;

/** The story and name of each stored photo. */
export const PHOTOS = `
	SELECT story_id, name FROM story_photos JOIN stories ON stories.id = story_id
	WHERE project_id = $1 ORDER BY seq, name`;
