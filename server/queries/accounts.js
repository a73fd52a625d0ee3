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

/** An account as `{ id, email, passwordHash }`. */
export async function findAccount(db, id) {
	const sql = 'SELECT id, email, password_hash AS "passwordHash" FROM accounts WHERE id = $1';
	return (await db.query(sql, [id])).rows[0];
}

/**
 * The accounts of a project's users. One is `invited` until it has a password, and `shared`
 * once it belongs to a second project.
 */
export async function listAccounts(db, projectId) {
	const { rows } = await db.query(
		`SELECT id, email, password_hash IS NULL AS invited,
			EXISTS (SELECT FROM users WHERE account_id = accounts.id AND project_id <> $1) AS shared
		FROM accounts WHERE id IN (SELECT account_id FROM users WHERE project_id = $1)`,
		[projectId],
	);
	return rows;
}

/** The projects in which an account has an active user, with that user's id and role. */
export async function listMemberships(db, accountId) {
	const { rows } = await db.query(
		`SELECT projects.id, projects.name, active_from AS "activeFrom", users.id AS "userId", role
		FROM users JOIN projects ON projects.id = project_id
		WHERE account_id = $1 AND status = 'active' ORDER BY active_from, projects.name`,
		[accountId],
	);
	return rows;
}

/** Returns false if the address is taken, and the transaction must then be given up. */
export const updateEmail = (db, id, email) =>
	db.query('UPDATE accounts SET email = $2 WHERE id = $1', [id, email]).then(
		() => true,
		(error) => (error.constraint === 'accounts_email_key' ? false : Promise.reject(error)),
	);

export const updatePasswordHash = (db, id, passwordHash) =>
	db.query('UPDATE accounts SET password_hash = $2 WHERE id = $1', [id, passwordHash]);

/** Whether an account that was read earlier has the same password. Waits for a change under way. */
export async function keepsPassword(db, { id, passwordHash }) {
	const sql = 'SELECT FROM accounts WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE';
	return (await db.query(sql, [id, passwordHash])).rowCount > 0;
}
