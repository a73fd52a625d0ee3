/** The server's copies of records, which are kept apart from unsent changes. */
import { groupBy } from '../lib/collections.js';
import { ENTITIES } from '../schemas/entities.js';
import { canChangeMonth, updateIndexes } from './indexes.js';
import { bucketOf, monthOf, placesBucket, shelfOf } from './layout.js';
import { bucketsOf, extendManifest } from './manifest.js';
import { announceRecord } from './topics.js';

/** Every copy in the buckets that `bucketsOf` gives for the scope. */
export async function readCopies(db, entity, scope) {
	const buckets = bucketsOf(db, entity, scope);
	await db.load(buckets);
	return [].concat(...buckets.map((bucket) => db.all(bucket)));
}

async function findIn(db, buckets, ids) {
	await db.load(buckets);
	return ids.flatMap((id) => {
		const home = buckets.find((bucket) => db.get(bucket, id));
		return home ? db.get(home, id) : [];
	});
}

async function findByPlace(db, entity, ids) {
	await db.load([placesBucket(entity)]);
	const places = ids.flatMap((id) => db.get(placesBucket(entity), id) ?? []);
	await db.load(places.map(({ bucket }) => bucket));
	return places.map(({ id, bucket }) => db.get(bucket, id));
}

/** The copies that have these ids. For entries, a scope saves reading every month. */
export function findCopies(db, entity, ids, scope) {
	if (canChangeMonth(entity)) return findByPlace(db, entity, ids);
	return findIn(db, bucketsOf(db, entity, scope), ids);
}

/** The buckets to try before reading all that could hold a record. */
function likelyBuckets(db, entity, scope, villageId) {
	if (ENTITIES[entity].reviewed && !scope.months) return [];
	if (villageId) return bucketsOf(db, entity, { ...scope, villageIds: [villageId] });
	return bucketsOf(db, entity, scope).filter(db.isLoaded);
}

/** One copy, looked for first where the hint `{ villageId?, month?, toolCode? }` says. */
export async function findCopy(db, entity, id, { villageId, month, toolCode } = {}) {
	const scope = { toolCode, months: month && [month] };
	const [copy] = await findIn(db, likelyBuckets(db, entity, scope, villageId), [id]);
	return copy ?? (await findCopies(db, entity, [id], scope))[0];
}

/** The copy of a record of which some version is at hand. */
export const copyOf = (db, entity, record) =>
	findCopy(db, entity, record.id, { ...record, month: monthOf(entity, record) });

/** `copyOf` for many records at once, as a Map by id. */
export async function copiesOf(db, entity, records) {
	const copies = new Map();
	for (const group of groupBy(records, ({ toolCode, month }) => `${toolCode}/${month}`).values()) {
		const [{ toolCode, month }] = group;
		const ids = group.map(({ id }) => id);
		const found = await findCopies(db, entity, ids, { toolCode, months: [month] });
		found.forEach((copy) => copies.set(copy.id, copy));
	}
	return copies;
}

/** A record as it is stored: ready for screens, so that reading a list copies nothing. */
export const asCopy = (record) => ({ ...record, syncState: 'synced' });

/** Adds, replaces and drops copies. Each swap is `{ before?, after? }`. */
export async function swapCopies(tx, entity, swaps) {
	for (const { before, after } of swaps) {
		if (before) tx.remove(bucketOf(entity, before), before.id);
		if (after) tx.put(bucketOf(entity, after), after);
		announceRecord(tx, entity, before, after);
	}
	const kept = swaps.flatMap(({ after }) => after ?? []);
	for (const [shelf, records] of groupBy(kept, (record) => shelfOf(entity, record))) {
		extendManifest(tx, entity, shelf, records);
	}
	await updateIndexes(tx, entity, swaps);
}
