import { z } from 'zod';

import { longText, orRequired } from '../../schemas/fields.js';
import { clash, parseInput } from '../errors.js';
import { hasAllPhotos } from '../queries/photos.js';
import { loadRecord } from './records.js';
import { nextVersion } from './versions.js';
import { changeProject } from './writer.js';

const seenVersion = z.object({ updatedAt: z.iso.datetime(orRequired('date_format')) });
const isActiveIn = (states) => (record) =>
	record.status === 'active' && states.includes(record.reviewState);

/** What a reviewer can do to a record: the input, when it applies, and what it sets. */
export const REVIEW_ACTIONS = {
	approve: {
		input: seenVersion,
		appliesTo: isActiveIn(['submitted']),
		sets: () => ({ reviewState: 'approved' }),
	},
	return: {
		input: seenVersion.extend({ comment: longText().schema() }),
		appliesTo: isActiveIn(['submitted', 'approved']),
		sets: ({ comment }) => ({ reviewState: 'returned', reviewComment: comment }),
	},
	retire: {
		input: seenVersion,
		appliesTo: ({ status }) => status === 'active',
		sets: () => ({ status: 'retired' }),
	},
	restore: {
		input: seenVersion,
		appliesTo: ({ status }) => status === 'retired',
		sets: () => ({ status: 'active' }),
	},
};

/** Applies a reviewer's action to the version that she saw, and returns the new one. */
export function review(deps, caller, id, action, body) {
	const { input, appliesTo, sets } = REVIEW_ACTIONS[action];
	return changeProject(deps, caller, async ({ db, now, write }) => {
		const { entity, record } = await loadRecord(db, caller, id);
		const request = parseInput(input, body);
		if (request.updatedAt !== record.updatedAt) throw clash('stale_version');
		if (!appliesTo(record)) throw clash('wrong_state');
		if (action === 'approve' && entity === 'story' && !(await hasAllPhotos(db, record))) {
			throw clash('photos_missing');
		}
		const version = { ...nextVersion(entity, record, sets(request), now), action };
		await write([version]);
		return version.record;
	});
}
