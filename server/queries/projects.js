import { TABLES } from '../tables.js';

export async function findProject(db, id) {
	const sql = `SELECT ${TABLES.project.selectList} FROM projects WHERE id = $1`;
	return (await db.query(sql, [id])).rows[0];
}

/** Reads the `{ project, indicators, templates }` that `rulesFor` takes, in one statement. */
export async function findRuleInputs(db, projectId) {
	const { rows } = await db.query({
		name: 'find_rule_inputs',
		text: `SELECT json_build_object('activeFrom', active_from, 'settings', settings) AS project,
			ARRAY(
				SELECT json_build_object('code', code, 'status', status, 'question', question)
				FROM indicators WHERE project_id = $1 AND question IS NOT NULL ORDER BY position
			) AS indicators,
			ARRAY(
				SELECT json_build_object('id', id, 'indicatorCodes', indicator_codes)
				FROM templates WHERE project_id = $1
			) AS templates
		FROM projects WHERE id = $1`,
		values: [projectId],
	});
	return rows[0];
}

/** Whether a monthly entry, even a retired one, lies before a month. */
export async function hasEntryBefore(db, projectId, month) {
	const sql = 'SELECT FROM entries WHERE project_id = $1 AND month < $2 LIMIT 1';
	return (await db.query(sql, [projectId, month])).rowCount > 0;
}
