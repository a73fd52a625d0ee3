/** The first step of a sync: sending the queue. */
import { goesAgainByItself } from '../lib/syncList.js';
import { applyAnswer } from './answers.js';
import { freezeBatch, readyChanges } from './batch.js';
import { putChange } from './changes.js';
import { UNSENT } from './layout.js';
import { stateOf, updateState } from './state.js';

/** Beyond this the server is taken to be failing on everything. */
const FAILURES_PER_RUN = 12;

async function applyReply(tx, store, changes, { results, cursor }) {
	const { villages } = store.setup();
	const knowsVillages = Boolean(stateOf(tx).cursor);
	const holdsVillage = (villageId) => !knowsVillages || villages.some(({ id }) => id === villageId);
	for (const [index, request] of changes.entries()) {
		await applyAnswer(tx, request, results[index], holdsVillage);
	}
	if (cursor) updateState(tx, { cursor });
}

/**
 * If the server fails on a batch, smaller ones follow at once until the change that it fails on is
 * alone. That one is set aside for this run, so that it cannot hold up the rest.
 */
function narrowDown({ failures, setAside }, changes, error) {
	if (error.status !== 500 || failures.length >= FAILURES_PER_RUN) throw error;
	failures.push(error);
	if (changes.length === 1) setAside.add(changes[0].record.id);
}

async function sendBatch(run, changes) {
	const { store, api, signal, paces } = run;
	const { db } = store.internals;
	const since = stateOf(db).cursor;
	try {
		const reply = await paces.push.measure(changes.length, () =>
			api.push({ since, changes }, signal),
		);
		await db.write((tx) => applyReply(tx, store, changes, reply));
		return reply.results;
	} catch (error) {
		narrowDown(run, changes, error);
		return [];
	}
}

/** Sends batches until nothing is ready. Gives how many changes the server accepted. */
export async function pushChanges(run) {
	const { store, report, paces, setAside } = run;
	const { db, newId } = store.internals;
	const nextBatch = () =>
		db.write((tx) => freezeBatch(tx, { size: paces.push.size(), setAside, newId }));
	const answers = [];
	for (let changes = await nextBatch(); changes.length > 0; changes = await nextBatch()) {
		report({ phase: 'push', done: answers.length, remaining: readyChanges(db, setAside).length });
		answers.push(...(await sendBatch(run, changes)));
	}
	return answers.filter(({ result }) => result === 'synced').length;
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
