/** What people do with their own accounts. */
import { inTransaction } from '../database.js';
import { invalid, notFound, unauthorized } from '../errors.js';
import {
	findAccount,
	findActiveAccount,
	keepsPassword,
	listMemberships,
	updatePasswordHash,
} from '../queries/accounts.js';
import { lockAttempts } from '../queries/attempts.js';
import { deleteCodes, hasLiveCode } from '../queries/codes.js';
import { deleteAccountTokens, tokenStands } from '../queries/tokens.js';
import { limitAttempts } from './attempts.js';
import { writeCodeMail } from './codeMail.js';
import { hashCode, issueCode } from './codes.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { openSignIn } from './signIns.js';

const wrongCode = () => invalid('wrong_code', { field: 'code' });
const wrongPassword = () => invalid('wrong_current_password', { field: 'currentPassword' });

/** Stores a password, and ends the account's codes and every sign-in but `keptTokenHash`. */
export async function replacePassword(db, account, passwordHash, keptTokenHash) {
	await updatePasswordHash(db, account.id, passwordHash);
	await deleteAccountTokens(db, account.id, keptTokenHash);
	await deleteCodes(db, account.email);
}

/** The mail for a forgotten password, or null if nobody has the address. Both take the same work. */
export async function prepareResetMail(deps, { email }) {
	const mail = writeCodeMail(email, 'reset', { code: await issueCode(deps, email, 'reset') });
	return (await findActiveAccount(deps.pool, email)) ? mail : null;
}

/** Sets a password with a mailed code, which then works no more. */
export async function setPasswordByCode(deps, { email, code, password }) {
	const hash = await hashCode(email, code);
	const isLive = (db) => hasLiveCode(db, email, hash, new Date(deps.clock.now()));
	if (!(await limitAttempts(deps, email, () => isLive(deps.pool)))) throw wrongCode();

	const passwordHash = await hashPassword(password);
	await inTransaction(deps.pool, async (db) => {
		await lockAttempts(db, email);
		const account = await findActiveAccount(db, email);
		if (!account || !(await isLive(db))) throw wrongCode();
		await replacePassword(db, { ...account, email }, passwordHash);
	});
}

/** Changes the caller's password. Only the phone that asked stays signed in. */
export async function changeOwnPassword(deps, caller, { currentPassword, password }) {
	const account = await findAccount(deps.pool, caller.accountId);
	const check = () => passwordMatches(currentPassword, account.passwordHash);
	if (!(await limitAttempts(deps, account.email, check))) throw wrongPassword();

	const passwordHash = await hashPassword(password);
	await inTransaction(deps.pool, async (db) => {
		if (!(await keepsPassword(db, account))) throw wrongPassword();
		await replacePassword(db, account, passwordHash, caller.tokenHash);
	});
}

/** Signs the caller in to another of her account's projects. */
export async function switchProject(deps, caller, { projectId }) {
	const memberships = await listMemberships(deps.pool, caller.accountId);
	const membership = memberships.find(({ id }) => id === projectId);
	if (!membership) throw notFound();
	const signIn = await openSignIn(deps, membership.userId);
	// A sign-in that a new password ended meanwhile must not leave a fresh token behind.
	if (!(await tokenStands(deps.pool, caller.tokenHash))) throw unauthorized('signed_out');
	return signIn;
}
