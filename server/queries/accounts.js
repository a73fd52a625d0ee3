/** The new account's id, or undefined if the address is taken. */
export async function insertAccount(db, email, passwordHash) {
	const { rows } = await db.query(
		`INSERT INTO accounts (email, password_hash) VALUES ($1, $2)
		ON CONFLICT DO NOTHING RETURNING id`,
		[email, passwordHash],
	);
	return rows[0]?.id;
}

/** The account behind an address, with its active user in the project that it used last. */
export async function findActiveAccount(db, email) {
	const { rows } = await db.query(
		`SELECT accounts.id, password_hash AS "passwordHash", users.id AS "userId"
		FROM accounts JOIN users ON account_id = accounts.id
		WHERE email = $1 AND status = 'active'
		ORDER BY signed_in_at DESC NULLS LAST, updated_at LIMIT 1`,
		[email],
	);
	return rows[0];
}
