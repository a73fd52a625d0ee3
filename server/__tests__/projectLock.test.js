import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { LIMITS } from '../../constants/limits.js';
import { aChange, aHousehold, anEntry } from '../../dev/records.js';
import { inTransaction } from '../database.js';
import { editedVersion, nextVersion } from '../services/versions.js';
import { changeProject, openWriter } from '../services/writer.js';
import { startTestServer } from './support/testServer.js';
import { until } from './support/until.js';

const server = await startTestServer();
after(server.stop);

/** Holds the project lock during `callback(writer)`, as another server process would. */
const holdLock = ({ project, user }, callback) =>
	inTransaction(server.pool, async (db) =>
		callback(await openWriter(db, server.clock, { projectId: project.id, userId: user.id })),
	);

const waitForBlockedQuery = () =>
	until(async () => {
		const { rowCount } = await server.pool.query(
			"SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
		);
		return rowCount > 0;
	});

test('writes that wait for a project lock do not exhaust the pool', async () => {
	const { admin } = await server.newProject();
	let pendingWrites;
	await holdLock(admin, async () => {
		const length = 2 * server.pool.options.max;
		pendingWrites = Array.from({ length }, () => changeProject(server.deps, admin, () => {}));
		assert.equal((await server.nobody.request('GET', '/health')).status, 200);
	});
	await Promise.all(pendingWrites);
});

test('a push is validated against rules that changed while it waited for the lock', async () => {
	const { admin, project, villages } = await server.newProject({ activeFrom: '2025-04-01' });
	const household = await admin.save('household', aHousehold(villages[0].id));
	let pendingPush;
	await holdLock(admin, async ({ write, now }) => {
		pendingPush = admin.push([
			aChange('entry', anEntry('program_household', household, '2025-04')),
		]);
		await waitForBlockedQuery();
		await write([nextVersion('project', project, { activeFrom: '2025-06-01' }, now)]);
	});
	const [result] = await pendingPush;
	assert.equal(result.reason?.code, 'month_before_start');
});

test('an oversized batch is refused without waiting for the lock', async () => {
	const { admin } = await server.newProject();
	const changes = Array(LIMITS.pushChanges + 1).fill({});
	const { status } = await holdLock(admin, () => admin.request('POST', '/sync/push', { changes }));
	assert.equal(status, 413);
});

test('a new record cannot overwrite one that another project is creating with the same id', async () => {
	const [first, second] = [await server.newProject(), await server.newProject()];
	const household = aHousehold(first.villages[0].id);
	const createHousehold = (writer, { villages }) =>
		writer.write([
			editedVersion('household', null, { ...household, villageId: villages[0].id }, writer),
		]);
	let pendingRejection;
	await holdLock(first.admin, async (writer) => {
		await createHousehold(writer, first);
		const secondWrite = changeProject(server.deps, second.admin, (secondWriter) =>
			createHousehold(secondWriter, second),
		);
		pendingRejection = assert.rejects(secondWrite, { constraint: 'households_pkey' });
		await waitForBlockedQuery();
	});
	await pendingRejection;
});
