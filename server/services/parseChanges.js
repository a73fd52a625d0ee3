import { z } from 'zod';

import { LIMITS } from '../../constants/limits.js';
import { ENTITY_NAMES } from '../../schemas/entities.js';
import { orRequired } from '../../schemas/fields.js';
import { firstProblem } from '../../schemas/rules.js';
import { getCompiledSchema } from '../compiledSchemas.js';
import { invalid, tooLarge } from '../errors.js';

const envelopeSchema = z.compile(
	z.object({
		changeId: z.string(orRequired('invalid_id')).regex(/^[!-~]{1,100}$/, 'invalid_id'),
		entity: z.enum(ENTITY_NAMES, orRequired('unknown_option')),
		baseUpdatedAt: z.iso.datetime({ offset: true, error: 'date_format' }).nullish(),
	}),
);

function parseChange(change, rules) {
	const id = typeof change?.record?.id === 'string' ? change.record.id : null;
	const envelope = envelopeSchema.safeParse(change);
	if (!envelope.success) return { id, problem: firstProblem(envelope.error) };

	const { changeId, entity, baseUpdatedAt } = envelope.data;
	const { data: record, error } = getCompiledSchema(entity, rules).safeParse(change.record);
	return { id, changeId, entity, baseUpdatedAt, record, problem: error && firstProblem(error) };
}

/** Throws a 400 unless `changes` is an array, and a 413 if it is longer than the limit. */
export function checkBatchSize(changes) {
	if (!Array.isArray(changes)) throw invalid('required', { field: 'changes' });
	if (changes.length > LIMITS.pushChanges) throw tooLarge('too_many_changes');
}

/** Reads a push's changes. Each gets a clean `record` or a `problem` of its own. */
export function parseChanges(changes, rules) {
	checkBatchSize(changes);
	return changes.map((change) => parseChange(change, rules));
}
