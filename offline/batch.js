/** Which changes go next, and in what order. */
import { indexById } from '../lib/collections.js';
import { referencesOf } from '../schemas/entities.js';
import { awaitsLocation, queueOf, syncStateOf } from './changes.js';
import { UNSENT } from './layout.js';

/** A batch may hold this many characters for each change that it is allowed. */
const LENGTH_PER_CHANGE = 600;

const isDue = (change) =>
	Boolean(change.sent || change.tryAgain) ||
	(syncStateOf(change) === 'pending' && !change.accepted);

/**
 * The changes that can be sent now, oldest first, except that a record follows those that it
 * points to. One that waits for GPS or behind its own earlier request, or whose id is in
 * `setAside`, holds back those that point to it.
 */
export function readyChanges(db, setAside = new Set()) {
	const due = indexById(queueOf(db).filter(isDue));
	const ready = [];
	const goesWhole = new Map();

	function visit(change) {
		if (setAside.has(change.id)) return false;
		if (goesWhole.has(change.id)) return goesWhole.get(change.id);
		goesWhole.set(change.id, true);
		const needs = referencesOf(change.entity, change.record).flatMap(({ id }) => due.get(id) ?? []);
		const isFree = needs.map(visit).every(Boolean) && !awaitsLocation(db, change);
		if (isFree || change.sent) ready.push(change);
		goesWhole.set(change.id, isFree && !change.editedSinceSent);
		return goesWhole.get(change.id);
	}

	due.forEach((change) => visit(change));
	return ready;
}

/**
 * Freezes up to `size` changes and gives their requests. Each is stored before it leaves, so
 * that after a lost reply or a kill the very same request is sent again.
 */
export function freezeBatch(tx, { size, setAside, newId }) {
	const batch = [];
	let room = size * LENGTH_PER_CHANGE;
	for (const change of readyChanges(tx, setAside).slice(0, size)) {
		const { entity, base, record } = change;
		const sent = change.sent ?? { changeId: newId(), entity, baseUpdatedAt: base, record };
		room -= JSON.stringify(sent).length;
		if (room < 0 && batch.length > 0) break;
		if (!change.sent) tx.put(UNSENT, { ...change, sent });
		batch.push(sent);
	}
	return batch;
}
