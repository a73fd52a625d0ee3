/** Announced when the user has done something that a sync should follow. */
export const SYNC_WANTED = 'syncWanted';

/** The record types that are hidden, or move, with a record of each type. */
const DEPENDANTS = { household: ['member', 'entry'], member: ['entry'], collective: ['entry'] };

/** Tells subscribers which lists a change from `before` to `after` may alter. */
export function announceRecord(tx, entity, before, after) {
	tx.announce(entity);
	const moved = before && after && before.villageId !== after.villageId;
	const retired = before?.status === 'retired' || after?.status === 'retired';
	if (moved || retired) tx.announce(...(DEPENDANTS[entity] ?? []));
}
