import { TABLES } from '../tables.js';

export async function findProject(db, id) {
	const sql = `SELECT ${TABLES.project.selectList} FROM projects WHERE id = $1`;
	return (await db.query(sql, [id])).rows[0];
}

/** Whether a monthly entry, even a retired one, lies before a month. */
export async function hasEntryBefore(db, projectId, month) {
	const sql = 'SELECT FROM entries WHERE project_id = $1 AND month < $2 LIMIT 1';
	return (await db.query(sql, [projectId, month])).rowCount > 0;
}
