const BATCH_ROWS = 500;

/**
 * The rows of a query of any size, as batches of arrays. Needs a transaction, and reads one
 * query at a time. PostgreSQL works on the next batch while the caller uses this one.
 */
export async function* inBatches(db, sql, params) {
	function fetchNext() {
		const fetching = db.query({ text: `FETCH ${BATCH_ROWS} FROM batches`, rowMode: 'array' });
		// A caller that stops early never awaits the last one.
		fetching.catch(() => {});
		return fetching;
	}

	await db.query('SET LOCAL cursor_tuple_fraction = 1');
	await db.query(`DECLARE batches NO SCROLL CURSOR FOR ${sql}`, params);
	let { rows } = await fetchNext();
	while (rows.length > 0) {
		const next = fetchNext();
		yield rows;
		({ rows } = await next);
	}
	await db.query('CLOSE batches');
}
