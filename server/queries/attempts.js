/** Makes other attempts on this address wait until the transaction ends. */
export const lockAttempts = (db, email) =>
	db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);

export async function countWrongAttempts(db, email, since) {
	const sql = 'SELECT count(*) FROM wrong_attempts WHERE email = $1 AND at > $2';
	return (await db.query(sql, [email, since])).rows[0].count;
}

/** Notes a wrong attempt and forgets those that no longer count. */
export const insertWrongAttempt = (db, email, at, since) =>
	db.query(
		`WITH forgotten AS (DELETE FROM wrong_attempts WHERE at <= $3)
		INSERT INTO wrong_attempts (email, at) VALUES ($1, $2)`,
		[email, at, since],
	);
