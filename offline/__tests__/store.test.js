import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { aGroup, aHousehold, aMeeting, aMember, anEntry } from '../../dev/records.js';
import { monthsBetween } from '../../lib/dates.js';
import { openStore } from '../store.js';
import { openOfflinePhone, RAMPUR, SONPUR } from './support/offlinePhone.js';
import { several } from './support/several.js';

const entryOf = (household, month) => anEntry('program_household', household, month);

describe('reading', () => {
	test('lists are narrowed by village, month and field, over synced and unsent records alike', async () => {
		const phone = await openOfflinePhone();
		const [near, far] = [aHousehold(RAMPUR), aHousehold(SONPUR)];
		const [april, farApril, may] = [
			entryOf(near, '2025-04'),
			entryOf(far, '2025-04'),
			entryOf(near, '2025-05'),
		];
		await phone.receive({ household: [near, far], entry: [april, farApril] });
		await phone.add('entry', may);

		assert.deepEqual(await phone.listIds('household', { villageId: SONPUR }), [far.id]);
		assert.deepEqual(await phone.listIds('entry', { month: '2025-04' }), [april.id, farApril.id]);
		assert.deepEqual(await phone.listIds('entry', { where: { subjectId: near.id } }), [
			april.id,
			may.id,
		]);
		assert.deepEqual(await phone.listIds('entry', { where: { toolCode: 'technician' } }), []);
		assert.deepEqual(phone.store.months('entry'), ['2025-05', '2025-04']);
	});

	test('a record is found with a hint, a wrong hint or none', async () => {
		const phone = await openOfflinePhone();
		const { id, ...meeting } = aMeeting(RAMPUR);
		await phone.receive({ meeting: [{ id, ...meeting }] });
		for (const hint of [
			{ villageId: RAMPUR, month: '2025-04' },
			{ villageId: SONPUR, month: '2025-09' },
			undefined,
		]) {
			assert.equal((await phone.store.get('meeting', id, hint)).id, id);
		}
		assert.equal(await phone.store.get('event', id), null);
	});

	test("retiring a household hides its members and everyone's entries, and says so", async () => {
		const phone = await openOfflinePhone();
		const household = aHousehold(RAMPUR);
		const member = aMember(household);
		const entry = [
			entryOf(household, '2025-04'),
			anEntry('technician', member, '2025-04', { reviewState: 'returned' }),
		];
		await phone.receive({ household: [household], member: [member], entry });
		const topics = [];
		phone.store.subscribe((told) => topics.push(...told));
		await phone.retire('household', household);

		for (const entity of ['household', 'member', 'entry']) {
			assert.deepEqual(await phone.listIds(entity), []);
			assert.ok(topics.includes(entity));
		}
		assert.deepEqual(await phone.store.returned(), []);
		assert.equal((await phone.read('household', household)).status, 'retired');
	});

	test("a subject's latest month follows new and retired entries, before and after a sync", async () => {
		const phone = await openOfflinePhone();
		const household = aHousehold(RAMPUR);
		const [april, june, july] = ['2025-04', '2025-06', '2025-07'].map((month) =>
			entryOf(household, month),
		);
		await phone.receive({ household: [household], entry: [june, april] });
		const latest = async () =>
			(await phone.store.latestMonths('program_household')).get(household.id);
		const steps = [
			[phone.add, july, '2025-07'],
			[phone.retire, june, '2025-07'],
			[phone.retire, july, '2025-04'],
			[phone.retire, april, undefined],
		];
		for (const [act, entry, expected] of steps) {
			await act('entry', entry);
			assert.equal(await latest(), expected);
			await phone.sync();
			assert.equal(await latest(), expected);
		}
	});

	test('members follow a household whose village is corrected before it was ever sent', async () => {
		const phone = await openOfflinePhone();
		const household = await phone.add('household', aHousehold(RAMPUR));
		const member = await phone.add('member', aMember(household));
		await phone.edit('household', household, { villageId: SONPUR });
		for (const step of ['saved', 'pushed']) {
			assert.deepEqual(await phone.listIds('member', { villageId: SONPUR }), [member.id], step);
			assert.deepEqual(await phone.listIds('member', { villageId: RAMPUR }), [], step);
			await phone.sync();
		}
	});

	test('what has not changed keeps its identity', async () => {
		const phone = await openOfflinePhone();
		const { store } = phone;
		const [same, edited] = several(2, () => aHousehold(RAMPUR));
		await phone.receive({ household: [same, edited] });
		const look = async () => [(await store.list('household'))[0], store.setup(), store.rules()];
		const before = await look();
		await phone.edit('household', edited, { landAcres: 7 });
		await phone.receive({ household: [same] });
		(await look()).forEach((value, index) => assert.equal(value, before[index]));
		assert.equal(store.unsent(), store.unsent());
	});
});

describe('saving', () => {
	test('a household with its members counts as one unsynced record', async () => {
		const { store } = await openOfflinePhone();
		await store.save(aGroup(RAMPUR).changes);
		assert.deepEqual([store.unsent().length, store.unsentCount()], [7, 2]);
	});

	test('saving twice at once queues one record, and saving no change queues none', async () => {
		const phone = await openOfflinePhone();
		const household = aHousehold(RAMPUR);
		await Promise.all(several(2, () => phone.add('household', household)));
		assert.deepEqual(phone.waiting(), ['pending']);
		await phone.sync();
		await phone.edit('household', household, {});
		assert.deepEqual(phone.waiting(), []);
	});

	test('a draft outlives a kill and a failed save, and goes with the save that succeeds', async () => {
		const phone = await openOfflinePhone();
		const record = aHousehold(RAMPUR);
		const draft = { id: record.id, entity: 'household', values: { headName: 'Si' }, opened: null };
		const save = () => phone.store.save([{ entity: 'household', record }], { draftId: draft.id });
		await phone.store.putDraft(draft);
		phone.storage.writesLeft = 0;
		await assert.rejects(save(), { code: 'storage_full' });
		await phone.relaunch();
		assert.deepEqual(await phone.store.drafts(), [draft]);
		await save();
		assert.deepEqual(await phone.store.drafts(), []);
	});

	test('a wait for GPS ends with the point, or without one when the app is opened again', async () => {
		const phone = await openOfflinePhone();
		const meetings = several(2, () => aMeeting(RAMPUR));
		const point = { lat: 23.04, lng: 84.54, accuracy: 8 };
		const locate = meetings.map(({ id }) => id);
		const states = async () =>
			(await phone.store.list('meeting')).map((each) => each.awaitingLocation ?? each.location);
		await phone.store.save(
			meetings.map((record) => ({ entity: 'meeting', record })),
			{ locate },
		);
		await phone.store.settleLocation(locate[0], point);
		assert.deepEqual(await states(), [point, true]);
		await phone.relaunch();
		assert.deepEqual(await states(), [point, undefined]);
	});

	test('a store left over from an earlier sign-in cannot write over newer saves', async () => {
		const phone = await openOfflinePhone();
		const { storage, store } = phone;
		const newer = await openStore({ ...store.setup(), storage, clock: Date, newId: randomUUID });
		await newer.save([{ entity: 'household', record: aHousehold(RAMPUR) }]);
		await phone.add('household', aHousehold(RAMPUR));
		await phone.relaunch();
		assert.equal(phone.store.unsentCount(), 2);
	});
});

describe('as records pile up', () => {
	const households = several(100, (index) => aHousehold(index % 2 ? RAMPUR : SONPUR));
	const entriesSince = (first) =>
		households.flatMap((household) =>
			monthsBetween(first, '2026-12').map((month) => entryOf(household, month)),
		);

	test('opening, listing and saving move no more in the third year than in the second month', async () => {
		async function traffic(firstMonth) {
			const phone = await openOfflinePhone();
			const entry = entriesSince(firstMonth);
			entry[0].reviewState = 'returned';
			await phone.receive({ household: households, entry });
			await phone.relaunch();
			const atStart = phone.storage.read;
			await phone.store.list('household');
			await phone.store.list('entry', { month: '2026-12' });
			await phone.store.latestMonths('program_household');
			await phone.store.returned();
			await phone.add('entry', entryOf(households[0], '2027-01'));
			await phone.sync();
			return [atStart, phone.storage.read, phone.storage.written];
		}
		assert.deepEqual(await traffic('2024-01'), await traffic('2026-11'));
	});

	test('a save does not rewrite a long queue', async () => {
		const phone = await openOfflinePhone();
		await phone.add('household', ...several(2000, () => aHousehold(RAMPUR)));
		phone.storage.written = 0;
		await phone.add('household', aHousehold(RAMPUR));
		assert.ok(phone.storage.written < 5000);
	});

	test('many pages for the same buckets write each record only a few times', async () => {
		const phone = await openOfflinePhone();
		for (let page = 0; page < 60; page += 1) {
			await phone.receive({ household: several(20, () => aHousehold(RAMPUR)) });
		}
		assert.ok(phone.storage.written < 2 * [...phone.values.values()].join('').length);
	});
});
