import { disableSequentialScans, inTransaction } from '../database.js';
import { advanceCounter, lockCounter } from '../queries/counters.js';
import { insertMoves } from '../queries/moves.js';
import { saveVersions } from '../queries/versions.js';
import { createLimiter } from './limiter.js';

const WRITE_QUEUE_OPTIONS = { concurrency: 1, maxQueued: 1000, errorCode: 'project_busy' };
const writeLimiters = new Map();

/**
 * Takes the project's lock within a transaction and returns `{ db, projectId, userId, now, write }`.
 * `write(versions)` is the only way that synced rows change: it numbers, stores and audits them.
 * Read what a decision rests on only after this resolves.
 */
export async function openWriter(db, clock, author) {
	await disableSequentialScans(db);
	let seq = await lockCounter(db, author.projectId);
	async function write(versions) {
		if (versions.length === 0) return;
		const numbered = versions.map((version) => ({ seq: ++seq, ...version }));
		await saveVersions(db, author, numbered);
		const moves = numbered.filter(({ movedFrom }) => movedFrom);
		if (moves.length > 0) await insertMoves(db, moves);
		await advanceCounter(db, author.projectId, seq);
	}
	return { ...author, db, now: clock.now(), write };
}

function getWriteLimiter(projectId) {
	if (!writeLimiters.has(projectId))
		writeLimiters.set(projectId, createLimiter(WRITE_QUEUE_OPTIONS));
	return writeLimiters.get(projectId);
}

/**
 * Runs `work(writer)` as one transaction on the caller's project. A project's writes queue in this
 * process, so that at most one pool connection waits for its lock.
 */
export function changeProject({ pool, clock }, { project, user }, work) {
	const author = { projectId: project.id, userId: user.id };
	const runWrite = getWriteLimiter(project.id);
	return runWrite(() =>
		inTransaction(pool, async (db) => work(await openWriter(db, clock, author))),
	);
}
