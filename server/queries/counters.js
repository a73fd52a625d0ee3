export const createCounter = (db, projectId) =>
	db.query('INSERT INTO change_counters (project_id) VALUES ($1)', [projectId]);

/** Takes the project's write lock and returns its counter. */
export async function lockCounter(db, projectId) {
	const sql = 'SELECT seq FROM change_counters WHERE project_id = $1 FOR UPDATE';
	return (await db.query(sql, [projectId])).rows[0].seq;
}

/** Moves the counter on and leaves a new random mark. */
export const advanceCounter = (db, projectId, seq) =>
	db.query(
		`WITH fresh AS (
			INSERT INTO change_marks (mark, project_id) VALUES (gen_random_uuid(), $1) RETURNING mark
		)
		UPDATE change_counters SET seq = $2, mark = fresh.mark FROM fresh WHERE project_id = $1`,
		[projectId, seq],
	);

/** The project's newest change as `{ seq, mark }`, and whether it `remembers` an older mark. */
export async function readHead(db, projectId, olderMark) {
	const { rows } = await db.query(
		`SELECT seq, mark,
			EXISTS (SELECT FROM change_marks WHERE mark = $2 AND project_id = $1) AS remembers
		FROM change_counters WHERE project_id = $1`,
		[projectId, olderMark],
	);
	return rows[0];
}
