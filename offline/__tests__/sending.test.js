import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
	aChange,
	aGroup,
	aHousehold,
	aMeeting,
	aMember,
	anEntry,
	aStory,
} from '../../dev/records.js';
import { assertMatchesServer, withServer } from './support/field.js';
import { FATES, meanwhile } from './support/link.js';
import { several } from './support/several.js';

const newField = withServer();
const pushedIds = ({ link }) =>
	link.callsOf('push').flatMap(({ args }) => args[0].changes.map(({ record }) => record.id));

describe('pushing', () => {
	test('a sync with nothing new is one request', async () => {
		const { phone } = await newField();
		phone.link.calls.length = 0;
		await phone.sync();
		assert.deepEqual(
			phone.link.calls.map(({ method }) => method),
			['pull'],
		);
	});

	test('one rejected record of 20 holds up neither the others nor the pull, and can be fixed', async () => {
		const { phone, rampur, supervisor, onServer } = await newField();
		const households = several(20, (index) =>
			aHousehold(rampur, { landAcres: index === 2 ? 900 : 1 }),
		);
		await phone.add('household', ...households);
		const meeting = await supervisor.save('meeting', aMeeting(rampur));
		await phone.sync();

		assert.equal((await onServer('household')).length, 19);
		assert.deepEqual(await phone.listIds('meeting'), [meeting.id]);
		const { syncState, rejection } = await phone.read('household', households[2]);
		assert.deepEqual(
			[syncState, rejection.code, rejection.field],
			['rejected', 'land_range', 'landAcres'],
		);

		await phone.edit('household', households[2], { landAcres: 9 });
		await phone.sync();
		assert.equal((await onServer('household')).length, 20);
		assert.deepEqual(phone.waiting(), []);
	});

	test('the members of a rejected household follow by themselves once it is fixed', async () => {
		const { phone, rampur, worker } = await newField();
		const household = await phone.add('household', aHousehold(rampur, { headName: 'S' }));
		await phone.add('member', aMember(household, { name: 'Sita' }));
		await phone.sync();
		assert.deepEqual(phone.waiting(), ['name_length', 'missing_reference']);

		await phone.edit('household', household, { headName: 'Sita' });
		await phone.sync();
		assert.deepEqual(phone.waiting(), []);
		await assertMatchesServer(phone, worker);
	});

	test('a withdrawn edit becomes a draft that can still be saved', async () => {
		const { phone, rampur, onServer } = await newField();
		const household = await phone.add('household', aHousehold(rampur));
		await phone.sync();
		await phone.edit('household', household, { landAcres: 900, hamlet: 'Upar Toli' });
		await phone.sync();
		await phone.store.withdraw(household.id);
		assert.equal((await phone.read('household', household)).landAcres, 2);
		assert.deepEqual(phone.waiting(), []);

		const { entity, values, opened } = await phone.store.getDraft(household.id);
		await phone.store.save([{ entity, record: { ...values, landAcres: 9 }, opened }]);
		await phone.sync();
		assert.equal((await onServer('household'))[0].hamlet, 'Upar Toli');
	});

	test('a change resent after a lost reply, even twice at once, is applied once', async () => {
		const { phone, rampur, actionsOn } = await newField();
		const household = await phone.add('household', aHousehold(rampur));
		phone.link.plan('push', FATES.replyLost, FATES.sentTwice);
		assert.equal(await phone.trySync(), 'timeout');
		assert.deepEqual(phone.waiting(), ['pending']);
		await phone.relaunch();
		await phone.sync();
		assert.deepEqual(await actionsOn(household), ['create']);
		assert.equal((await phone.read('household', household)).syncState, 'synced');
	});

	const MOMENTS = {
		'while the first value is uploading': (phone, edit) => phone.link.plan('push', meanwhile(edit)),
		'after the reply to the first value was lost': async (phone, edit) => {
			phone.link.plan('push', FATES.replyLost);
			await phone.trySync();
			await edit();
		},
		'in a form that was open while the first value synced': (phone, edit) =>
			phone.sync().then(edit),
	};
	for (const [moment, arrange] of Object.entries(MOMENTS)) {
		test(`a correction saved ${moment} wins with no conflict`, async () => {
			const { phone, rampur, onServer } = await newField();
			const save = await phone.openForm(
				'household',
				await phone.add('household', aHousehold(rampur)),
			);
			await arrange(phone, () => save({ landAcres: 3 }));
			await phone.sync();
			assert.deepEqual(phone.waiting(), []);
			assert.equal((await onServer('household'))[0].landAcres, 3);
		});
	}

	test('a form opened before the GPS fix does not erase the point', async () => {
		const { phone, rampur, onServer } = await newField();
		const record = aHousehold(rampur);
		await phone.store.save([{ entity: 'household', record, opened: null }], {
			locate: [record.id],
		});
		const save = await phone.openForm('household', record);
		await phone.store.settleLocation(record.id, { lat: 23.04, lng: 84.54, accuracy: 8 });
		await phone.sync();
		await save({ landAcres: 3, lat: null, lng: null });
		await phone.sync();
		const [{ landAcres, lat }] = await onServer('household');
		assert.deepEqual([landAcres, lat], [3, 23.04]);
	});

	test('a household that waits for GPS holds back its members and nothing else', async () => {
		const { phone, rampur } = await newField();
		const record = aHousehold(rampur);
		await phone.store.save([{ entity: 'household', record, opened: null }], {
			locate: [record.id],
		});
		await phone.add('member', aMember(record));
		const meeting = await phone.add('meeting', aMeeting(rampur));
		await phone.sync();
		assert.deepEqual(pushedIds(phone), [meeting.id]);

		await phone.store.settleLocation(record.id, null);
		await phone.sync();
		assert.deepEqual(phone.waiting(), []);
	});

	test('a group is sent after a member who was added to it later', async () => {
		const { phone, rampur } = await newField();
		const { household, collective, changes } = aGroup(rampur);
		await phone.store.save(changes);
		const newcomer = await phone.add('member', aMember(household));
		await phone.edit('collective', collective, {
			memberIds: [...collective.memberIds, newcomer.id],
		});
		await phone.sync();
		assert.deepEqual(pushedIds(phone).slice(6), [newcomer.id, collective.id]);
		assert.deepEqual(phone.waiting(), []);
	});

	test('a record deleted before it was sent still reaches the server, retired', async () => {
		const { phone, rampur, onServer } = await newField();
		await phone.retire('household', await phone.add('household', aHousehold(rampur)));
		await phone.sync();
		assert.equal((await onServer('household'))[0].status, 'retired');
		assert.deepEqual(await phone.listIds('household'), []);
	});

	test('a retired month can be entered again', async () => {
		const { phone, rampur, actionsOn } = await newField();
		const household = await phone.add('household', aHousehold(rampur));
		const entry = await phone.add('entry', anEntry('program_household', household, '2025-05'));
		await phone.sync();
		await phone.retire('entry', entry);
		await phone.sync();
		await phone.add('entry', entry);
		await phone.sync();
		assert.deepEqual(await actionsOn(entry), ['create', 'retire', 'create']);
	});

	test('a returned record arrives with its comment, and saving it unchanged resubmits it', async () => {
		const { phone, rampur, supervisor, onServer } = await newField();
		const meeting = await phone.add('meeting', aMeeting(rampur));
		await phone.sync();
		await supervisor.review('return', await phone.read('meeting', meeting), 'Count again');
		await phone.sync();
		assert.equal((await phone.store.returned())[0].record.reviewComment, 'Count again');

		await phone.edit('meeting', meeting, {});
		assert.deepEqual(await phone.store.returned(), []);
		await phone.sync();
		assert.equal((await onServer('meeting'))[0].reviewState, 'submitted');
	});

	test('whatever showed as saved survives a kill at any write, and syncs once', async () => {
		const { phone, rampur, worker, supervisor, actionsOn } = await newField();
		phone.link.pageSize = 2;
		for (let writes = 0, wasKilled = true; wasKilled; writes += 1) {
			await supervisor.push(several(2, () => aChange('meeting', aMeeting(rampur))));
			phone.storage.writesLeft = writes;
			const saves = await Promise.allSettled(
				several(2, () => phone.add('household', aHousehold(rampur))),
			);
			wasKilled = (await phone.trySync()) !== null;

			await phone.relaunch();
			await phone.sync();
			const saved = saves.flatMap(({ value }) => value ?? []);
			assert.equal(saved.length, Math.min(writes, 2));
			for (const household of saved) assert.deepEqual(await actionsOn(household), ['create']);
			await assertMatchesServer(phone, worker);
		}
	});

	test('full storage refuses a save and leaves the queue and the cursor as they were', async () => {
		const { phone, rampur, worker, supervisor } = await newField();
		const first = await phone.add('household', aHousehold(rampur));
		await supervisor.save('meeting', aMeeting(rampur));
		phone.storage.writesLeft = 0;
		await assert.rejects(phone.add('household', aHousehold(rampur)), { code: 'storage_full' });
		assert.equal(await phone.trySync(), 'storage_full');
		assert.deepEqual(await phone.listIds('household'), [first.id]);

		phone.storage.writesLeft = Infinity;
		await phone.sync();
		assert.deepEqual(pushedIds(phone), [first.id]);
		await assertMatchesServer(phone, worker);
	});
});

describe('photos', () => {
	async function newStory(photoCount) {
		const field = await newField();
		const { phone, rampur, server } = field;
		const household = await phone.add('household', aHousehold(rampur));
		const photoPaths = several(photoCount, () => phone.photos.take());
		const story = await phone.add('story', aStory(household, { photoPaths }));
		async function storedPhotos() {
			const sql = 'SELECT name FROM story_photos WHERE story_id = $1';
			return new Set((await server.pool.query(sql, [story.id])).rows.map(({ name }) => name));
		}
		return { ...field, story, storedPhotos };
	}

	test('a story stays pending while a photo is cut off, and a retry leaves exactly its three', async () => {
		const { phone, story, rampur, supervisor, storedPhotos } = await newStory(3);
		await phone.add('meeting', aMeeting(rampur));
		await supervisor.save('meeting', aMeeting(rampur));
		phone.link.plan('uploadPhoto', FATES.delivered, FATES.replyLost);
		assert.equal(await phone.trySync(), 'timeout');
		assert.deepEqual(
			phone.store
				.unsent()
				.map(({ entity, syncState, photosLeft }) => [entity, syncState, photosLeft]),
			[['story', 'pending', 2]],
		);
		assert.equal((await phone.listIds('meeting')).length, 2);

		await phone.relaunch();
		await phone.sync();
		assert.deepEqual(await storedPhotos(), new Set(story.photoPaths));
		assert.equal(phone.link.callsOf('uploadPhoto').length, 4);
		assert.deepEqual(phone.waiting(), []);
	});

	test('a replaced photo never leaves the phone, even if the story that named it did', async () => {
		const { phone, story, storedPhotos } = await newStory(1);
		phone.link.plan('push', FATES.replyLost);
		await phone.trySync();
		const replacement = phone.photos.take();
		await phone.edit('story', story, { photoPaths: [replacement] });
		await phone.sync();
		assert.deepEqual(
			phone.link.callsOf('uploadPhoto').map(({ args }) => args[1]),
			[replacement],
		);
		assert.deepEqual(await storedPhotos(), new Set([replacement]));
	});

	test('a photo removed while an earlier one uploads is not sent', async () => {
		const { phone, story, storedPhotos } = await newStory(2);
		const photoPaths = story.photoPaths.slice(0, 1);
		phone.link.plan(
			'uploadPhoto',
			meanwhile(() => phone.edit('story', story, { photoPaths })),
		);
		await phone.sync();
		assert.deepEqual(await storedPhotos(), new Set(photoPaths));
		assert.deepEqual(phone.waiting(), []);
	});

	test('a photo that the server refuses gives a reason, and replacing it mends the story', async () => {
		const { phone, story } = await newStory(0);
		await phone.edit('story', story, {
			photoPaths: [phone.photos.take(Buffer.from('no picture'))],
		});
		await phone.sync();
		assert.deepEqual(phone.waiting(), ['photo_type']);
		await phone.edit('story', story, { photoPaths: [phone.photos.take()] });
		await phone.sync();
		assert.deepEqual(phone.waiting(), []);
	});

	test('a story withdrawn over one bad photo sends the others when its draft is saved', async () => {
		const { phone, story, storedPhotos } = await newStory(2);
		const bad = phone.photos.take(Buffer.from('no picture'));
		await phone.edit('story', story, { photoPaths: [bad, ...story.photoPaths] });
		await phone.sync();
		await phone.store.withdraw(story.id);
		const { entity, opened } = await phone.store.getDraft(story.id);
		await phone.store.save([{ entity, record: story, opened }]);
		await phone.sync();
		assert.deepEqual(await storedPhotos(), new Set(story.photoPaths));
	});

	test("taking the server's copy of a story still sends the photos that it names", async () => {
		const { phone, story, supervisor, onServer, storedPhotos } = await newStory(1);
		phone.link.plan('uploadPhoto', FATES.requestLost);
		await phone.trySync();
		await supervisor.save('story', { ...(await onServer('story'))[0], title: 'Their title' });
		await phone.edit('story', story, { title: 'My title' });
		await phone.sync();
		await phone.store.takeServer(story.id);
		await phone.sync();
		assert.deepEqual(await storedPhotos(), new Set(story.photoPaths));
		assert.equal((await phone.read('story', story)).title, 'Their title');
	});
});
