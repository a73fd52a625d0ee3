import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { callerAt } from '../../server/__tests__/support/caller.js';
import { startTestServer } from '../../server/__tests__/support/testServer.js';
import { startMemoryApi } from '../memoryApi.js';
import { aChange, aHousehold, aMember } from '../records.js';

async function startRealApi() {
	const server = await startTestServer();
	return { ...server, ...(await server.newProject()) };
}

const signInReply = (api, { email, password }) =>
	callerAt(api.url).request('POST', '/auth/sign-in', { email, password });
const signIn = async (api, person) =>
	callerAt(api.url, (await signInReply(api, person)).body.token);

for (const [name, start] of [
	['the server', startRealApi],
	['the in-memory API', startMemoryApi],
]) {
	describe(name, () => {
		let api, worker, admin, rampur, sonpur;
		before(async () => {
			api = await start();
			[worker, admin] = [await signIn(api, api.worker), await signIn(api, api.admin)];
			[rampur, sonpur] = api.villages.map(({ id }) => id);
		});
		after(() => api.stop());

		test('signs in with the role, villages and project', async () => {
			const { body } = await signInReply(api, api.worker);
			assert.deepEqual(body.user, {
				id: api.worker.user.id,
				name: 'Anita Toppo',
				role: 'field',
				villageIds: [rampur],
			});
			assert.equal(body.project.activeFrom, '2025-04-01');
		});

		test('answers a wrong password and a signed-out token with 401', async () => {
			const wrong = await signInReply(api, { ...api.worker, password: 'not this one' });
			assert.deepEqual([wrong.status, wrong.body.error.code], [401, 'wrong_password']);
			const leaving = await signIn(api, api.worker);
			await leaving.ok('POST', '/auth/sign-out');
			assert.equal((await leaving.request('GET', '/sync/pull')).status, 401);
		});

		test('answers each change in order and rejects a bad one alone', async () => {
			const records = [
				aHousehold(rampur),
				aHousehold(rampur, { landAcres: 501 }),
				aHousehold(sonpur),
			];
			const results = await worker.push(records.map((record) => aChange('household', record)));
			assert.deepEqual(
				results.map(({ id, result, reason }) => [id, result, reason?.code]),
				[
					[records[0].id, 'synced', undefined],
					[records[1].id, 'rejected', 'land_range'],
					[records[2].id, 'rejected', 'out_of_scope'],
				],
			);
		});

		test('flags a conflict, with its own copy, when the base is older', async () => {
			const opened = await worker.save('household', aHousehold(rampur));
			await admin.save('household', { ...opened, landAcres: 3 });
			const [answer] = await worker.push([aChange('household', { ...opened, landAcres: 4 })]);
			assert.deepEqual(
				[answer.result, answer.server.landAcres, answer.server.updatedBy],
				['conflict', 3, api.admin.user.id],
			);
		});

		test('gives a repeated change its first answer, even after a later edit', async () => {
			const change = aChange('household', aHousehold(rampur));
			const [first] = await worker.push([change]);
			await admin.save('household', { ...change.record, updatedAt: first.updatedAt, landAcres: 9 });
			assert.deepEqual(await worker.push([change]), [first]);
		});

		test('pages through what is new in the caller’s villages', async () => {
			const { cursor } = await worker.pullAll();
			const households = [rampur, sonpur, rampur, rampur].map((id) => aHousehold(id));
			await admin.push(households.map((record) => aChange('household', record)));

			const first = await worker.pull({ since: cursor, limit: 2 });
			assert.deepEqual([first.records.household.length, first.more, first.remaining], [2, true, 1]);
			const last = await worker.pull({ since: first.cursor, limit: 2 });
			assert.deepEqual(
				[last.records.household.map(({ id }) => id), last.more],
				[[households[3].id], false],
			);
		});

		test('lists a household that moved away, and its member, as removed', async () => {
			const household = await worker.save('household', aHousehold(rampur));
			const member = await worker.save('member', aMember(household));
			const { cursor } = await worker.pullAll();
			await admin.save('household', { ...household, villageId: sonpur });
			const { removed } = await worker.pull({ since: cursor });
			assert.deepEqual(removed.sort(), [household.id, member.id].sort());
		});

		test('starts a pull again when its villages differ', async () => {
			const { cursor } = await admin.pullAll({ villages: rampur });
			assert.equal((await admin.pull({ since: cursor, villages: sonpur })).restart, 'scope');
		});
	});
}

test('the in-memory API simulates a timeout and an expired token', async (t) => {
	const api = await startMemoryApi();
	t.after(api.stop);
	const worker = await signIn(api, api.worker);

	api.timeOutNext();
	await assert.rejects(fetch(`${api.url}/sync/pull`, { signal: AbortSignal.timeout(500) }), {
		name: 'TimeoutError',
	});
	assert.equal((await worker.request('GET', '/sync/pull')).status, 200);
	api.expireTokens();
	assert.equal((await worker.request('GET', '/sync/pull')).status, 401);
});
