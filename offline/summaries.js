/** What the manifest and the indexes tell of all activities, with unsent changes laid over it. */
import { groupBy, unique } from '../lib/collections.js';
import { previousMonth } from './indexes.js';
import { latestBucket, monthOf, RETURNED, shelfOf, shelvesOf, UNSENT } from './layout.js';
import { hiddenTest, isRetired } from './lists.js';
import { monthsOn, villagesOn } from './manifest.js';
import { changesOf, viewOf } from './overlay.js';

/** The months that hold records of a type, newest first. */
export function monthsOf(db, entity) {
	const stored = shelvesOf(entity).flatMap((shelf) => monthsOn(db, shelf));
	const unsent = changesOf(db, entity).flatMap(({ record }) => monthOf(entity, record) ?? []);
	return unique(stored.concat(unsent)).sort().reverse();
}

async function storedLatestMonths(db, toolCode) {
	const villageIds = villagesOn(db, shelfOf('entry', { toolCode }));
	const buckets = villageIds.map((villageId) => latestBucket(toolCode, villageId));
	await db.load(buckets);
	const latest = new Map();
	for (const bucket of buckets) db.all(bucket).forEach(({ id, month }) => latest.set(id, month));
	return latest;
}

/** A Map from each subject's id to the month of its newest unretired entry in a tool. */
export async function latestMonths(db, toolCode) {
	const latest = await storedLatestMonths(db, toolCode);
	const unsent = changesOf(db, 'entry')
		.map(({ record }) => record)
		.filter((entry) => entry.toolCode === toolCode);
	const stands = (copy) => !isRetired(db.get(UNSENT, copy.id)?.record ?? copy);
	for (const entry of unsent.filter(isRetired)) {
		if (latest.get(entry.subjectId) !== entry.month) continue;
		const month = await previousMonth(db, entry, stands);
		if (month) latest.set(entry.subjectId, month);
		else latest.delete(entry.subjectId);
	}
	for (const { subjectId, month } of unsent.filter(stands)) {
		if (month > (latest.get(subjectId) ?? '')) latest.set(subjectId, month);
	}
	return latest;
}

/** A Map from each shelf among `returnedItems` to its `hiddenTest`, with one read for all villages. */
async function buildHiddenTests(db, returnedItems) {
	const testsByShelf = new Map();
	const itemsByShelf = groupBy(returnedItems, ({ entity, copy }) => shelfOf(entity, copy));
	for (const [shelf, items] of itemsByShelf) {
		const [{ entity, copy }] = items;
		const villageIds = unique(items.map((item) => item.copy.villageId));
		testsByShelf.set(shelf, await hiddenTest(db, entity, { toolCode: copy.toolCode, villageIds }));
	}
	return testsByShelf;
}

/** The `{ entity, record }` pairs that a reviewer has sent back and she has not yet saved again. */
export async function returnedRecords(db) {
	await db.load([RETURNED]);
	const hiddenTests = await buildHiddenTests(db, db.all(RETURNED));
	const found = [];
	for (const { id, entity, copy } of db.all(RETURNED)) {
		const change = db.get(UNSENT, id);
		const record = change ? viewOf(db, change) : copy;
		const isHidden = hiddenTests.get(shelfOf(entity, copy));
		if (record.reviewState === 'returned' && !isHidden(record)) {
			found.push({ entity, record });
		}
	}
	return found;
}
