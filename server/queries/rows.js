import { TABLES } from '../tables.js';

function upsertSql({ entity, name, columns }) {
	const written = [
		...columns,
		{ field: 'seq', column: 'seq', type: 'bigint' },
		...(entity === 'project' ? [] : [{ field: 'projectId', column: 'project_id', type: 'uuid' }]),
	];
	const list = (sqlOf) => written.map(sqlOf).join(', ');
	return `
		INSERT INTO ${name} (${list(({ column }) => column)})
		SELECT * FROM json_to_recordset($1) AS row(${list(({ field, type }) => `"${field}" ${type}`)})
		ON CONFLICT (id) DO UPDATE SET ${list(({ column }) => `${column} = excluded.${column}`)}`;
}

/** Inserts or replaces rows of one entity, each in the API's shape with `seq` and `projectId`. */
export const upsertRows = (db, entity, rows) =>
	db.query(upsertSql(TABLES[entity]), [JSON.stringify(rows)]);

/** All of a project's rows of one entity, retired ones too. */
export async function listRows(db, entity, projectId) {
	const { name, selectList } = TABLES[entity];
	const sql = `SELECT ${selectList} FROM ${name} WHERE project_id = $1`;
	return (await db.query(sql, [projectId])).rows;
}
