/** What screens read: the server's copies with unsent changes laid over them. */
import { awaitsLocation, syncStateOf } from './changes.js';
import { findCopy, readCopies } from './copies.js';
import { UNSENT } from './layout.js';

const views = new WeakMap();

/** A change as a record: the same object until the change is replaced. */
export function viewOf(db, change) {
	if (!views.has(change)) {
		views.set(change, {
			createdBy: change.opened?.createdBy ?? db.userId,
			updatedBy: db.userId,
			...change.record,
			updatedAt: change.base,
			syncState: syncStateOf(change),
			...(change.rejection && { rejection: change.rejection }),
			...(awaitsLocation(db, change) && { awaitingLocation: true }),
		});
	}
	return views.get(change);
}

export const changesOf = (db, entity) =>
	db.all(UNSENT).filter((change) => change.entity === entity);

/** A member is in her household's village from the moment that it is corrected. */
function followHousehold(db, member) {
	const { villageId } = db.get(UNSENT, member.householdId)?.record ?? member;
	return villageId === member.villageId ? member : { ...member, villageId };
}

/** Where the members and entries of a record still are while its move is unsent. */
const villagesBeingLeft = (db) =>
	db
		.all(UNSENT)
		.flatMap(({ opened, server, record }) =>
			[opened?.villageId, server?.villageId].filter((id) => id && id !== record.villageId),
		);

/** One record, retired or not, or null. The hint is as for `findCopy`. */
export async function readRecord(db, entity, id, hint) {
	const change = db.get(UNSENT, id);
	const record =
		change?.entity === entity ? viewOf(db, change) : await findCopy(db, entity, id, hint);
	if (!record) return null;
	return entity === 'member' ? followHousehold(db, record) : record;
}

async function overlaid(db, entity, scope) {
	const copies = await readCopies(db, entity, scope);
	const unsent = changesOf(db, entity).map((change) => viewOf(db, change));
	if (unsent.length === 0) return copies;
	const changed = new Set(unsent.map(({ id }) => id));
	return copies.filter(({ id }) => !changed.has(id)).concat(unsent);
}

/** At least the records in a scope, retired ones too. The scope is as for `bucketsOf`. */
export async function readRecords(db, entity, scope) {
	const villageIds = scope.villageIds?.concat(villagesBeingLeft(db));
	const records = await overlaid(db, entity, { ...scope, villageIds });
	const mayHaveMoved = entity === 'member' && changesOf(db, 'household').length > 0;
	return mayHaveMoved ? records.map((member) => followHousehold(db, member)) : records;
}
