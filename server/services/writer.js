import { groupBy, indexById } from '../../lib/collections.js';
import { inTransaction } from '../database.js';
import { insertAuditEntries } from '../queries/audit.js';
import { advanceCounter, lockCounter } from '../queries/counters.js';
import { insertMoves } from '../queries/moves.js';
import { upsertRows } from '../queries/rows.js';
import { TABLES } from '../tables.js';

async function storeVersions(db, { projectId, userId }, versions) {
	const byEntity = groupBy(versions, ({ entity }) => entity);
	for (const entity of Object.keys(TABLES).filter((name) => byEntity.has(name))) {
		const rows = byEntity.get(entity).map(({ record, seq }) => ({ seq, projectId, ...record }));
		await upsertRows(db, entity, [...indexById(rows).values()]);
	}
	await insertAuditEntries(
		db,
		{ projectId, userId },
		versions.filter(({ action }) => action),
	);
	const moves = versions.filter(({ movedFrom }) => movedFrom);
	if (moves.length > 0) await insertMoves(db, moves);
}

/**
 * Takes the project's lock within a transaction and returns `{ db, projectId, userId, now, write }`.
 * `write(versions)` is the only way that synced rows change: it numbers, stores and audits them.
 * Read what a decision rests on only after this resolves.
 */
export async function openWriter(db, clock, author) {
	let seq = await lockCounter(db, author.projectId);
	async function write(versions) {
		if (versions.length === 0) return;
		await storeVersions(
			db,
			author,
			versions.map((version) => ({ seq: ++seq, ...version })),
		);
		await advanceCounter(db, author.projectId, seq);
	}
	return { ...author, db, now: clock.now(), write };
}

/** Runs `work(writer)` as one transaction on the caller's project. */
export const changeProject = ({ pool, clock }, { project, user }, work) =>
	inTransaction(pool, async (db) =>
		work(await openWriter(db, clock, { projectId: project.id, userId: user.id })),
	);
