import { ACTIVITY_TOOLS } from './tools.js';

// Within a day, what is not yet sent was saved last.
const sortKey = ({ date, syncState, updatedAt, id }) =>
	`${date} ${syncState === 'synced' ? updatedAt : 'unsent'} ${id}`;
const newestFirst = (a, b) => (sortKey(a) < sortKey(b) ? 1 : -1);

/**
 * A tool's `records`, newest first. Whole months are read until there are `wanted` records, and
 * `more` says whether older months are left.
 */
export async function readNewest(store, tool, { villageId, wanted }) {
	const { entity, where } = ACTIVITY_TOOLS[tool];
	const months = store.months(entity);
	const records = [];
	while (months.length > 0 && records.length < wanted) {
		const found = await store.list(entity, { villageId, month: months.shift(), where });
		records.push(...found);
	}
	return { records: records.sort(newestFirst), more: months.length > 0 };
}
