import { invalid, notFound } from '../errors.js';
import { findPhoto, insertPhoto } from '../queries/photos.js';
import { loadRecord } from './records.js';

const SIGNATURES = {
	'image/jpeg': /^ffd8ff/,
	'image/png': /^89504e470d0a1a0a/,
	'image/webp': /^52494646.{8}57454250/,
};

async function loadStory(pool, caller, id) {
	const { entity, record } = await loadRecord(pool, caller, id);
	if (entity !== 'story') throw notFound();
	return record;
}

/** Stores an upload under a name that its story lists, which also caps the count. */
export async function savePhoto({ pool }, caller, storyId, file) {
	const story = await loadStory(pool, caller, storyId);
	if (!file) throw invalid('required', { field: 'photo' });
	const { originalname: name, buffer: bytes } = file;
	if (!story.photoPaths.includes(name)) throw invalid('photo_not_listed', { field: 'photo' });

	const opening = bytes.toString('hex', 0, 12);
	const contentType = Object.keys(SIGNATURES).find((type) => SIGNATURES[type].test(opening));
	if (!contentType) throw invalid('photo_type', { field: 'photo' });
	await insertPhoto(pool, story.id, { name, contentType, bytes });
	return { name };
}

/** `{ contentType, bytes }` of a photo that a story in the caller's villages lists. */
export async function loadPhoto({ pool }, caller, storyId, name) {
	const story = await loadStory(pool, caller, storyId);
	const photo = story.photoPaths.includes(name) && (await findPhoto(pool, story.id, name));
	if (!photo) throw notFound();
	return photo;
}
