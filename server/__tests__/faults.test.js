import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { aChange, aHousehold } from '../../dev/records.js';
import { startDevServer } from '../../dev/server.js';
import { callerAt } from './support/caller.js';
import { runPostgresTool, startOwnPostgres } from './support/ownPostgres.js';
import { startServerProcess } from './support/serverProcess.js';
import { createTestProject } from './support/testProject.js';
import { until } from './support/until.js';

const postgres = await startOwnPostgres();
const databaseUrl = postgres.urlOf('postgres');
// Both start on the empty database, so both try to migrate it.
const processes = await Promise.all([0, 1].map(() => startServerProcess(databaseUrl)));
const observer = await startDevServer({ databaseUrl });
after(async () => {
	await Promise.all([observer, ...processes].map(({ stop }) => stop()));
	await postgres.remove();
});

/** Four phones push through both processes, each resending until answered, while `fault` strikes. */
async function assertNothingLostThrough(fault) {
	const { worker, villages } = await createTestProject(observer);
	const acknowledged = [];
	let isOver = false;
	let failures = 0;

	const phones = [0, 1, 0, 1].map(async (index) => {
		const { push } = callerAt(processes[index].url, worker.token);
		for (let batch = 0; batch < 1000 && !isOver; batch += 1) {
			const changes = Array.from({ length: 25 }, () =>
				aChange('household', aHousehold(villages[0].id)),
			);
			acknowledged.push(...(await until(() => push(changes).catch(() => void (failures += 1)))));
		}
	});
	await until(() => acknowledged.length >= 200);
	await fault().finally(() => (isOver = true));
	await Promise.all(phones);

	const versionsOf = (records) => records.map(({ id, updatedAt }) => id + updatedAt).sort();
	const audited = await observer.deps.pool.query('SELECT FROM audit_log WHERE user_id = $1', [
		worker.user.id,
	]);
	assert.ok(failures > 0, 'the fault met no push');
	assert.deepEqual(
		versionsOf((await worker.pullAll()).records.household),
		versionsOf(acknowledged),
	);
	assert.equal(audited.rowCount, acknowledged.length);
}

test('a server killed in the middle of pushes loses and repeats nothing', () =>
	assertNothingLostThrough(async () => {
		await processes[0].stop('SIGKILL');
		processes[0] = await startServerProcess(databaseUrl, { PORT: processes[0].port });
	}));

test('both servers outlive a crash of PostgreSQL, and lose and repeat nothing', () =>
	assertNothingLostThrough(() => postgres.crash().then(postgres.start)));

test('a dump restores whole, and a phone that synced after it is told', async (t) => {
	const { worker, villages } = await createTestProject(observer);
	const kept = await worker.save('household', aHousehold(villages[0].id));
	const beforeDump = await worker.pullAll();
	const dump = join(postgres.folder, 'gramlekha.dump');
	await runPostgresTool('pg_dump', ['--format=custom', `--file=${dump}`, databaseUrl]);
	await worker.save('household', aHousehold(villages[0].id));
	const afterDump = await worker.pullAll();

	await observer.deps.pool.query('CREATE DATABASE restored');
	await runPostgresTool('pg_restore', [
		'--single-transaction',
		'--no-owner',
		`--dbname=${postgres.urlOf('restored')}`,
		dump,
	]);
	const restored = await startServerProcess(postgres.urlOf('restored'));
	t.after(() => restored.stop());

	const { pull } = callerAt(restored.url, worker.token);
	const { restart, records } = await pull({ since: afterDump.cursor });
	assert.deepEqual([restart, records.household.map(({ id }) => id)], ['restored', [kept.id]]);
	assert.equal((await pull({ since: beforeDump.cursor })).restart, undefined);
});
