import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { LIMITS } from '../../constants/limits.js';
import { aChange, aHousehold, aStory } from '../../dev/records.js';
import { assertRefused } from './support/refusals.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

const { worker, supervisor, villages, addPerson } = await server.newProject();
const household = await worker.save('household', aHousehold(villages[0].id));

const JPEG = Buffer.from('ffd8ffe000104a464946ffd9', 'hex');
const PNG = Buffer.from('89504e470d0a1a0a0000000d', 'hex');
const jpegOf = (size) => Buffer.concat([JPEG], size);

const storyWith = (...photoPaths) => worker.save('story', aStory(household, { photoPaths }));
const download = (person, story, name) =>
	person.request('GET', `/stories/${story.id}/photos/${name}`);

function upload(story, name, bytes = JPEG, person = worker) {
	const form = new FormData();
	form.set('photo', new Blob([bytes], { type: 'image/jpeg' }), name);
	return person.request('POST', `/stories/${story.id}/photos`, form);
}

test('a photo is served as the type that its bytes are, and anything else is refused', async () => {
	const story = await storyWith('a.jpg');
	for (const bytes of ['', '<svg xmlns="http://www.w3.org/2000/svg"/>', '%PDF-1.7']) {
		await assertRefused(upload(story, 'a.jpg', bytes), 400, 'photo_type', 'photo');
	}
	await assertRefused(download(worker, story, 'a.jpg'), 404, 'not_found');

	await upload(story, 'a.jpg', PNG);
	const { headers, body } = await download(supervisor, story, 'a.jpg');
	assert.deepEqual([headers.get('content-type'), body], ['image/png', PNG]);
});

test('a photo may be 5 MB and no more', async () => {
	const story = await storyWith('a.jpg');
	await assertRefused(upload(story, 'a.jpg', jpegOf(LIMITS.photoBytes + 1)), 413, 'too_large');
	assert.equal((await upload(story, 'a.jpg', jpegOf(LIMITS.photoBytes))).status, 200);
});

test('a story takes the three photos that it lists, each once, and no fourth', async () => {
	const names = ['a.jpg', 'b.jpg', 'c.jpg'];
	const story = await storyWith(...names);
	for (const name of names) await upload(story, name);
	assert.equal((await upload(story, 'a.jpg', PNG)).status, 200);
	await assertRefused(upload(story, 'd.jpg'), 400, 'photo_not_listed');
	const [answer] = await worker.push([
		aChange('story', { ...story, photoPaths: [...names, 'd.jpg'] }),
	]);
	assert.equal(answer.reason.code, 'too_many_photos');

	const sql = 'SELECT name, bytes FROM story_photos WHERE story_id = $1 ORDER BY name';
	assert.deepEqual(
		(await server.pool.query(sql, [story.id])).rows,
		names.map((name) => ({ name, bytes: JPEG })),
	);
});

test('a photo goes to and from only those who have its village, while its story lists it', async () => {
	const story = await storyWith('a.jpg', 'b.jpg');
	await upload(story, 'a.jpg');
	const neighbour = await addPerson({ role: 'supervisor', villageIds: [villages[1].id] });
	await assertRefused(download(neighbour, story, 'a.jpg'), 404, 'not_found');
	await assertRefused(upload(story, 'b.jpg', JPEG, neighbour), 404, 'not_found');
	await assertRefused(download(worker, await storyWith('a.jpg'), 'a.jpg'), 404, 'not_found');

	await worker.save('story', { ...story, photoPaths: [] });
	await assertRefused(download(worker, story, 'a.jpg'), 404, 'not_found');
});

test('a story cannot be approved until its last photo has arrived', async () => {
	const story = await storyWith('a.jpg', 'b.jpg');
	await upload(story, 'a.jpg');
	const early = supervisor.request('POST', `/records/${story.id}/approve`, story);
	await assertRefused(early, 409, 'photos_missing');
	assert.deepEqual((await supervisor.ok('GET', `/review/${story.id}`)).missingPhotos, ['b.jpg']);

	await upload(story, 'b.jpg');
	assert.equal((await supervisor.review('approve', story)).reviewState, 'approved');
});
