/** The first step of a sync: sending the queue. */
import { goesAgainByItself } from '../lib/syncList.js';
import { applyAnswer } from './answers.js';
import { freezeBatch, readyChanges } from './batch.js';
import { putChange } from './changes.js';
import { UNSENT } from './layout.js';
import { stateOf, updateState } from './state.js';

async function applyReply(tx, store, changes, { results, cursor }) {
	const { user, villages } = store.setup();
	const knowsVillages = Boolean(stateOf(tx).cursor);
	const holdsVillage = (villageId) => !knowsVillages || villages.some(({ id }) => id === villageId);
	for (const [index, request] of changes.entries()) {
		await applyAnswer(tx, request, results[index], { userId: user.id, holdsVillage });
	}
	if (cursor) updateState(tx, { cursor });
}

/** Sends batches until nothing is ready. Gives how many changes the server accepted. */
export async function pushChanges({ store, api, signal, report, paces }) {
	const { db, launchId } = store.internals;
	let accepted = 0;
	for (let done = 0; ;) {
		const changes = await db.write((tx) => freezeBatch(tx, store.internals, paces.push.size()));
		if (changes.length === 0) return accepted;
		report({ phase: 'push', done, remaining: readyChanges(db, launchId).length });
		const since = stateOf(db).cursor;
		const reply = await paces.push.measure(() => api.push({ since, changes }, signal));
		await db.write((tx) => applyReply(tx, store, changes, reply));
		done += changes.length;
		accepted += reply.results.filter(({ result }) => result === 'synced').length;
	}
}

/**
 * After a pull, lines up the rejections that may have passed. They keep their reason until the
 * server answers. A registration that a fast clock dated in the future is dated today.
 */
export function reviveRejections(tx, today) {
	for (const change of tx.all(UNSENT).filter(({ rejection }) => rejection)) {
		const { rejection, ...pending } = change;
		if (goesAgainByItself(rejection)) {
			if (change.accepted) putChange(tx, pending);
			else tx.put(UNSENT, { ...change, tryAgain: true });
		} else if (rejection.code === 'date_in_future' && rejection.field === 'registeredOn') {
			putChange(tx, { ...pending, record: { ...change.record, registeredOn: today } });
		}
	}
}
