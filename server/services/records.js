import { idSchema } from '../../schemas/fields.js';
import { notFound } from '../errors.js';
import { listAuditEntries } from '../queries/audit.js';
import { listConflictCopies } from '../queries/conflicts.js';
import { findRecords } from '../queries/records.js';

/** `{ entity, record }` for an id in the caller's villages. Anything else is a 404. */
export async function loadRecord(db, { project, villageIds }, id) {
	const [found] = idSchema.safeParse(id).success ? await findRecords(db, project.id, [id]) : [];
	if (!found || !villageIds.includes(found.record.villageId)) throw notFound();
	return { entity: found.entity, record: found.record };
}

/** Every accepted version of a record, and the copies that met a conflict. */
export async function loadHistory({ pool }, caller, id) {
	const { entity } = await loadRecord(pool, caller, id);
	return {
		entity,
		entries: await listAuditEntries(pool, id),
		conflicts: await listConflictCopies(pool, id),
	};
}
