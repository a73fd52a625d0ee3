import { z } from 'zod';

import { LIMITS } from '../../constants/limits.js';
import { idSchema } from '../../schemas/fields.js';
import { parseInput } from '../errors.js';
import { readCursor, scopeName } from './cursor.js';
import { allowEmpty } from './filters.js';

const querySchema = z.object({
	limit: z.preprocess(
		(text) => (text ? Number(text) : LIMITS.pullPage),
		z.int('page_limit').min(1).max(LIMITS.pullPage),
	),
	villages: allowEmpty(
		z
			.string()
			.transform((text) => (text === 'none' ? [] : text.split(',').filter(Boolean)))
			.pipe(z.array(idSchema)),
	),
});

/** A pull's `cursor`, `limit`, and those of the asked villages that are the caller's. */
export function readPullQuery(query, allowedVillageIds) {
	const { limit, villages } = parseInput(querySchema, query);
	const villageIds = allowedVillageIds.filter((id) => villages?.includes(id) ?? true);
	return { cursor: readCursor(query.since), limit, villageIds, scope: scopeName(villageIds) };
}
