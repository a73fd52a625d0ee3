import { groupBy, unique } from '../../lib/collections.js';
import { referencesOf } from '../../schemas/entities.js';
import { findAcceptedChanges } from '../queries/audit.js';
import { insertConflictCopies } from '../queries/conflicts.js';
import { readHead } from '../queries/counters.js';
import { findDependents, findRecordsPrepared, findReferenced } from '../queries/records.js';
import { readCursor, writeCursor } from './cursor.js';
import { decideChanges } from './decide.js';
import { checkBatchSize, parseChanges } from './parseChanges.js';
import { loadRules } from './rules.js';
import { changeProject } from './writer.js';

/** All that the decisions on a batch rest on, in a fixed number of queries. */
async function loadKnown({ db, projectId }, changes) {
	const valid = changes.filter(({ record }) => record);
	const byId = groupBy(valid, ({ record }) => record.id);
	const references = valid.flatMap(({ entity, record }) => referencesOf(entity, record));

	const changeIds = changes.map(({ changeId }) => changeId);
	const accepted = await findAcceptedChanges(db, projectId, changeIds);
	const referenced = await findReferenced(db, projectId, unique(references.map(({ id }) => id)));
	const stored = await findRecordsPrepared(db, projectId, [...byId.keys()]);
	const movingIds = stored
		.map(({ record }) => record)
		.filter(({ id, villageId }) =>
			byId.get(id).some(({ record }) => record.villageId !== villageId),
		)
		.map(({ id }) => id);
	const dependents = await findDependents(db, projectId, movingIds);

	return { accepted, records: [...referenced, ...stored, ...dependents] };
}

/** A cursor whose mark is gone stays as it is, so that the next pull reports the restore. */
async function renewCursor({ db, projectId }, cursor) {
	const { mark, remembers } = await readHead(db, projectId, cursor.mark);
	return writeCursor(remembers ? { ...cursor, mark } : cursor);
}

/** Answers a push. A bad change is rejected alone. */
export async function push(deps, caller, body) {
	const cursor = readCursor(body?.since);
	checkBatchSize(body?.changes);

	return changeProject(deps, caller, async (writer) => {
		const rules = await loadRules(writer.db, writer.projectId, writer.now);
		const changes = parseChanges(body.changes, rules);
		const author = { userId: writer.userId, now: writer.now, villageIds: caller.villageIds };
		const known = await loadKnown(writer, changes);
		const { results, versions, conflicts } = decideChanges(changes, known, author);
		await writer.write(versions);
		if (conflicts.length > 0) await insertConflictCopies(writer.db, writer, conflicts);
		return cursor ? { results, cursor: await renewCursor(writer, cursor) } : { results };
	});
}
