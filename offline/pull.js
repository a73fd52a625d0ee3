/** The last step of a sync: bringing the copies up to date. It never alters what she saved. */
import { ENTITY_NAMES, sameValue } from '../schemas/entities.js';
import { closeChange, putChange } from './changes.js';
import { asCopy, copiesOf, findCopies, swapCopies } from './copies.js';
import { UNSENT } from './layout.js';
import { beginRestart, dropCopies, finishRestart, noteArrivals } from './restart.js';
import { applySetup } from './setup.js';
import { stateOf, updateState } from './state.js';

/** An entry is never among the removed, because it pins its subject to the village. */
const MOVABLE = ENTITY_NAMES.filter((entity) => entity !== 'entry');

function pulledCopy(record, held) {
	const isOwnEcho = held?.ownSince !== undefined && held.updatedAt === record.updatedAt;
	return asCopy(isOwnEcho ? { ...record, ownSince: held.ownSince } : record);
}

/** A conflict shows the newest copy, and a story sends only the photos that it still names. */
function refreshChange(tx, copy) {
	const change = tx.get(UNSENT, copy.id);
	if (change?.server) putChange(tx, { ...change, server: copy });
	else if (change?.accepted && change.base !== copy.updatedAt) closeChange(tx, change, copy);
}

async function applyRecords(tx, entity, records) {
	const held = await copiesOf(tx, entity, records);
	const swaps = records.map((record) => {
		const before = held.get(record.id);
		return { before, after: pulledCopy(record, before) };
	});
	if (stateOf(tx).restart) await noteArrivals(tx, entity, swaps);
	const changed = swaps.filter(({ before, after }) => !sameValue(before, after));
	await swapCopies(tx, entity, changed);
	changed.forEach(({ after }) => refreshChange(tx, after));
}

/** Stores a page together with its cursor, so that a pull resumes exactly where it was cut. */
async function applyPage(tx, page, { session, villageIds, phoneTime }) {
	const { records, removed, cursor, more, restart, serverTime } = page;
	updateState(tx, { more: true, clockCheck: { phoneTime, serverTime: Date.parse(serverTime) } });
	applySetup(tx, session, page);
	const isForOtherVillages = !sameValue(villageIds, stateOf(tx).pickedVillageIds);
	if (isForOtherVillages) return;

	if (restart) await beginRestart(tx, restart);
	for (const entity of removed.length > 0 ? MOVABLE : []) {
		await dropCopies(tx, entity, await findCopies(tx, entity, removed));
	}
	for (const entity of ENTITY_NAMES.filter((name) => records[name]?.length > 0)) {
		await applyRecords(tx, entity, records[entity]);
	}
	if (!more && stateOf(tx).restart) await finishRestart(tx);
	updateState(tx, { cursor, more, ...(!more && { lastSyncedAt: serverTime }) });
}

/** Pulls pages until the phone has everything. */
export async function pullChanges({ store, api, clock, signal, report, paces }) {
	const { db, session } = store.internals;
	let done = 0;
	report({ phase: 'pull', done, remaining: 0 });
	do {
		const { cursor: since, pickedVillageIds: villageIds } = stateOf(db);
		const request = { since, villageIds, limit: paces.pull.size() };
		const page = await paces.pull.measure(request.limit, () => api.pull(request, signal));
		await db.write((tx) => applyPage(tx, page, { session, villageIds, phoneTime: clock.now() }));
		await db.trimStale();
		done += ENTITY_NAMES.reduce((sum, name) => sum + (page.records[name]?.length ?? 0), 0);
		report({ done, remaining: page.remaining });
	} while (stateOf(db).more);
}
