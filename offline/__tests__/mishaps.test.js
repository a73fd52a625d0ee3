import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { signIn, signOut } from '../../api/auth.js';
import { aHousehold, aMember, aStory } from '../../dev/records.js';
import { callerAt } from '../../server/__tests__/support/caller.js';
import { serveBackup } from './support/backup.js';
import { assertMatchesServer, withServer } from './support/field.js';
import { FATES, meanwhile } from './support/link.js';
import { several } from './support/several.js';

const newField = withServer();
const DAY_MS = 24 * 60 * 60 * 1000;

describe('sign-ins', () => {
	test('saving goes on after the token expires, and everything goes after the password', async () => {
		const { phone, rampur, worker, onServer } = await newField();
		await phone.add('household', ...several(6, () => aHousehold(rampur)));
		await signOut(phone.client);
		assert.equal(await phone.trySync(), 'signed_out');
		await phone.add('household', aHousehold(rampur));
		assert.deepEqual(
			phone.waiting(),
			several(7, () => 'pending'),
		);

		const { email, password } = worker;
		phone.token = (await signIn(phone.client, { email, password })).token;
		await phone.sync();
		assert.equal((await onServer('household')).length, 7);
	});

	test("on a shared phone the next user neither sees nor sends the first one's work", async () => {
		const { phone, phoneOf, rampur, worker, addPerson, onServer } = await newField();
		await phone.add('household', aHousehold(rampur), aHousehold(rampur));
		const next = await phoneOf(await addPerson(), phone.values);
		assert.deepEqual(await next.listIds('household'), []);
		assert.deepEqual(await onServer('household'), []);

		await phoneOf(worker, phone.values);
		const authors = (await onServer('household')).map(({ createdBy }) => createdBy);
		assert.deepEqual(authors, [worker.user.id, worker.user.id]);
	});

	test("a sync that is stopped halfway sends nothing with the next user's token", async () => {
		const { phone, rampur, supervisor, onServer } = await newField();
		await phone.add('household', aHousehold(rampur));
		async function handOver() {
			await phone.add('household', aHousehold(rampur));
			phone.engine.stop();
			phone.token = supervisor.token;
		}
		phone.link.plan('push', meanwhile(handOver));
		await phone.sync();
		assert.equal((await onServer('household')).length, 1);
		assert.deepEqual(phone.waiting(), ['pending']);
	});
});

describe('a wrong clock', () => {
	test('a reset to 2010 is noticed offline and changes neither the date nor the order', async () => {
		const { phone, rampur, onServer } = await newField();
		const { today } = phone.store.rules();
		const first = await phone.add('household', aHousehold(rampur));
		phone.clockError = Date.parse('2010-01-01') - Date.now();
		await phone.relaunch();
		const second = await phone.add('household', aHousehold(rampur));
		assert.equal(phone.engine.status().clockWrong, true);
		assert.equal(phone.store.rules().today, today);
		assert.deepEqual(
			phone.store.unsent().map(({ record }) => record.id),
			[first.id, second.id],
		);

		await phone.sync();
		assert.equal((await onServer('household')).length, 2);
		assert.equal(phone.engine.status().clockWrong, true);
		phone.clockError = 0;
		assert.equal(phone.engine.status().clockWrong, false);
	});

	test('a household registered while the clock ran a month ahead is dated today and sent', async () => {
		const { phone, rampur, onServer } = await newField();
		const { today } = phone.store.rules();
		phone.clockError = 31 * DAY_MS;
		const household = aHousehold(rampur, { registeredOn: phone.store.rules().today });
		await phone.add('member', aMember(await phone.add('household', household)));
		await phone.sync();
		assert.equal(phone.engine.status().clockWrong, true);
		assert.equal(phone.store.rules().today, today);
		assert.deepEqual(phone.waiting(), []);
		assert.equal((await onServer('member'))[0].registeredOn, today);
	});
});

describe('a server restored from a backup', () => {
	async function moveTo(backup, phone) {
		phone.url = backup.url;
		await phone.relaunch();
		return callerAt(backup.url, phone.token);
	}

	test('gets back the records, edits and photos that it lost, even if the pull is cut', async (t) => {
		const { phone, rampur, server } = await newField();
		const old = await phone.add('household', ...several(3, () => aHousehold(rampur)));
		await phone.sync();
		const backup = await serveBackup(t, server);
		const lost = await phone.add('household', ...several(5, () => aHousehold(rampur)));
		const story = await phone.add('story', aStory(lost, { photoPaths: [phone.photos.take()] }));
		await phone.edit('household', old, { landAcres: 8 });
		await phone.sync();

		const worker = await moveTo(backup, phone);
		await phone.add('member', aMember(lost));
		phone.link.pageSize = 2;
		phone.link.plan('pull', FATES.delivered, FATES.requestLost);
		await phone.trySync();
		await phone.relaunch();
		await phone.sync();

		const { household, member } = (await worker.pullAll()).records;
		assert.deepEqual([household.length, member.length], [8, 1]);
		assert.equal(household.find(({ id }) => id === old.id).landAcres, 8);
		await worker.ok('GET', `/stories/${story.id}/photos/${story.photoPaths[0]}`);
		assert.deepEqual(phone.waiting(), []);
		await assertMatchesServer(phone, worker);
	});

	test('is noticed by a phone that had pushed and not yet pulled', async (t) => {
		const { phone, rampur, server } = await newField();
		const backup = await serveBackup(t, server);
		const { id } = await phone.add('household', aHousehold(rampur));
		phone.link.plan('pull', FATES.requestLost);
		await phone.trySync();

		const worker = await moveTo(backup, phone);
		await phone.sync();
		assert.equal((await worker.pullAll()).records.household[0].id, id);
	});

	test('gives a conflict where a colleague has edited the record since', async (t) => {
		const { phone, rampur, server, supervisor } = await newField();
		const household = await supervisor.save('household', aHousehold(rampur));
		await phone.sync();
		const backup = await serveBackup(t, server);
		await phone.edit('household', household, { landAcres: 8 });
		await phone.sync();

		await callerAt(backup.url, supervisor.token).save('household', { ...household, landAcres: 5 });
		await moveTo(backup, phone);
		await phone.sync();
		const [conflict] = phone.store.unsent();
		assert.deepEqual([conflict.record.landAcres, conflict.server.landAcres], [8, 5]);
	});
});
