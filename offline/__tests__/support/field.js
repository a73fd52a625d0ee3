import assert from 'node:assert/strict';
import { after, before } from 'node:test';

import { indexById } from '../../../lib/collections.js';
import { ENTITY_NAMES } from '../../../schemas/entities.js';
import { startTestServer } from '../../../server/__tests__/support/testServer.js';
import { readCopies } from '../../copies.js';
import { openPhone } from './phone.js';

/**
 * Runs the real server for a test file, and gives a function that makes a fresh project on it.
 * `phone` is its worker's, already synced, and she has `rampur` but not `sonpur`.
 */
export function withServer() {
	let server;
	before(async () => (server = await startTestServer()));
	after(() => server.stop());

	return async function newField(plan) {
		const project = await server.newProject(plan);
		const [rampur, sonpur] = project.villages.map(({ id }) => id);

		async function phoneOf(person, values) {
			const phone = await openPhone({ url: server.url, person, values });
			await phone.sync();
			return phone;
		}

		return {
			...project,
			server,
			rampur,
			sonpur,
			phoneOf,
			phone: await phoneOf(project.worker),
			assign: ({ user }, villageIds) => project.amend('user', user.id, { villageIds }),
			onServer: async (entity) => (await project.admin.pullAll()).records[entity] ?? [],
			async actionsOn({ id }) {
				const sql = 'SELECT action FROM audit_log WHERE record_id = $1 ORDER BY seq';
				return (await server.pool.query(sql, [id])).rows.map(({ action }) => action);
			},
		};
	};
}

const withoutNulls = (record) =>
	Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));

const byId = (records) =>
	indexById(records.map(({ syncState, ownSince, ...record }) => withoutNulls(record)));

/** Fails unless the phone's copies are exactly what the server holds for the person. */
export async function assertMatchesServer(phone, person) {
	const { records } = await person.pullAll();
	for (const entity of ENTITY_NAMES) {
		const copies = await phone.store.internals.db.read((db) => readCopies(db, entity));
		assert.deepEqual(byId(copies), byId(records[entity] ?? []));
		assert.equal(copies.length, records[entity]?.length ?? 0);
	}
}
