import { z } from 'zod';

import * as field from '../../schemas/fields.js';
import { inSnapshot } from '../database.js';
import { invalid, parseInput } from '../errors.js';
import { listRows } from '../queries/rows.js';
import { loadRules } from '../services/rules.js';
import { editedVersion, nextVersion } from '../services/versions.js';
import { changeProject } from '../services/writer.js';
import { KINDS, kindSchema } from './kinds.js';
import { readInWorker } from './readInWorker.js';
import { reportOf } from './report.js';
import { slicesOf } from './slices.js';

const requestSchema = (rules) =>
	z.object({
		kind: kindSchema,
		commit: z.stringbool('invalid_value').default(false),
		registeredOn: field.date().schema(rules).default(rules.today),
	});

const versionOf = (entity, record, writer) =>
	entity === 'village'
		? nextVersion(entity, null, record, writer.now)
		: editedVersion(entity, null, record, writer);

async function writeOutcomes(writer, outcomes) {
	for (const slice of slicesOf(outcomes.filter(({ adds }) => adds))) {
		const records = slice.flatMap(({ adds }) => Object.entries(adds));
		await writer.write(records.map(([entity, record]) => versionOf(entity, record, writer)));
	}
	return outcomes;
}

/**
 * Previews an uploaded list or, with `commit`, imports it in one transaction. A row's outcome is
 * `{ row }` with the records that it `adds`, a reason to `skip` it, or an `error`.
 */
export async function importFile(deps, caller, file, body) {
	if (!file) throw invalid('required', { field: 'file' });
	const projectId = caller.project.id;
	const rules = await loadRules(deps.pool, projectId, deps.clock.now());
	const { kind, commit, registeredOn } = parseInput(requestSchema(rules), body);
	const villages = await listRows(deps.pool, 'village', projectId);
	const upload = await readInWorker(file.buffer, kind, { rules, villages, registeredOn });

	const readable = upload.rows.filter(({ problem }) => !problem);
	const plan = (db) => KINDS[kind].plan(db, projectId, readable);
	const outcomes = commit
		? await changeProject(deps, caller, async (writer) =>
				writeOutcomes(writer, await plan(writer.db)),
			)
		: await inSnapshot(deps.pool, plan);
	return reportOf(upload, outcomes);
}
