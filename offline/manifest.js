/**
 * Which buckets a shelf may have: its villages times its months. Months are kept as
 * `[first, last]` runs, so the manifest is no longer in the third year than in the first month.
 */
import { unique } from '../lib/collections.js';
import { monthsBetween, shiftMonth } from '../lib/dates.js';
import { ENTITIES } from '../schemas/entities.js';
import { MANIFEST, monthOf, shelfBucket, shelvesOf } from './layout.js';

function toRuns(months) {
	const runs = [];
	for (const month of [...months].sort()) {
		const run = runs.at(-1);
		if (run && shiftMonth(run[1], 1) === month) run[1] = month;
		else runs.push([month, month]);
	}
	return runs;
}

const expanded = new WeakMap();

/** The months of a shelf, oldest first. */
export function monthsOn(db, shelf) {
	const runs = db.get(MANIFEST, shelf)?.months;
	if (!runs) return [];
	if (!expanded.has(runs))
		expanded.set(
			runs,
			runs.flatMap((run) => monthsBetween(...run)),
		);
	return expanded.get(runs);
}

export const villagesOn = (db, shelf) => db.get(MANIFEST, shelf)?.villageIds ?? [];

/** Adds the villages and months of records that are being put on a shelf. */
export function extendManifest(tx, entity, shelf, records) {
	const [knownVillages, knownMonths] = [villagesOn(tx, shelf), monthsOn(tx, shelf)];
	const villageIds = unique(knownVillages.concat(records.map(({ villageId }) => villageId)));
	const months = unique(knownMonths.concat(records.flatMap((r) => monthOf(entity, r) ?? [])));
	if (villageIds.length === knownVillages.length && months.length === knownMonths.length) return;
	tx.put(MANIFEST, { id: shelf, villageIds, months: toRuns(months) });
}

const among = (known, wanted) => (wanted ? known.filter((item) => wanted.includes(item)) : known);

/** The names of a record type's buckets, narrowed by whichever of the three is given. */
export function bucketsOf(db, entity, { toolCode, villageIds, months } = {}) {
	return shelvesOf(entity, toolCode).flatMap((shelf) => {
		const shelfMonths = ENTITIES[entity].reviewed ? among(monthsOn(db, shelf), months) : [null];
		return among(villagesOn(db, shelf), villageIds).flatMap((villageId) =>
			shelfMonths.map((month) => shelfBucket(shelf, villageId, month)),
		);
	});
}
