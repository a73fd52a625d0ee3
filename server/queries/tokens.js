export const insertToken = (db, hash, userId, at) =>
	db.query(
		`WITH noted AS (UPDATE users SET signed_in_at = $3 WHERE id = $2)
		INSERT INTO tokens (hash, user_id, last_used_at) VALUES ($1, $2, $3)`,
		[hash, userId, at],
	);

/** Who holds a token used since `usedAfter`. `villageIds` is her scope: all, for an administrator. */
export async function findCaller(db, hash, usedAfter) {
	// A named statement is planned once per connection. This one runs for every request.
	const { rows } = await db.query({
		name: 'find_caller',
		text: `SELECT hash AS "tokenHash", last_used_at AS "lastUsedAt", account_id AS "accountId",
			json_build_object('id', u.id, 'name', u.name, 'role', role, 'villageIds', village_ids) AS user,
			json_build_object(
				'id', p.id, 'name', p.name, 'activeFrom', active_from, 'settings', settings
			) AS project,
			CASE role WHEN 'admin' THEN ARRAY(SELECT id FROM villages WHERE project_id = p.id)
				ELSE village_ids END AS "villageIds"
		FROM tokens JOIN users u ON u.id = user_id JOIN projects p ON p.id = u.project_id
		WHERE hash = $1 AND last_used_at > $2 AND u.status = 'active'`,
		values: [hash, usedAfter],
	});
	return rows[0];
}

export const touchToken = (db, hash, at) =>
	db.query('UPDATE tokens SET last_used_at = $2 WHERE hash = $1', [hash, at]);

export const deleteToken = (db, hash) => db.query('DELETE FROM tokens WHERE hash = $1', [hash]);

export const deleteUserTokens = (db, userId) =>
	db.query('DELETE FROM tokens WHERE user_id = $1', [userId]);

/** Ends an account's sign-ins in every project, except the one whose hash is `kept`. */
export const deleteAccountTokens = (db, accountId, kept) =>
	db.query(
		`DELETE FROM tokens USING users
		WHERE users.id = user_id AND account_id = $1 AND hash IS DISTINCT FROM $2`,
		[accountId, kept],
	);

/** Whether a token still stands. Waits for a deletion under way. */
export const tokenStands = async (db, hash) =>
	(await db.query('SELECT FROM tokens WHERE hash = $1 FOR KEY SHARE', [hash])).rowCount > 0;
