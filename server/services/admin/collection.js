/** What managing villages, users, indicators and templates has in common. */
import { z } from 'zod';

import { invalid, notFound, parseInput } from '../../errors.js';
import { listRows } from '../../queries/rows.js';
import { nextVersion } from '../versions.js';
import { changeProject } from '../writer.js';

const { compare } = new Intl.Collator('en', { numeric: true });

/** Orders rows by name, with Ward 2 before Ward 10. */
export const byName = (a, b) => compare(a.name, b.name);

/** The row with an id, or a 404. */
export function rowWithId(rows, id) {
	const row = rows.find((candidate) => candidate.id === id.toLowerCase());
	if (!row) throw notFound();
	return row;
}

/** The clean values of just the fields that a body names, so that no default overwrites the rest. */
export function parseNamedFields(schema, body = {}) {
	const named = Object.keys(schema.shape).filter((name) => Object.hasOwn(body, name));
	if (named.length === 0) throw invalid('nothing_to_change');
	return parseInput(schema.pick(Object.fromEntries(named.map((name) => [name, true]))), body);
}

/** A schema that also lets a row be retired and restored. */
export const withStatus = (schema) =>
	schema.extend({ status: z.enum(['active', 'retired'], 'unknown_option') });

/**
 * The `list`, `create` and `change` of one kind of row.
 *
 * `settle(row, { before, others, db, projectId, now })` runs under the project's lock on the row as
 * it would become. It refuses it, or returns the row to store.
 */
export function manageRows({ entity, schema, order = byName, settle }) {
	const save = (deps, caller, id, fields) =>
		changeProject(deps, caller, async ({ db, projectId, now, write }) => {
			const rows = await listRows(db, entity, projectId);
			const before = id && rowWithId(rows, id);
			const others = rows.filter((row) => row !== before);
			const row = await settle({ ...before, ...fields }, { before, others, db, projectId, now });
			const version = nextVersion(entity, before, row, now);
			await write([version]);
			return version.record;
		});
	return {
		list: async ({ pool }, { project }) => (await listRows(pool, entity, project.id)).sort(order),
		create: (deps, caller, body) => save(deps, caller, null, parseInput(schema, body)),
		change: (deps, caller, id, body) =>
			save(deps, caller, id, parseNamedFields(withStatus(schema), body)),
	};
}
