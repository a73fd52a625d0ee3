import { indexById, unique } from '../../lib/collections.js';
import { referencesOf } from '../../schemas/entities.js';
import { findNamed } from '../queries/names.js';

/** The ids in a record that a screen shows as names. `skipped` lists fields to leave out. */
export const namedIdsOf = (entity, record, skipped = []) => [
	record.villageId,
	record.createdBy,
	record.updatedBy,
	...referencesOf(entity, record).flatMap(({ field, id }) => (skipped.includes(field) ? [] : id)),
];

/** A Map from each id that the caller may know of to its `{ name, inUse }`. */
export const loadNamed = async (db, caller, ids) =>
	indexById(await findNamed(db, caller, unique(ids)));

/** `{ [id]: name }` for those of the ids that `loadNamed` found. */
export const namesOf = (named, ids) =>
	Object.fromEntries(ids.filter((id) => named.has(id)).map((id) => [id, named.get(id).name]));
