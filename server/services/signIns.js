import { createHash, randomBytes } from 'node:crypto';

import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { LIMITS } from '../../constants/limits.js';
import { unauthorized } from '../errors.js';
import { findActiveAccount, keepsPassword } from '../queries/accounts.js';
import { findCaller, insertToken, touchToken } from '../queries/tokens.js';
import { limitAttempts } from './attempts.js';
import { passwordMatches } from './passwords.js';

const hashToken = (token) => createHash('sha256').update(token).digest();

/** The caller behind a token: `{ user, project, villageIds, accountId, tokenHash }`. */
export async function identify({ pool, clock }, token) {
	const now = new Date(clock.now());
	const caller = await findCaller(pool, hashToken(token), subDays(now, LIMITS.idleDays));
	if (!caller) throw unauthorized('signed_out');
	if (caller.lastUsedAt < subHours(now, 1)) await touchToken(pool, caller.tokenHash, now);
	return caller;
}

/** Issues a token for a user and returns the sign-in reply. */
export async function openSignIn(deps, userId) {
	const token = randomBytes(32).toString('base64url');
	await insertToken(deps.pool, hashToken(token), userId, new Date(deps.clock.now()));
	const { user, project } = await identify(deps, token);
	return { token, user, project };
}

/** Checks an address and password, within the attempt limit. */
export async function signIn(deps, { email, password }) {
	const account = await findActiveAccount(deps.pool, email);
	const check = () => passwordMatches(password, account?.passwordHash);
	if (!(await limitAttempts(deps, email, check))) throw unauthorized('wrong_password');
	const reply = await openSignIn(deps, account.userId);
	// A password replaced during the check ended every sign-in but this one.
	if (!(await keepsPassword(deps.pool, account))) throw unauthorized('wrong_password');
	return reply;
}
