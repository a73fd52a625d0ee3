import { TOOLS } from '../schemas/entry.js';
import { readFamily } from './rosters.js';

/**
 * Whether a household or collective must stay in its village, because it or a member has a monthly
 * entry or a member is in a group. The server also counts retired ones, and has the last word.
 */
export async function isVillageLocked(store, record) {
	const family = [record, ...(await readFamily(store, record))].map(({ id }) => id);
	const entered = await Promise.all(Object.keys(TOOLS).map((code) => store.latestMonths(code)));
	const groups = [...(await store.list('collective')), ...(await store.list('cohort'))];
	return family.some(
		(one) =>
			entered.some((subjects) => subjects.has(one)) ||
			groups.some(({ memberIds }) => memberIds.includes(one)),
	);
}
