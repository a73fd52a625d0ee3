import { indexById } from '../../../lib/collections.js';
import { userSchema } from '../../../schemas/user.js';
import { clash, forbidden, invalid, parseInput } from '../../errors.js';
import { listAccounts, updateEmail } from '../../queries/accounts.js';
import { deleteCodes } from '../../queries/codes.js';
import { listRows } from '../../queries/rows.js';
import { deleteUserTokens } from '../../queries/tokens.js';
import { replacePassword } from '../accounts.js';
import { hashPassword } from '../passwords.js';
import { createAccount } from '../projects.js';
import { nextVersion } from '../versions.js';
import { changeProject } from '../writer.js';
import { byName, parseNamedFields, rowWithId, withStatus } from './collection.js';
import { invite } from './invitations.js';

/** A project's users, each with what an administrator may know of her account. */
async function loadUsers(db, projectId) {
	const rows = await listRows(db, 'user', projectId);
	const accounts = indexById(await listAccounts(db, projectId));
	return rows.map((user) => ({ ...accounts.get(user.accountId), ...user }));
}

async function checkVillages({ db, projectId }, villageIds = []) {
	const villages = indexById(await listRows(db, 'village', projectId));
	if (!villageIds.every((id) => villages.has(id))) {
		throw invalid('foreign_village', { field: 'villageIds' });
	}
}

// Someone who is only invited may never get in, so she does not count.
const administers = ({ role, status, invited }) =>
	role === 'admin' && status === 'active' && !invited;

function checkAdministratorStays(everyone, changed) {
	if (!everyone.some((user) => administers(user.id === changed.id ? changed : user))) {
		throw clash('last_administrator');
	}
}

async function changeAccount(db, caller, user, { email = user.email, passwordHash }) {
	const movesAddress = email !== user.email;
	if ((movesAddress || passwordHash) && user.shared && user.id !== caller.user.id) {
		throw forbidden('shared_account');
	}
	if (movesAddress) {
		if (!(await updateEmail(db, user.accountId, email)))
			throw clash('email_taken', { field: 'email' });
		await deleteCodes(db, user.email);
	}
	if (passwordHash) {
		await replacePassword(db, { id: user.accountId, email }, passwordHash, caller.tokenHash);
	}
}

/** Without a password she is invited by mail, and the reply says how that went. */
async function create(deps, caller, body) {
	const { password, ...fields } = parseInput(userSchema, body);
	const passwordHash = password && (await hashPassword(password));
	const user = await changeProject(deps, caller, async (writer) => {
		await checkVillages(writer, fields.villageIds);
		const accountId = await createAccount(writer.db, fields.email, passwordHash);
		const account = { accountId, invited: !password, shared: false };
		const version = nextVersion('user', null, { ...fields, ...account }, writer.now);
		await writer.write([version]);
		return version.record;
	});
	return password ? user : { ...user, invitation: await invite(deps, caller, user) };
}

async function change(deps, caller, id, body) {
	const { password, ...fields } = parseNamedFields(withStatus(userSchema), body);
	const passwordHash = password && (await hashPassword(password));
	// The audit entry shows that a password was set, and nothing of it.
	const traces = password && { invited: false, accessReset: true };
	return changeProject(deps, caller, async (writer) => {
		const everyone = await loadUsers(writer.db, writer.projectId);
		const user = rowWithId(everyone, id);
		const version = nextVersion('user', user, { ...fields, ...traces }, writer.now);
		await checkVillages(writer, fields.villageIds);
		checkAdministratorStays(everyone, version.record);

		await changeAccount(writer.db, caller, user, { email: fields.email, passwordHash });
		await writer.write([version]);
		if (version.record.status !== user.status) await deleteUserTokens(writer.db, user.id);
		return version.record;
	});
}

const list = async ({ pool }, { project }) => (await loadUsers(pool, project.id)).sort(byName);

export const users = { list, create, change };

/** Mails an active user a new invitation. */
export async function inviteAgain(deps, caller, id) {
	const user = rowWithId(await list(deps, caller), id);
	if (user.status !== 'active') throw clash('user_deactivated');
	return { invitation: await invite(deps, caller, user) };
}
