import { z } from 'zod';

import { ACTIVITY_TOOLS, TOOL_CODES } from '../../lib/tools.js';
import { ACTIVITY_NAMES, ENTITY_NAMES } from '../../schemas/entities.js';
import { idSchema } from '../../schemas/fields.js';
import { inSnapshot } from '../database.js';
import { parseInput } from '../errors.js';
import { listRetired, listWaiting } from '../queries/queue.js';
import { allowEmpty, selectVillageIds } from './filters.js';
import { loadRecords } from './records.js';
import { describeItems } from './reviewItems.js';

export const PAGE_SIZE = 50;

// A row only counts these, and one page of them could hold thousands of names.
const MEMBER_LISTS = ['memberIds', 'presentMemberIds'];

const buildOptionalEnum = (codes) => allowEmpty(z.enum(codes, 'unknown_option'));

const pageQuery = z.object({
	village: allowEmpty(idSchema),
	after: allowEmpty(
		z
			.string('bad_page')
			.regex(/^\d{1,15}$/, 'bad_page')
			.transform(Number),
	),
});
const queueQuery = pageQuery.extend({
	entity: buildOptionalEnum(ACTIVITY_NAMES),
	tool: buildOptionalEnum(TOOL_CODES),
});
const retiredQuery = pageQuery.extend({ entity: buildOptionalEnum(ENTITY_NAMES) });

function loadPage({ pool }, caller, list, { village, ...filter }) {
	const villageIds = selectVillageIds(caller, village);
	return inSnapshot(pool, async (db) => {
		const rows = await list(db, { ...filter, villageIds, limit: PAGE_SIZE + 1 });
		const ids = rows.slice(0, PAGE_SIZE).map(({ id }) => id);
		const byId = await loadRecords(db, caller, ids);
		const found = ids.map((id) => byId.get(id));
		return {
			items: await describeItems(db, caller, found, MEMBER_LISTS),
			next: rows.length > PAGE_SIZE ? String(rows[PAGE_SIZE - 1].seq) : null,
		};
	});
}

/** A page of the records that wait for review, oldest first. `next` is the next page's `after`. */
export function loadQueue(deps, caller, query) {
	const { entity, tool, ...page } = parseInput(queueQuery, query);
	const tools = (tool ? [tool] : TOOL_CODES).filter(
		(code) => !entity || ACTIVITY_TOOLS[code].entity === entity,
	);
	return loadPage(deps, caller, listWaiting, { ...page, tools });
}

/** A page of retired records, the latest first, in the shape of the queue. */
export function loadRetired(deps, caller, query) {
	const { entity, ...page } = parseInput(retiredQuery, query);
	const entities = entity ? [entity] : ENTITY_NAMES;
	return loadPage(deps, caller, listRetired, { ...page, entities });
}
