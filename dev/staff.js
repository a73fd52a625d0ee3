import { createAccount } from '../server/services/projects.js';
import { nextVersion } from '../server/services/versions.js';
import { changeProject } from '../server/services/writer.js';

async function addRows({ write, now }, entity, rows) {
	const versions = rows.map((fields) => nextVersion(entity, null, fields, now));
	await write(versions);
	return versions.map(({ record }) => record);
}

/** Adds villages by name, in the name of `owner`, a `{ project, user }`. */
export const addVillages = (deps, owner, names) =>
	changeProject(deps, owner, (writer) =>
		addRows(
			writer,
			'village',
			names.map((name) => ({ name, block: 'Sadar', district: 'Gumla' })),
		),
	);

/** Adds users, each `{ name, email, passwordHash, role, villageIds }`, and their accounts. */
export const addUsers = (deps, owner, people) =>
	changeProject(deps, owner, async (writer) => {
		const rows = [];
		for (const { email, passwordHash, name, role, villageIds } of people) {
			const accountId = await createAccount(writer.db, email, passwordHash);
			rows.push({ accountId, name, role, villageIds });
		}
		return addRows(writer, 'user', rows);
	});
