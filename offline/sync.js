import { LIMITS } from '../constants/limits.js';
import { readyChanges } from './batch.js';
import { createPace } from './pace.js';
import { storiesWithPhotosDue, uploadPhotos } from './photos.js';
import { pullChanges } from './pull.js';
import { pushChanges, reviveRejections } from './push.js';
import { remember } from './remember.js';
import { createSchedule } from './schedule.js';
import { stateOf } from './state.js';
import { isClockWrong } from './time.js';
import { SYNC_WANTED } from './topics.js';

const IDLE = { running: false, phase: null, done: 0, remaining: 0 };

/**
 * Push, photos, pull; and again while a pull frees changes that the server then accepts. A step
 * throws what ends the run, and adds to `failures` what holds up only one record.
 */
async function syncOnce(parts) {
	const run = { ...parts, failures: [], setAside: new Set() };
	const { store } = run;
	await pushChanges(run);
	do {
		await uploadPhotos(run);
		await pullChanges(run);
		await store.internals.db.write((tx) => reviveRejections(tx, store.rules().today));
	} while ((await pushChanges(run)) > 0);
	await uploadPhotos(run);
	if (run.failures.length > 0) throw run.failures[0];
}

function hasWorkLeft(db) {
	const { cursor, more } = stateOf(db);
	return !cursor || more || readyChanges(db).length + storiesWithPhotosDue(db).length > 0;
}

/**
 * Keeps a store in step with the server. `run()` resolves when the run is over and never
 * rejects: what went wrong is `status().problem`. After `start()` it also runs by itself.
 */
export function createSync({ store, api, clock }) {
	const { db } = store.internals;
	const listeners = new Set();
	const paces = {
		push: createPace({ first: 100, least: 1, most: LIMITS.pushChanges }, clock),
		pull: createPace({ first: 500, least: 10, most: LIMITS.pullPage }, clock),
	};
	let progress = { ...IDLE, problem: null, online: true };
	let unsubscribe;

	function report(news) {
		progress = { ...progress, ...news };
		listeners.forEach((listener) => listener(status()));
	}

	const clockWrong = () => isClockWrong(clock.now(), stateOf(db).clockCheck);
	const lastSyncedAt = () => stateOf(db).lastSyncedAt ?? null;
	const status = remember(
		() => [progress, lastSyncedAt(), clockWrong()],
		() => ({ ...progress, lastSyncedAt: lastSyncedAt(), clockWrong: clockWrong() }),
	);

	const schedule = createSchedule(async (signal) => {
		let problem = null;
		report({ running: true });
		try {
			await syncOnce({ store, api, clock, signal, report, paces });
		} catch (error) {
			if (!error.code) console.error(error);
			if (!signal.aborted) problem = error.code ?? 'sync_failed';
		}
		await db.trim();
		report({ ...IDLE, problem });
		return problem !== null && problem !== 'signed_out' && hasWorkLeft(db);
	});

	return {
		status,
		run: schedule.run,
		start() {
			unsubscribe ??= store.subscribe((topics) => topics.has(SYNC_WANTED) && schedule.nudge());
			schedule.start();
		},
		/** Also cuts off the run in progress, so nothing is sent with the next user's token. */
		stop() {
			unsubscribe?.();
			unsubscribe = undefined;
			schedule.stop();
		},
		setOnline(online) {
			if (online !== progress.online) report({ online });
			schedule.setOnline(online);
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
	};
}
