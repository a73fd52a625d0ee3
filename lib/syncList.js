import { groupBy } from './collections.js';

const PASSING_REASONS = ['out_of_scope', 'missing_reference'];

/** Whether a rejection ends without an edit, because a village comes back or a parent arrives. */
export const goesAgainByItself = ({ code }) => PASSING_REASONS.includes(code);

/** Whether an unsent record is in conflict or rejected. */
export const needsHer = ({ syncState }) => syncState !== 'pending';

/**
 * Unsent records as the sync screen lists them. A member who only waits with her household has
 * no line of her own, and adds to the household's `memberCount`.
 */
export function syncLines(unsent) {
	const ids = new Set(unsent.map(({ record }) => record.id));
	const goesWithHousehold = ({ record, server, rejection }) =>
		ids.has(record.householdId) && !server && (!rejection || goesAgainByItself(rejection));
	const members = groupBy(unsent.filter(goesWithHousehold), ({ record }) => record.householdId);
	return unsent
		.filter((change) => !goesWithHousehold(change))
		.map((change) => ({ ...change, memberCount: members.get(change.record.id)?.length ?? 0 }));
}
