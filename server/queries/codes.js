export async function countCodes(db, email, purpose, since) {
	const { rows } = await db.query(
		'SELECT count(*) FROM password_codes WHERE email = $1 AND purpose = $2 AND issued_at > $3',
		[email, purpose, since],
	);
	return rows[0].count;
}

/** Stores a code's hash and forgets the codes that have expired. */
export const insertCode = (db, { email, hash, purpose, issuedAt, expiresAt }) =>
	db.query(
		`WITH forgotten AS (DELETE FROM password_codes WHERE expires_at <= $4)
		INSERT INTO password_codes (email, hash, purpose, issued_at, expires_at)
		VALUES ($1, $2, $3, $4, $5)`,
		[email, hash, purpose, issuedAt, expiresAt],
	);

export async function hasLiveCode(db, email, hash, at) {
	const sql = 'SELECT FROM password_codes WHERE email = $1 AND hash = $2 AND expires_at > $3';
	return (await db.query(sql, [email, hash, at])).rowCount > 0;
}

export const deleteCodes = (db, email) =>
	db.query('DELETE FROM password_codes WHERE email = $1', [email]);
