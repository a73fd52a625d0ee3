import { unique } from '../../lib/collections.js';
import { TABLES } from '../tables.js';

/** The CTE that stores the versions whose `target` is `insert_<entity>` or `upsert_<entity>`. */
function buildTargetSql(target) {
	const [operation, entity] = target.split('_');
	const { name, columns } = TABLES[entity];
	const definitions = columns.map(({ field, type }) => `"${field}" ${type}`);
	const extras = entity === 'project' ? { seq: 'seq' } : { seq: 'seq', project_id: '$1' };
	const columnNames = [...columns.map(({ column }) => column), ...Object.keys(extras)];
	const assignments = columnNames.map((column) => `${column} = excluded.${column}`);
	return `${target} AS (
		INSERT INTO ${name} (${columnNames.join(', ')})
		SELECT fields.*, ${Object.values(extras).join(', ')}
		FROM versions, jsonb_to_record(record) AS fields(${definitions.join(', ')})
		WHERE versions.target = '${target}'
		${operation === 'upsert' ? `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}` : ''}
	)`;
}

const VERSIONS_SQL = `versions AS (
	SELECT * FROM jsonb_to_recordset($3)
		AS version(seq bigint, entity text, action text, "changeId" text, target text, record jsonb)
)`;

/**
 * Stores `{ seq, entity, record, isNew?, action?, changeId? }` versions in one statement. The last
 * version of each record becomes its row, and each version with an `action` gets an audit entry.
 */
export function saveVersions(db, { projectId, userId }, versions) {
	const lastSeqById = new Map(versions.map(({ record, seq }) => [record.id, seq]));
	const rows = versions.map(({ seq, entity, action, changeId, isNew, record }) => {
		const isLast = lastSeqById.get(record.id) === seq;
		const target = isLast ? `${isNew ? 'insert' : 'upsert'}_${entity}` : undefined;
		return { seq, entity, action, changeId, target, record };
	});
	const targets = unique(rows.map(({ target }) => target)).filter(Boolean);
	const tableExpressions = [VERSIONS_SQL, ...targets.map(buildTargetSql)];
	return db.query(
		`WITH ${tableExpressions.join(', ')}
		INSERT INTO audit_log (project_id, user_id, seq, entity, action, change_id, record_id, at, record)
		SELECT $1, $2, seq, entity, action, "changeId", (record ->> 'id')::uuid,
			(record ->> 'updatedAt')::timestamptz, record
		FROM versions WHERE action IS NOT NULL`,
		[projectId, userId, JSON.stringify(rows)],
	);
}
