/** A record with all that a reviewer needs to judge it, since her phone may not hold its village. */
import { groupBy } from '../../lib/collections.js';
import { changedFields, parentIdOf } from '../../schemas/entities.js';
import { inSnapshot } from '../database.js';
import { listConflictCopies } from '../queries/conflicts.js';
import { findMissingPhotos } from '../queries/photos.js';
import { findEarlierEntries } from '../queries/queue.js';
import { loadNamed, namedIdsOf, namesOf } from './names.js';
import { loadRecord } from './records.js';

const disagrees = (entity, record, copy) =>
	changedFields(entity, record, copy).some((field) => field !== 'location');

/**
 * Adds to each `{ entity, record }` its `names`, an entry's `previous` one, the `conflicts` that
 * still disagree with it, its `missingPhotos`, and `parentRetired`. Fields in `unnamed` get no names.
 */
export async function describeItems(db, caller, found, unnamed) {
	const ids = found.map(({ record }) => record.id);
	const conflicts = groupBy(await listConflictCopies(db, ids), ({ record }) => record.id);
	const earlier = await findEarlierEntries(db, ids);
	const missing = await findMissingPhotos(db, ids);
	const items = found.map(({ entity, record }) => ({
		entity,
		record,
		previous: earlier.get(record.id) ?? null,
		conflicts: (conflicts.get(record.id) ?? []).filter((copy) =>
			disagrees(entity, record, copy.record),
		),
		missingPhotos: missing.get(record.id) ?? [],
	}));
	return withNames(db, caller, items, unnamed);
}

async function withNames(db, caller, items, unnamed) {
	const idsIn = (item) =>
		[item, ...item.conflicts].flatMap(({ record }) => namedIdsOf(item.entity, record, unnamed));
	const named = await loadNamed(db, caller, items.flatMap(idsIn));
	return items.map((item) => ({
		...item,
		names: namesOf(named, idsIn(item)),
		parentRetired: named.get(parentIdOf(item.entity, item.record))?.inUse === false,
	}));
}

/** One record in the caller's villages, whatever its state, as `describeItems` gives it. */
export const loadItem = ({ pool }, caller, id) =>
	inSnapshot(pool, async (db) => {
		const [item] = await describeItems(db, caller, [await loadRecord(db, caller, id)]);
		return item;
	});
