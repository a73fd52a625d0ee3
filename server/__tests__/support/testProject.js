import { randomUUID } from 'node:crypto';

import { addUsers, addVillages } from '../../../dev/staff.js';
import { listRows } from '../../queries/rows.js';
import { hashPassword } from '../../services/passwords.js';
import { createProject } from '../../services/projects.js';
import { openSignIn } from '../../services/signIns.js';
import { nextVersion } from '../../services/versions.js';
import { changeProject } from '../../services/writer.js';
import { callerAt } from './caller.js';

const password = randomUUID();
const passwordHash = await hashPassword(password);
const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

/**
 * A fresh project on a running server. `worker` and `supervisor` have the first of its
 * `villages`. Each person is a signed-in caller with `{ user, project, email, password }`.
 */
export async function createTestProject(
	{ url, deps },
	{ activeFrom = '2025-04-01', villageNames = ['Rampur', 'Sonpur'] } = {},
) {
	async function signedIn(userId, email) {
		const { token, user, project } = await openSignIn(deps, userId);
		return { user, project, email, password, ...callerAt(url, token) };
	}

	const founder = { name: 'Farah Ansari', email: newEmail(), passwordHash };
	const owner = await createProject(deps, { name: 'Test project', activeFrom }, founder);
	const villages = await addVillages(deps, owner, villageNames);
	const firstVillage = villages.slice(0, 1).map(({ id }) => id);

	async function addPerson({
		name = 'Meena Lakra',
		role = 'field',
		villageIds = firstVillage,
	} = {}) {
		const email = newEmail();
		const [user] = await addUsers(deps, owner, [{ name, role, villageIds, email, passwordHash }]);
		return signedIn(user.id, email);
	}

	/** Changes a user, village, indicator or template through the server's write step. */
	const amend = (entity, id, fields) =>
		changeProject(deps, owner, async ({ db, projectId, now, write }) => {
			const before = (await listRows(db, entity, projectId)).find((row) => row.id === id);
			await write([nextVersion(entity, before, fields, now)]);
		});

	return {
		project: owner.project,
		villages,
		admin: await signedIn(owner.user.id, founder.email),
		supervisor: await addPerson({ name: 'Rekha Minz', role: 'supervisor' }),
		worker: await addPerson({ name: 'Anita Toppo' }),
		addPerson,
		amend,
	};
}
