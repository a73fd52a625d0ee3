import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { aHousehold, aMeeting, aMember } from '../../dev/records.js';
import { FATES } from './support/link.js';
import { openOfflinePhone, RAMPUR } from './support/offlinePhone.js';
import { several } from './support/several.js';

async function startedPhone(t) {
	t.mock.timers.enable({ apis: ['setTimeout'] });
	t.mock.method(Math, 'random', () => 0);
	const phone = await openOfflinePhone();
	phone.engine.start();
	await settle();

	/** Lets time pass, and gives the seconds at which a push was tried. */
	async function pushesWithin(seconds) {
		const moments = [];
		for (let second = 0; second <= seconds; second += 1) {
			await settle();
			while (moments.length < phone.link.callsOf('push').length) moments.push(second);
			t.mock.timers.tick(1000);
		}
		phone.link.calls.length = 0;
		return moments;
	}
	return { phone, pushesWithin, save: () => phone.add('household', aHousehold(RAMPUR)) };
}

test('a save is sent at once when online, and on reconnecting when not', async (t) => {
	const { phone, pushesWithin, save } = await startedPhone(t);
	await save();
	assert.deepEqual(await pushesWithin(60), [0]);
	phone.engine.setOnline(false);
	await save();
	assert.deepEqual(await pushesWithin(60), []);
	phone.engine.setOnline(true);
	assert.deepEqual(await pushesWithin(60), [0]);
	assert.deepEqual(phone.waiting(), []);
});

test('failed runs are tried again after longer and longer waits, until one succeeds', async (t) => {
	const { phone, pushesWithin, save } = await startedPhone(t);
	phone.link.plan('push', ...several(4, () => FATES.requestLost));
	await save();
	assert.deepEqual(await pushesWithin(300), [0, 4, 12, 28, 60]);
	assert.equal(phone.engine.status().problem, null);
});

test('an expired token is not tried again and again', async (t) => {
	const { phone, pushesWithin, save } = await startedPhone(t);
	phone.link.plan('push', () => Promise.reject({ code: 'signed_out' }));
	await save();
	assert.deepEqual(await pushesWithin(60), [0]);
});

test('nothing runs by itself after stop', async (t) => {
	const { phone, pushesWithin, save } = await startedPhone(t);
	phone.link.plan('push', FATES.requestLost);
	await save();
	await pushesWithin(0);
	phone.engine.stop();
	await save();
	assert.deepEqual(await pushesWithin(60), []);
});

test('runs asked for together send a record once', async () => {
	const phone = await openOfflinePhone();
	await phone.add('household', aHousehold(RAMPUR));
	await Promise.all(several(3, phone.sync));
	assert.equal(phone.link.callsOf('push').length, 1);
});

test('batches and pages shrink after a timeout and grow again', async () => {
	const phone = await openOfflinePhone();
	await phone.add('household', ...several(175, () => aHousehold(RAMPUR)));
	phone.link.plan('push', FATES.replyLost);
	phone.link.plan('pull', FATES.replyLost);
	while (await phone.trySync());
	const asked = (method) =>
		phone.link.callsOf(method).map(({ args: [{ changes, limit }] }) => limit ?? changes.length);
	assert.deepEqual(asked('push'), [100, 25, 50, 100]);
	assert.deepEqual(asked('pull'), [500, 125]);
});

test('long records go in batches that are small in bytes too', async () => {
	const phone = await openOfflinePhone();
	await phone.add(
		'meeting',
		...several(100, () => aMeeting(RAMPUR, { issues: 'क'.repeat(20_000) })),
	);
	await phone.sync();
	const sizes = phone.link
		.callsOf('push')
		.map(({ args }) => Buffer.byteLength(JSON.stringify(args[0])));
	assert.ok(Math.max(...sizes) < 1_000_000);
	assert.deepEqual(phone.waiting(), []);
});

const serverFailure = () => Promise.reject({ code: 'server_error', status: 500 });

test('a record on which the server fails stays pending and holds up only its own members', async () => {
	const phone = await openOfflinePhone();
	const households = several(100, () => aHousehold(RAMPUR));
	const stuck = [households[2], aMember(households[2])];
	await phone.add('household', ...households);
	await phone.add('member', stuck[1]);
	const fate = (send, { changes }) =>
		changes.some(({ record }) => record.id === stuck[0].id) ? serverFailure() : send();
	phone.link.plan('push', ...several(50, () => fate));
	assert.equal(await phone.trySync(), 'server_error');
	assert.deepEqual(
		phone.store.unsent().map(({ record }) => record.id),
		stuck.map(({ id }) => id),
	);
	assert.equal(phone.link.callsOf('pull').length, 1);
});

test('a server that fails on everything is not asked once for each record', async () => {
	const phone = await openOfflinePhone();
	await phone.add('household', ...several(100, () => aHousehold(RAMPUR)));
	phone.link.plan('push', ...several(200, () => serverFailure));
	assert.equal(await phone.trySync(), 'server_error');
	assert.ok(phone.link.callsOf('push').length < 15);
	assert.equal(phone.store.unsentCount(), 100);
});
