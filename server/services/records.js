import { idSchema } from '../../schemas/fields.js';
import { notFound } from '../errors.js';
import { listAuditEntries } from '../queries/audit.js';
import { listConflictCopies } from '../queries/conflicts.js';
import { findRecords } from '../queries/records.js';
import { loadNamed, namedIdsOf, namesOf } from './names.js';

/** A Map from each of these ids that is in the caller's villages to its `{ entity, record }`. */
export async function loadRecords(db, { project, villageIds }, ids) {
	const scope = new Set(villageIds);
	return new Map(
		(await findRecords(db, project.id, ids))
			.filter(({ record }) => scope.has(record.villageId))
			.map(({ entity, record }) => [record.id, { entity, record }]),
	);
}

/** `{ entity, record }` for an id in the caller's villages. Anything else is a 404. */
export async function loadRecord(db, caller, id) {
	if (!idSchema.safeParse(id).success) throw notFound();
	const [found] = (await loadRecords(db, caller, [id])).values();
	if (!found) throw notFound();
	return found;
}

/** Every accepted version of a record, the copies that met a conflict, and the names in them. */
export async function loadHistory({ pool }, caller, id) {
	const { entity, record } = await loadRecord(pool, caller, id);
	const entries = await listAuditEntries(pool, id);
	const conflicts = await listConflictCopies(pool, [id]);
	const ids = [{ record }, ...entries, ...conflicts].flatMap((version) =>
		namedIdsOf(entity, version.record),
	);
	const names = namesOf(await loadNamed(pool, caller, ids), ids);
	return { entity, record, entries, conflicts, names };
}
