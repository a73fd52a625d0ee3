/** Keeps each `{ changeId, entity, record }` that met a conflict, once. */
export const insertConflictCopies = (db, { projectId, userId, now }, copies) =>
	db.query(
		`INSERT INTO conflict_copies (project_id, user_id, at, change_id, entity, record_id, record)
		SELECT $1, $2, $3, "changeId", entity, (record ->> 'id')::uuid, record
		FROM jsonb_to_recordset($4) AS copy("changeId" text, entity text, record jsonb)
		ON CONFLICT DO NOTHING`,
		[projectId, userId, new Date(now), JSON.stringify(copies)],
	);

/** The copies of some records that met a conflict, oldest first. */
export async function listConflictCopies(db, recordIds) {
	const { rows } = await db.query(
		`SELECT user_id AS "userId", users.name AS "userName", at, record
		FROM conflict_copies JOIN users ON users.id = user_id
		WHERE record_id = ANY ($1) ORDER BY at`,
		[recordIds],
	);
	return rows;
}
