/** Small buckets that answer questions about activities without reading their history. */
import { ENTITIES } from '../schemas/entities.js';
import { entryId } from '../schemas/entry.js';
import { bucketOf, latestBucket, placesBucket, RETURNED, shelfOf } from './layout.js';
import { monthsOn } from './manifest.js';

/** Whether an edit can move this type's records to another month. An entry's id fixes its month. */
export const canChangeMonth = (entity) => ENTITIES[entity].reviewed && entity !== 'entry';

/** The newest month before an entry's own in which its subject has an entry that `counts`. */
export async function previousMonth(db, entry, counts) {
	const earlier = monthsOn(db, shelfOf('entry', entry)).filter((month) => month < entry.month);
	for (const month of earlier.reverse()) {
		const bucket = bucketOf('entry', { ...entry, month });
		await db.load([bucket]);
		const copy = db.get(bucket, entryId(entry.toolCode, entry.subjectId, month));
		if (copy && counts(copy)) return month;
	}
	return null;
}

const isActive = (record) => record?.status === 'active';
const isReturned = (record) => isActive(record) && record.reviewState === 'returned';
const latestOf = ({ toolCode, villageId }) => latestBucket(toolCode, villageId);

async function lowerLatest(tx, entry) {
	if (tx.get(latestOf(entry), entry.subjectId)?.month !== entry.month) return;
	const month = await previousMonth(tx, entry, isActive);
	if (month) tx.put(latestOf(entry), { id: entry.subjectId, month });
	else tx.remove(latestOf(entry), entry.subjectId);
}

function raiseLatest(tx, entry) {
	const bucket = latestOf(entry);
	const known = tx.get(bucket, entry.subjectId)?.month ?? '';
	if (entry.month > known) tx.put(bucket, { id: entry.subjectId, month: entry.month });
}

async function updateLatest(tx, swaps) {
	const entries = swaps.flatMap(({ before, after }) => [before, after]).filter(Boolean);
	await tx.load(entries.map(latestOf));
	for (const { before, after } of swaps) {
		const stays = isActive(after) && after.villageId === before?.villageId;
		if (isActive(before) && !stays) await lowerLatest(tx, before);
		if (isActive(after)) raiseLatest(tx, after);
	}
}

function updatePlace(tx, entity, { before, after }) {
	const bucket = after && bucketOf(entity, after);
	if (!after) tx.remove(placesBucket(entity), before.id);
	else if (!before || bucketOf(entity, before) !== bucket) {
		tx.put(placesBucket(entity), { id: after.id, bucket });
	}
}

function updateReturned(tx, entity, { before, after }) {
	if (isReturned(after)) tx.put(RETURNED, { id: after.id, entity, copy: after });
	else if (isReturned(before)) tx.remove(RETURNED, before.id);
}

/** Follows copies that have been swapped, each as `{ before?, after? }`. */
export async function updateIndexes(tx, entity, swaps) {
	for (const swap of swaps) {
		updateReturned(tx, entity, swap);
		if (canChangeMonth(entity)) updatePlace(tx, entity, swap);
	}
	if (entity === 'entry') await updateLatest(tx, swaps);
}
