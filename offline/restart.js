/**
 * A pull that starts again from the beginning, because the phone's villages changed (`scope`) or
 * the server went back to a backup (`restored`). The copies stay in use until it completes.
 */
import { unique } from '../lib/collections.js';
import { changedFields, ENTITY_NAMES } from '../schemas/entities.js';
import { closeChange, keepNames, nextOrder, putChange } from './changes.js';
import { swapCopies } from './copies.js';
import { bucketOf, MANIFEST, SEEN, shelfOf, shelvesOf, UNSENT } from './layout.js';
import { bucketsOf, extendManifest, villagesOn } from './manifest.js';
import { ownFields } from './merge.js';
import { stateOf, updateState } from './state.js';

async function forgetSeen(tx) {
	await tx.load([SEEN]);
	tx.all(SEEN).forEach(({ id }) => tx.remove(SEEN, id));
}

/** Starts a restart. A recovery that it interrupts is carried on. */
export async function beginRestart(tx, reason) {
	await forgetSeen(tx);
	updateState(tx, { restart: stateOf(tx).restart === 'restored' ? 'restored' : reason });
	if (reason !== 'restored') return;
	for (const { uploaded, ...change } of tx.all(UNSENT)) if (uploaded) tx.put(UNSENT, change);
}

/** Queues what a restored server has lost of one copy that she wrote. */
function resend(tx, change, { before: mine, after: theirs }) {
	if (theirs && changedFields(change.entity, mine, theirs).length === 0) {
		if (theirs.photoPaths?.length > 0) closeChange(tx, change, theirs);
		return;
	}
	// Her copy grew out of an older one, so it can replace it. A newer one must be a conflict.
	const start =
		theirs?.updatedAt <= mine.updatedAt
			? { opened: theirs, base: theirs.updatedAt }
			: { opened: { status: 'active' }, base: null };
	putChange(tx, { ...change, ...start, record: ownFields(change.entity, mine) });
}

/** Runs in the write that replaces or drops the copies, so that no kill can come between. */
function rescueOwnWork(tx, entity, swaps) {
	if (stateOf(tx).restart !== 'restored') return;
	let order = nextOrder(tx);
	for (const swap of swaps.filter(({ before }) => before?.updatedBy === tx.userId)) {
		const { id } = swap.before;
		const waiting = tx.get(UNSENT, id);
		if (!waiting || waiting.accepted) resend(tx, { id, entity, order: order++ }, swap);
	}
}

/** Notes the records that a page of a restart has brought, as `{ before?, after }`. */
export async function noteArrivals(tx, entity, swaps) {
	await tx.load([SEEN]);
	const firstSeen = swaps.filter(({ after }) => !tx.get(SEEN, after.id));
	rescueOwnWork(tx, entity, firstSeen);
	firstSeen.forEach(({ after }) => tx.put(SEEN, { id: after.id }));
}

/** Drops copies that the server no longer gives. A change that one of them blocked goes again. */
export async function dropCopies(tx, entity, copies) {
	keepNames(tx, copies);
	await swapCopies(
		tx,
		entity,
		copies.map((before) => ({ before })),
	);
	for (const { id } of copies) {
		const { server, rejection, ...change } = tx.get(UNSENT, id) ?? {};
		if (server || rejection) putChange(tx, change);
	}
}

function rebuildManifest(tx, entity, copies) {
	for (const shelf of shelvesOf(entity)) {
		tx.remove(MANIFEST, shelf);
		extendManifest(
			tx,
			entity,
			shelf,
			copies.filter((copy) => shelfOf(entity, copy) === shelf),
		);
	}
}

/**
 * Finds the `unseenCopies` of `entity`, and `keptSamples`: one remaining copy from each bucket.
 * It reads one village at a time, so that the whole history is never in memory.
 */
async function partitionCopies(tx, entity) {
	const unseenCopies = [];
	const sampleByBucket = new Map();
	const villageIds = unique(shelvesOf(entity).flatMap((shelf) => villagesOn(tx, shelf)));
	for (const villageId of villageIds) {
		for (const copy of await tx.scan(bucketsOf(tx, entity, { villageIds: [villageId] }))) {
			if (tx.get(SEEN, copy.id)) sampleByBucket.set(bucketOf(entity, copy), copy);
			else unseenCopies.push(copy);
		}
	}
	return { unseenCopies, keptSamples: [...sampleByBucket.values()] };
}

/** Ends a restart by dropping every copy that it did not bring. */
export async function finishRestart(tx) {
	await tx.load([SEEN]);
	for (const entity of ENTITY_NAMES) {
		const { unseenCopies, keptSamples } = await partitionCopies(tx, entity);
		rescueOwnWork(
			tx,
			entity,
			unseenCopies.map((before) => ({ before })),
		);
		await dropCopies(tx, entity, unseenCopies);
		rebuildManifest(tx, entity, keptSamples);
	}
	await forgetSeen(tx);
	updateState(tx, { restart: undefined });
}
