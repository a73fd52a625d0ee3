/** The second step of a sync: the photos of stories that the server has accepted. */
import { closeChange, photosLeft, putChange, queueOf } from './changes.js';
import { UNSENT } from './layout.js';

const awaitsPhotos = (change) => Boolean(change?.accepted) && !change.rejection;

/** The stories whose photos can be sent now. */
export const storiesWithPhotosDue = (db) => queueOf(db).filter(awaitsPhotos);

/** Whether our server has refused this photo, as opposed to failing to receive it. */
const isRefusal = ({ code, status }) =>
	[400, 403, 404, 409, 413].includes(status) && code !== 'bad_reply';

function markUploaded(tx, id, name) {
	const waiting = tx.get(UNSENT, id);
	if (!waiting) return;
	const change = { ...waiting, uploaded: [...(waiting.uploaded ?? []), name] };
	if (change.accepted) closeChange(tx, change, change.record);
	else tx.put(UNSENT, change);
}

function markRefused(tx, id, { code, params }) {
	const change = tx.get(UNSENT, id);
	if (!awaitsPhotos(change)) return;
	const reason =
		code === 'not_found' ? { code: 'out_of_scope' } : { code, params, field: 'photoPaths' };
	putChange(tx, { ...change, rejection: reason });
}

/** Looks at the story afresh before each photo, so that one she has just replaced stays here. */
async function uploadStory({ store, api, signal }, id, onPhoto) {
	const { db } = store.internals;
	while (awaitsPhotos(db.get(UNSENT, id)) && !signal.aborted) {
		const [name] = photosLeft(db.get(UNSENT, id));
		onPhoto();
		await api.uploadPhoto(id, name);
		await db.write((tx) => markUploaded(tx, id, name));
	}
}

/** A failure holds up its own story, or all of them if the link is to blame, but never the pull. */
function putOff({ store, failures, setAside }, story, error) {
	const stories =
		error.code === 'server_error' ? [story] : storiesWithPhotosDue(store.internals.db);
	stories.forEach(({ id }) => setAside.add(id));
	failures.push(error);
}

/** Sends every photo that is due. */
export async function uploadPhotos(run) {
	const { db } = run.store.internals;
	let done = 0;
	const onPhoto = () => {
		const remaining = storiesWithPhotosDue(db).flatMap(photosLeft).length;
		run.report({ phase: 'photos', done: done++, remaining });
	};
	for (const story of storiesWithPhotosDue(db)) {
		try {
			if (!run.setAside.has(story.id)) await uploadStory(run, story.id, onPhoto);
		} catch (error) {
			if (isRefusal(error)) await db.write((tx) => markRefused(tx, story.id, error));
			else putOff(run, story, error);
		}
	}
}
