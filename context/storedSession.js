const SESSION_KEY = 'session';

// The key names the user, so a kill between two writes cannot pair her with another's token.
const tokenKey = (user) => `token.${user.id}`;

/** The `{ user, project, email, token }` of the last sign-in, or null after a sign-out. */
export async function readSession({ storage, secrets }) {
	const session = JSON.parse(await storage.getItem(SESSION_KEY));
	if (!session) return null;
	// Without a token she can still capture; the first sync then asks for her password.
	const token = await secrets.get(tokenKey(session.user)).catch(() => null);
	return { ...session, token };
}

/** Keeps a sign-in for the next start, with its token in secure storage. */
export async function writeSession({ storage, secrets }, { token, user, project, email }) {
	await secrets.set(tokenKey(user), token);
	await storage.multiSet([[SESSION_KEY, JSON.stringify({ user, project, email })]]);
}

/** Replaces only the token, which works even when the phone's storage is full. */
export const writeToken = ({ secrets }, { user, token }) => secrets.set(tokenKey(user), token);

/** Removes a user's token. */
export const removeToken = ({ secrets }, user) => secrets.remove(tokenKey(user));

/** Forgets who is signed in. Her records stay. */
export const removeSession = ({ storage }) => storage.multiRemove([SESSION_KEY]);
