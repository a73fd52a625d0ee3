import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { aChange, aHousehold } from '../../dev/records.js';
import { pull } from '../services/pull.js';
import { identify } from '../services/signIns.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

const idsOf = (records = []) => records.map(({ id }) => id).sort();

test('pages are full and count down, however thinly her records lie among others', async () => {
	const { admin, worker, villages } = await server.newProject();
	const households = Array.from({ length: 400 }, (_, index) =>
		aHousehold(villages[index % 40 === 0 ? 0 : 1].id),
	);
	await admin.push(households.map((record) => aChange('household', record)));

	const pages = [await worker.pull({ limit: 4 })];
	while (pages.at(-1).more) pages.push(await worker.pull({ limit: 4, since: pages.at(-1).cursor }));
	assert.deepEqual(
		pages.map(({ records, remaining }) => [records.household.length, remaining]),
		[
			[4, 6],
			[4, 2],
			[2, 0],
		],
	);
	assert.deepEqual(
		idsOf(pages.flatMap(({ records }) => records.household)),
		idsOf(households.filter(({ villageId }) => villageId === villages[0].id)),
	);
});

test('asking for a village does not widen the caller’s scope', async () => {
	const { admin, worker, villages } = await server.newProject();
	const other = await server.newProject();
	await admin.save('household', aHousehold(villages[1].id));
	for (const caller of [worker, other.admin]) {
		const { records } = await caller.pullAll({ villages: villages[1].id });
		assert.equal(records.household, undefined);
		assert.ok(!idsOf(records.village).includes(villages[1].id));
	}
});

for (const [villages, expectedCount] of [
	['', 1],
	['none', 0],
]) {
	test(`villages=${villages} pulls ${expectedCount} of 1 households`, async () => {
		const { worker } = await server.newProject();
		await worker.save('household', aHousehold(worker.user.villageIds[0]));
		const { records } = await worker.pull({ villages });
		assert.equal(idsOf(records.household).length, expectedCount);
	});
}

test('colleagues come with only their id and name', async () => {
	const { worker, supervisor } = await server.newProject();
	const users = (await worker.pullAll()).records.user;
	assert.deepEqual(
		users.find(({ id }) => id === worker.user.id),
		worker.user,
	);
	assert.deepEqual(
		users.find(({ id }) => id === supervisor.user.id),
		{ id: supervisor.user.id, name: 'Rekha Minz' },
	);
});

test('set-up comes again only when it changed', async () => {
	const { worker, villages, amend } = await server.newProject();
	const { cursor } = await worker.pullAll();
	assert.deepEqual((await worker.pull({ since: cursor })).records, {});
	await amend('village', villages[0].id, { name: 'Naya Rampur' });
	const { records } = await worker.pull({ since: cursor });
	assert.deepEqual([Object.keys(records), records.village[0].name], [['village'], 'Naya Rampur']);
});

test('a village created between authentication and the pull is not skipped', async () => {
	const { admin, villages } = await server.newProject();
	const query = { villages: villages[0].id };
	const { cursor } = await admin.pullAll(query);
	const caller = await identify(server.deps, admin.token);
	const created = await admin.ok('POST', '/admin/villages', {
		name: 'Bardih',
		block: 'Sadar',
		district: 'Gumla',
	});
	const { records } = JSON.parse(await pull(server.deps, caller, { ...query, since: cursor }));
	assert.deepEqual(idsOf(records.village), idsOf([...villages, created]));
});

test('a household that moved away and back is not removed', async () => {
	const { admin, worker, villages } = await server.newProject();
	const saved = await admin.save('household', aHousehold(villages[0].id));
	const { cursor } = await worker.pullAll();
	const away = await admin.save('household', { ...saved, villageId: villages[1].id });
	await admin.save('household', { ...away, villageId: villages[0].id });
	const { records, removed } = await worker.pull({ since: cursor });
	assert.deepEqual([idsOf(records.household), removed], [[saved.id], []]);
});

test('a push renews the cursor’s mark without skipping anything', async () => {
	const { worker, villages } = await server.newProject();
	const { cursor: since } = await worker.pullAll();
	const change = aChange('household', aHousehold(villages[0].id));
	const { cursor } = await worker.ok('POST', '/sync/push', { since, changes: [change] });
	assert.notEqual(cursor, since);
	assert.deepEqual(idsOf((await worker.pull({ since: cursor })).records.household), [
		change.record.id,
	]);
});

test('a bad cursor, limit or village list is a 400 that names it', async () => {
	const { worker } = await server.newProject();
	for (const query of [
		'since=yesterday',
		'limit=2001',
		'limit=0',
		'limit=ten',
		'villages=Rampur',
	]) {
		const { status, body } = await worker.request('GET', `/sync/pull?${query}`);
		assert.deepEqual([status, body.error.field.split('.')[0]], [400, query.split('=')[0]]);
	}
});
