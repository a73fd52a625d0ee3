/** A project's `villages` that have these ids, and whether they are the `wholeProject`. */
export async function findVillages(db, projectId, ids) {
	const { rows } = await db.query(
		`SELECT coalesce(json_agg(chosen), '[]') AS villages,
			count(*) = (SELECT count(*) FROM villages WHERE project_id = $1) AS "wholeProject"
		FROM (
			SELECT id, name, block, district, status FROM villages WHERE project_id = $1 AND id = ANY ($2)
		) chosen`,
		[projectId, ids],
	);
	return rows[0];
}
