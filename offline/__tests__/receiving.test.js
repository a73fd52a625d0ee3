import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { aChange, aHousehold, aMeeting, aMember, anEntry } from '../../dev/records.js';
import { addVillages } from '../../dev/staff.js';
import { assertMatchesServer, withServer } from './support/field.js';
import { FATES } from './support/link.js';
import { several } from './support/several.js';

const newField = withServer();

describe('pulling', () => {
	test('a pull of 2,500 records with one timestamp resumes where the link dropped', async (t) => {
		const { phone, rampur, supervisor, server } = await newField();
		const instant = Date.now();
		t.mock.method(server.clock, 'now', () => instant);
		for (let batch = 0; batch < 5; batch += 1) {
			await supervisor.push(several(500, () => aChange('household', aHousehold(rampur))));
		}
		phone.link.pageSize = 500;
		phone.link.plan('pull', FATES.delivered, FATES.delivered, FATES.requestLost);
		assert.equal(await phone.trySync(), 'unreachable');
		assert.equal((await phone.listIds('household')).length, 1000);

		await phone.relaunch();
		const progress = new Set();
		phone.engine.subscribe(
			({ done, remaining }) => done > 0 && progress.add(`${done}+${remaining}`),
		);
		await phone.sync();
		assert.deepEqual([...progress], ['500+1000', '1000+500', '1500+0']);
		assert.equal(new Set(await phone.listIds('household')).size, 2500);
	});

	test('a phone that pulls while 50 others push misses nothing', async () => {
		const { phone, phoneOf, rampur, worker, supervisor } = await newField();
		const others = await Promise.all(several(50, () => phoneOf(supervisor)));
		let arePushing = true;
		const pushes = Promise.all(
			others.map(async (other) => {
				await other.add('member', aMember(await other.add('household', aHousehold(rampur))));
				await other.sync();
			}),
		).finally(() => (arePushing = false));
		phone.link.pageSize = 7;
		while (arePushing) await phone.sync();
		await pushes;
		await phone.sync();
		assert.equal((await phone.listIds('member')).length, 50);
		await assertMatchesServer(phone, worker);
	});

	test('a member and her entry can be read before her household has arrived', async () => {
		const { phone, rampur, supervisor } = await newField();
		const household = await supervisor.save('household', aHousehold(rampur));
		const member = await supervisor.save('member', aMember(household));
		const entry = await supervisor.save('entry', anEntry('technician', member, '2025-05'));
		await supervisor.save('household', { ...household, landAcres: 4 });
		phone.link.pageSize = 2;
		phone.link.plan('pull', FATES.delivered, FATES.requestLost);
		await phone.trySync();
		assert.equal(await phone.read('household', household), null);
		assert.deepEqual(await phone.listIds('member', { where: { householdId: household.id } }), [
			member.id,
		]);
		assert.deepEqual(await phone.listIds('entry'), [entry.id]);
	});

	test('an activity whose date is corrected moves to its new month', async () => {
		const { phone, rampur, supervisor } = await newField();
		const meeting = await supervisor.save('meeting', aMeeting(rampur, { date: '2025-04-30' }));
		await phone.sync();
		await supervisor.save('meeting', { ...meeting, date: '2025-05-01' });
		await phone.sync();
		assert.deepEqual(await phone.listIds('meeting', { month: '2025-04' }), []);
		assert.deepEqual(await phone.listIds('meeting'), [meeting.id]);
	});
});

describe('villages', () => {
	test('gaining a village brings its old records', async () => {
		const { phone, sonpur, rampur, admin, worker, assign } = await newField();
		const old = await admin.save('household', aHousehold(sonpur));
		await phone.add('household', aHousehold(rampur));
		await phone.sync();
		await assign(worker, [rampur, sonpur]);
		await phone.sync();
		assert.deepEqual(await phone.listIds('household', { villageId: sonpur }), [old.id]);
		assert.deepEqual(
			phone.store.setup().villages.map(({ name }) => name),
			['Rampur', 'Sonpur'],
		);
		await assertMatchesServer(phone, worker);
	});

	test("a lost village's records leave, while unsent ones wait and go when it comes back", async () => {
		const { phone, rampur, sonpur, worker, assign, onServer } = await newField();
		const household = await phone.add('household', aHousehold(rampur, { phone: '9000000001' }));
		await phone.sync();
		await phone.add(
			'entry',
			...several(3, (index) => anEntry('program_household', household, `2025-0${index + 4}`)),
		);
		await assign(worker, [sonpur]);
		await phone.sync();
		assert.deepEqual(await phone.listIds('household'), []);
		assert.doesNotMatch([...phone.values.values()].join(), /9000000001/);
		assert.deepEqual(Object.values(phone.store.unsent()[0].names), ['Rampur', 'Sita Devi']);
		assert.deepEqual(
			phone.waiting(),
			several(3, () => 'out_of_scope'),
		);

		await assign(worker, [rampur]);
		await phone.sync();
		assert.deepEqual(phone.waiting(), []);
		assert.equal((await onServer('entry')).length, 3);
		await assertMatchesServer(phone, worker);
	});

	test('records stay usable through a restart that is cut off, and it resumes', async () => {
		const { phone, rampur, sonpur, worker, assign } = await newField();
		await phone.add('household', ...several(5, () => aHousehold(rampur)));
		await phone.sync();
		await assign(worker, [rampur, sonpur]);
		phone.link.pageSize = 2;
		phone.link.plan('pull', FATES.delivered, FATES.requestLost);
		await phone.trySync();
		await phone.relaunch();
		assert.equal((await phone.listIds('household')).length, 5);
		await phone.add('household', aHousehold(rampur));
		await phone.sync();
		assert.equal((await phone.listIds('household')).length, 6);
	});

	test('members follow a corrected village, and leave phones that lack it', async () => {
		const { phone: bystander, phoneOf, rampur, sonpur, admin, worker } = await newField();
		const phone = await phoneOf(admin);
		const household = await phone.add('household', aHousehold(rampur));
		const member = await phone.add('member', aMember(household));
		await phone.sync();
		await bystander.sync();
		assert.deepEqual(await bystander.listIds('member'), [member.id]);

		await phone.edit('household', household, { villageId: sonpur });
		phone.link.plan('pull', FATES.requestLost);
		for (const step of ['saved', 'pushed', 'pulled']) {
			assert.deepEqual(await phone.listIds('member', { villageId: sonpur }), [member.id], step);
			assert.deepEqual(await phone.listIds('member', { villageId: rampur }), [], step);
			await phone.trySync();
		}
		await bystander.sync();
		assert.deepEqual(await bystander.listIds('member'), []);
		await assertMatchesServer(bystander, worker);
		await assertMatchesServer(phone, admin);
	});

	test('someone with over 25 villages holds only those that she picks', async () => {
		const villageNames = several(26, (index) => `Village ${index}`);
		const { admin, phoneOf, rampur, sonpur } = await newField({ villageNames });
		const inRampur = await admin.save('household', aHousehold(rampur));
		const inSonpur = await admin.save('household', aHousehold(sonpur));
		const phone = await phoneOf(admin);
		const { villages, allVillages } = phone.store.setup();
		assert.deepEqual([villages.length, allVillages.length], [0, 26]);
		assert.deepEqual(await phone.listIds('household'), []);

		for (const { id, villageId } of [inRampur, inSonpur]) {
			await phone.store.holdVillages([villageId]);
			await phone.sync();
			assert.deepEqual(await phone.listIds('household'), [id]);
		}
		await assert.rejects(phone.store.holdVillages(allVillages.map(({ id }) => id)), /at most 25/);
	});

	test('a phone keeps the villages that it had when the project grows past 25', async () => {
		const { admin, phoneOf, rampur, server } = await newField();
		const { id } = await admin.save('household', aHousehold(rampur));
		const phone = await phoneOf(admin);
		const [added] = await addVillages(
			server.deps,
			admin,
			several(30, (index) => `New ${index}`),
		);
		await admin.save('household', aHousehold(added.id));
		await phone.sync();
		assert.equal(phone.store.setup().villages.length, 2);
		assert.deepEqual(await phone.listIds('household'), [id]);
	});
});
