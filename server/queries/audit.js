/** A Map from each of these change ids that was accepted to its `{ id, updatedAt }`. */
export async function findAcceptedChanges(db, projectId, changeIds) {
	// Left to the planner, the project would pick the wrong index in a table that just grew.
	const { rows } = await db.query(
		'SELECT project_id, change_id, record_id, at FROM audit_log WHERE change_id = ANY ($1)',
		[changeIds],
	);
	return new Map(
		rows
			.filter((row) => row.project_id === projectId)
			.map((row) => [row.change_id, { id: row.record_id, updatedAt: row.at.toISOString() }]),
	);
}

/** Every accepted version of a record, oldest first. */
export async function listAuditEntries(db, recordId) {
	const { rows } = await db.query(
		`SELECT action, user_id AS "userId", users.name AS "userName", at, record
		FROM audit_log JOIN users ON users.id = user_id
		WHERE record_id = $1 ORDER BY audit_log.seq`,
		[recordId],
	);
	return rows;
}
