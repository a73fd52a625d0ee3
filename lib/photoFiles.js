/**
 * The photo files on a phone, which is `{ store, storage, photos }`. A ledger holds every name that
 * an unfinished story has had, so that those that it ends without can be deleted.
 */
import { unique } from './collections.js';

const isStory = ({ entity }) => entity === 'story';

/** Every version of a story that a draft or an unsent change holds. */
async function unfinishedVersions(store) {
	// A story can pass between the queue and the drafts, either way, while the drafts are read.
	const holders = [...store.unsent(), ...(await store.drafts()), ...store.unsent()];
	return holders
		.filter(isStory)
		.flatMap(({ record, values, opened }) => [record, values, opened])
		.filter((version) => version?.id);
}

async function deleteDropped({ store, photos }, id, names) {
	const kept = (await store.get('story', id))?.photoPaths ?? [];
	for (const name of names.filter((one) => !kept.includes(one))) await photos.remove(name);
}

/**
 * Deletes the photos that were replaced in a story or abandoned with its draft. It waits until the
 * story has neither draft nor unsent change, because settling a conflict can bring a name back.
 */
export async function tidyPhotos(phone) {
	const { store, storage } = phone;
	const key = `unfinishedPhotos:${store.setup().user.id}`;
	const stored = (await storage.getItem(key)) ?? '{}';
	const before = JSON.parse(stored);
	const ledger = {};
	for (const { id, photoPaths } of await unfinishedVersions(store)) {
		ledger[id] = unique([...(ledger[id] ?? before[id] ?? []), ...(photoPaths ?? [])]);
	}
	for (const [id, names] of Object.entries(before)) {
		if (!ledger[id]) await deleteDropped(phone, id, names);
	}
	if (JSON.stringify(ledger) !== stored) await storage.multiSet([[key, JSON.stringify(ledger)]]);
}

/** Tidies now and after each change to a story or draft, until the returned function is called. */
export function keepPhotosTidy(phone) {
	let tidying = Promise.resolve();
	// What cannot be tidied now stays in the ledger for the next time.
	const tidy = () => (tidying = tidying.then(() => tidyPhotos(phone)).catch(() => {}));
	tidy();
	return phone.store.subscribe((topics) => (topics.has('story') || topics.has('drafts')) && tidy());
}

function endPicking(store, draft, name) {
	const photoPaths = draft.values.photoPaths.concat(name ?? []);
	return store.putDraft({ ...draft, values: { ...draft.values, photoPaths, pickingSince: null } });
}

/**
 * Puts a picture taken while Android had closed the app into the draft that last opened the camera.
 * Returns `{ storyId, photoName }`, or null if no draft was waiting for a photo. `photoName` is null
 * if the picker's result was lost with the process.
 */
export async function recoverPhoto({ store, photos }) {
	const [last, ...older] = (await store.drafts())
		.filter(({ values }) => values.pickingSince)
		.sort((a, b) => b.values.pickingSince - a.values.pickingSince);
	if (!last) return null;
	const photoName = await photos.recover();
	await endPicking(store, last, photoName);
	for (const draft of older) await endPicking(store, draft, null);
	return { storyId: last.id, photoName };
}
