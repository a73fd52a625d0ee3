/**
 * Unsent work: at most one change for each record.
 *
 * @typedef {object} Change
 * @property {string} id The record's id.
 * @property {string} entity
 * @property {number} order Its place in the queue. The clock plays no part.
 * @property {object} record What she last saved.
 * @property {object | null} opened What she started from, to tell which fields she changed.
 * @property {string | null} base The `updatedAt` of the version that she started from.
 * @property {object} [sent] The request as it left the phone. It is repeated until answered.
 * @property {boolean} [editedSinceSent] `record` is waiting behind `sent`.
 * @property {object} [server] The server's newest copy, if the two are in conflict.
 * @property {object} [rejection] Why the server refused it.
 * @property {boolean} [tryAgain] It is due although it is rejected or in conflict.
 * @property {boolean} [accepted] The server has the record, and only its photos are left.
 * @property {string[]} [uploaded] The photos that need not be sent.
 * @property {object} [names] By id, the names of its village and subject if those left the phone.
 * @property {string} [heldIn] The launch of the app in which it waits for a GPS fix.
 */
import { indexById } from '../lib/collections.js';
import { ownName } from '../lib/recordText.js';
import { UNSENT } from './layout.js';
import { announceRecord } from './topics.js';

export function syncStateOf({ server, rejection }) {
	if (server) return 'conflict';
	return rejection ? 'rejected' : 'pending';
}

/** A wait for GPS that an earlier launch began is over, since no fix will come for it. */
export const awaitsLocation = (db, { heldIn }) => heldIn === db.launchId;

/** Every change, oldest first. */
export const queueOf = (db) => [...db.all(UNSENT)].sort((a, b) => a.order - b.order);

/** The place after the newest change. */
export const nextOrder = (db) =>
	db.all(UNSENT).reduce((max, { order }) => Math.max(max, order), 0) + 1;

export const photosLeft = ({ record, uploaded = [] }) =>
	(record.photoPaths ?? []).filter((name) => !uploaded.includes(name));

/**
 * A waiting change with a newer record. It loses a rejection, since this may be the mend. In a
 * conflict it is sent again, so that the server keeps her newest side whichever she chooses.
 */
export function withRecord({ rejection, accepted, ...change }, record) {
	return {
		...change,
		record,
		...(change.sent && { editedSinceSent: true }),
		...(change.server && { tryAgain: true }),
	};
}

function announceChange(tx, { id, entity, record, opened, server }) {
	tx.announce('unsent');
	for (const other of [tx.get(UNSENT, id)?.record, server ?? opened]) {
		announceRecord(tx, entity, other, record);
	}
}

export function putChange(tx, change) {
	announceChange(tx, change);
	tx.put(UNSENT, change);
}

export function removeChange(tx, change) {
	announceChange(tx, change);
	tx.remove(UNSENT, change.id);
}

/** Ends a change because the server's `copy` stands. It stays while that has photos to send. */
export function closeChange(tx, change, copy) {
	const { id, entity, order, uploaded } = change;
	const rest = { id, entity, order, uploaded, record: copy, opened: copy, base: copy.updatedAt };
	if (photosLeft(rest).length > 0) putChange(tx, { ...rest, accepted: true });
	else removeChange(tx, change);
}

/** Lets changes remember villages and subjects that are leaving, so she can still tell them apart. */
export function keepNames(tx, leaving) {
	const byId = indexById(leaving);
	for (const change of tx.all(UNSENT)) {
		const named = byId.get(change.record.villageId) ?? byId.get(change.record.subjectId);
		if (named) putChange(tx, { ...change, names: { ...change.names, [named.id]: ownName(named) } });
	}
}
