import { z } from 'zod';

import { LIMITS } from '../../constants/limits.js';
import { indexById } from '../../lib/collections.js';
import { idSchema, orRequired } from '../../schemas/fields.js';
import { canReview, returnSchema } from '../../schemas/review.js';
import { clash, describeProblem, parseInput } from '../errors.js';
import { findMissingPhotos } from '../queries/photos.js';
import { loadRecord, loadRecords } from './records.js';
import { nextVersion } from './versions.js';
import { changeProject } from './writer.js';

const seenVersion = z.object({ updatedAt: z.iso.datetime(orRequired('date_format')) });
const seenVersions = z.object({
	records: z
		.array(seenVersion.extend({ id: idSchema }), orRequired('invalid_value'))
		.max(LIMITS.pushChanges, 'too_many_changes'),
});

/** What a reviewer can do to a record: the input, and what it sets. */
export const REVIEW_ACTIONS = {
	approve: { input: seenVersion, sets: () => ({ reviewState: 'approved' }) },
	return: {
		input: seenVersion.extend(returnSchema.shape),
		sets: ({ comment }) => ({ reviewState: 'returned', reviewComment: comment }),
	},
	retire: { input: seenVersion, sets: () => ({ status: 'retired' }) },
	restore: { input: seenVersion, sets: () => ({ status: 'active' }) },
};

/** `{ version }` to write, or `{ refusal }`, the code of why the action cannot be taken. */
function decideAction(action, { entity, record }, request, { missingPhotos, now }) {
	if (request.updatedAt !== record.updatedAt) return { refusal: 'stale_version' };
	if (!canReview(action, record)) return { refusal: 'wrong_state' };
	if (action === 'approve' && missingPhotos.has(record.id)) return { refusal: 'photos_missing' };
	const fields = REVIEW_ACTIONS[action].sets(request);
	return { version: { ...nextVersion(entity, record, fields, now), action } };
}

/** Applies a reviewer's action to the version that she saw, and returns the new one. */
export const review = (deps, caller, id, action, body) =>
	changeProject(deps, caller, async ({ db, now, write }) => {
		const found = await loadRecord(db, caller, id);
		const request = parseInput(REVIEW_ACTIONS[action].input, body);
		const missingPhotos = await findMissingPhotos(db, [id]);
		const { version, refusal } = decideAction(action, found, request, { missingPhotos, now });
		if (refusal) throw clash(refusal);
		await write([version]);
		return version.record;
	});

const resultOf = ({ id, version, refusal }) =>
	version
		? { id, result: 'approved', updatedAt: version.record.updatedAt }
		: { id, result: 'refused', reason: describeProblem({ code: refusal }) };

/** Approves the versions that she saw, in one write. One that cannot be approved is refused alone. */
export function approveMany(deps, caller, body) {
	const requests = indexById(parseInput(seenVersions, body).records);
	const ids = [...requests.keys()];
	return changeProject(deps, caller, async ({ db, now, write }) => {
		const found = await loadRecords(db, caller, ids);
		const facts = { missingPhotos: await findMissingPhotos(db, ids), now };
		const outcomes = ids.map((id) =>
			found.has(id)
				? { id, ...decideAction('approve', found.get(id), requests.get(id), facts) }
				: { id, refusal: 'not_found' },
		);
		await write(outcomes.flatMap(({ version }) => version ?? []));
		return { results: outcomes.map(resultOf) };
	});
}
