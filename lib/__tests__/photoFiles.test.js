import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aHousehold, aStory } from '../../dev/records.js';
import { openOfflinePhone, RAMPUR } from '../../offline/__tests__/support/offlinePhone.js';
import { recoverPhoto, tidyPhotos } from '../photoFiles.js';

async function phoneWithStory(photoPaths) {
	const phone = await openOfflinePhone();
	const story = aStory(aHousehold(RAMPUR), { photoPaths });
	const removed = [];
	phone.photos.remove = async (name) => removed.push(name);
	await phone.sync();
	return {
		phone,
		story,
		draft: (fields, opened = null) =>
			phone.store.putDraft({
				id: story.id,
				entity: 'story',
				values: { ...story, ...fields },
				opened,
			}),
		removedSoFar: () => tidyPhotos(phone).then(() => removed),
	};
}

test('the photos of a draft go when it is removed, and not before', async () => {
	const { phone, story, draft, removedSoFar } = await phoneWithStory(['a.jpg', 'b.jpg']);
	await draft();
	assert.deepEqual(await removedSoFar(), []);
	await phone.store.removeDraft(story.id);
	assert.deepEqual(await removedSoFar(), ['a.jpg', 'b.jpg']);
});

test('a replaced photo goes once its story is sent, even after a restart', async () => {
	const { phone, story, removedSoFar } = await phoneWithStory(['a.jpg', 'b.jpg']);
	await phone.add('story', story);
	await removedSoFar();
	await phone.edit('story', story, { photoPaths: ['b.jpg', 'c.jpg'] });
	assert.deepEqual(await removedSoFar(), []);

	await phone.relaunch();
	await phone.sync();
	assert.deepEqual(await removedSoFar(), ['a.jpg']);
});

test('an abandoned edit loses its own photo, and the saved story keeps its', async () => {
	const { phone, story, draft, removedSoFar } = await phoneWithStory(['a.jpg']);
	await phone.receive({ story: [story] });
	await draft({ photoPaths: ['b.jpg'] }, story);
	await removedSoFar();
	await phone.store.removeDraft(story.id);
	assert.deepEqual(await removedSoFar(), ['b.jpg']);
});

test('a picture taken while the app was closed joins the draft that asked last, once', async () => {
	const { phone, story, draft } = await phoneWithStory(['a.jpg']);
	phone.photos.recover = async () => 'b.jpg';
	const values = { id: 'other', photoPaths: [], pickingSince: 1 };
	await phone.store.putDraft({ id: 'other', entity: 'story', values, opened: null });
	await draft({ pickingSince: 2 });
	assert.deepEqual(await recoverPhoto(phone), { storyId: story.id, photoName: 'b.jpg' });
	assert.equal(await recoverPhoto(phone), null);
	assert.deepEqual((await phone.store.getDraft(story.id)).values.photoPaths, ['a.jpg', 'b.jpg']);
});
