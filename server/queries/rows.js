import { TABLES } from '../tables.js';

/** All of a project's rows of one entity, retired ones too. */
export async function listRows(db, entity, projectId) {
	const { name, selectList } = TABLES[entity];
	const text = `SELECT ${selectList} FROM ${name} WHERE project_id = $1`;
	return (await db.query({ name: `list_${name}`, text, values: [projectId] })).rows;
}
