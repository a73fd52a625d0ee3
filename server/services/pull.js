import { inSnapshot } from '../database.js';
import { readHead } from '../queries/counters.js';
import {
	countChanged,
	findSeqPast,
	readChangedRecords,
	readChangedSetup,
} from '../queries/feed.js';
import { listDeparted } from '../queries/moves.js';
import { writeCursor } from './cursor.js';
import { readPullQuery } from './pullQuery.js';

const BEGINNING = { after: 0, setupAfter: 0, remaining: 0 };

function restartOf({ cursor, scope }, head) {
	if (cursor && !head.remembers) return 'restored';
	return cursor && cursor.scope !== scope ? 'scope' : undefined;
}

/**
 * The counter at which a page ends. The span widens until it holds a page, so the work follows
 * the page's size and not the project's.
 */
async function findPageEnd(db, { villageIds, limit }, after, headSeq) {
	for (let width = limit + 1, upTo = after; upTo < headSeq && headSeq - after > limit; width *= 8) {
		upTo = after + width;
		const firstOfNextPage = await findSeqPast(db, { villageIds, after, upTo }, limit);
		if (firstOfNextPage) return firstOfNextPage - 1;
	}
	return headSeq;
}

/** Counted once and then carried in the cursor, unless new writes have outrun that count. */
async function countRemaining(db, { villageIds, limit }, from, pageEnd, headSeq) {
	if (pageEnd === headSeq) return 0;
	if (from.remaining > limit) return from.remaining - limit;
	return countChanged(db, { villageIds, after: pageEnd, upTo: headSeq });
}

async function readPage(db, caller, request) {
	const head = await readHead(db, caller.project.id, request.cursor?.mark);
	const restart = restartOf(request, head);
	const from = restart || !request.cursor ? BEGINNING : request.cursor;
	const upTo = await findPageEnd(db, request, from.after, head.seq);
	const span = { villageIds: request.villageIds, after: from.after, upTo };
	const setup =
		from.setupAfter < head.seq ? await readChangedSetup(db, caller, from.setupAfter) : [];
	return {
		head,
		restart,
		upTo,
		lists: [...setup, ...(await readChangedRecords(db, span))],
		removed: from === BEGINNING ? [] : await listDeparted(db, span),
		remaining: await countRemaining(db, request, from, upTo, head.seq),
	};
}

/** The empty page for a phone that has everything, found with one small query. */
async function readPageIfCurrent(pool, { project }, { cursor, scope }) {
	if (!cursor || cursor.remaining > 0 || cursor.scope !== scope) return null;
	const head = await readHead(pool, project.id, cursor.mark);
	const isCurrent = head.remembers && head.seq === cursor.after;
	return isCurrent ? { head, upTo: head.seq, lists: [], removed: [], remaining: 0 } : null;
}

/** Answers a pull, as JSON text. */
export async function pull({ pool, clock }, caller, query) {
	const request = readPullQuery(query, caller.villageIds);
	const { head, restart, upTo, lists, removed, remaining } =
		(await readPageIfCurrent(pool, caller, request)) ??
		(await inSnapshot(pool, (db) => readPage(db, caller, request)));

	const position = { after: upTo, setupAfter: head.seq, remaining };
	const records = lists.map(({ entity, json }) => `"${entity}":${json}`).join();
	const rest = JSON.stringify({
		removed,
		cursor: writeCursor({ ...position, scope: request.scope, mark: head.mark }),
		more: remaining > 0,
		remaining,
		restart,
		serverTime: new Date(clock.now()).toISOString(),
	});
	return `{"records":{${records}},${rest.slice(1)}`;
}
