/** Turns what a form saves into an unsent change. */
import { changedFields } from '../schemas/entities.js';
import { nextOrder, putChange, withRecord } from './changes.js';
import { copyOf } from './copies.js';
import { UNSENT } from './layout.js';
import { mergeRecords, ownFields } from './merge.js';

const versionOf = (record) => record?.updatedAt ?? null;

/**
 * Whether only this phone has changed the record since the form opened. `ownSince` is the version
 * from which this phone's changes alone led to the copy, and is empty if it made the record.
 */
const onlyOwnChangesSince = (opened, copy) =>
	copy?.ownSince !== undefined && copy.ownSince <= (versionOf(opened) ?? '');

/** Where a save starts from when nothing is waiting for its record. */
function firstEdit({ entity, record, opened }, copy) {
	if (!opened) {
		return { record, opened: null, base: copy?.status === 'retired' ? copy.updatedAt : null };
	}
	if (versionOf(opened) !== versionOf(copy) && onlyOwnChangesSince(opened, copy)) {
		const merged = mergeRecords(entity, { opened, mine: record, theirs: copy });
		return { record: merged, opened: copy, base: copy.updatedAt };
	}
	return { record, opened, base: versionOf(opened) };
}

function laterEdit({ entity, record, opened }, copy, change) {
	if (!opened) return withRecord(change, record);
	const merged = mergeRecords(entity, { opened, mine: record, theirs: change.record });
	// A form that is older than a colleague's edit must still meet that edit as a conflict.
	const isStale =
		(versionOf(opened) ?? '') < (change.base ?? '') && !onlyOwnChangesSince(opened, copy);
	return { ...withRecord(change, merged), base: isStale ? versionOf(opened) : change.base };
}

const changesNothing = ({ entity, record, opened }) =>
	opened?.syncState === 'synced' &&
	opened.reviewState !== 'returned' &&
	changedFields(entity, opened, record).length === 0;

/** Queues `{ entity, record, opened }`. With `locate`, it is not sent until `settleLocation`. */
export async function saveRecord(tx, { entity, record, opened }, { locate }) {
	const edit = { entity, record: ownFields(entity, record), opened };
	const waiting = tx.get(UNSENT, record.id);
	// Only an entry can be new and yet have a copy: its month was entered before and retired.
	const copy =
		opened || entity === 'entry' ? await copyOf(tx, entity, opened ?? record) : undefined;
	if (copy && !waiting && !locate && changesNothing(edit)) return;
	const change = waiting
		? laterEdit(edit, copy, waiting)
		: {
				id: record.id,
				entity,
				order: nextOrder(tx),
				uploaded: opened?.syncState === 'synced' ? opened.photoPaths : undefined,
				...firstEdit(edit, copy),
			};
	putChange(tx, locate ? { ...change, heldIn: tx.launchId } : change);
}

/** Ends a record's wait for GPS. Without a point it keeps the one that it had, if any. */
export function settleLocation(tx, id, point) {
	const { heldIn, ...change } = tx.get(UNSENT, id) ?? {};
	if (!heldIn) return;
	const place =
		point &&
		(change.entity === 'household' ? { lat: point.lat, lng: point.lng } : { location: point });
	putChange(tx, { ...change, record: ownFields(change.entity, { ...change.record, ...place }) });
}
