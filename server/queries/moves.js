/** Notes each `{ seq, record, movedFrom }` that changed village. */
export const insertMoves = (db, moves) =>
	db.query(
		`INSERT INTO record_moves (record_id, seq, from_village_id, to_village_id)
		SELECT (record ->> 'id')::uuid, seq, "movedFrom", (record ->> 'villageId')::uuid
		FROM jsonb_to_recordset($1) AS move(seq bigint, "movedFrom" uuid, record jsonb)`,
		[JSON.stringify(moves)],
	);

/** The records that left these villages within a span of the counter and have not come back. */
export async function listDeparted(db, { villageIds, after, upTo }) {
	const { rows } = await db.query(
		`SELECT DISTINCT record_id FROM record_moves move
		WHERE from_village_id = ANY ($1) AND seq > $2 AND seq <= $3 AND (
			SELECT to_village_id FROM record_moves WHERE record_id = move.record_id
			ORDER BY seq DESC LIMIT 1
		) <> ALL ($1)`,
		[villageIds, after, upTo],
	);
	return rows.map((row) => row.record_id);
}
