import { z } from 'zod';

import { recordSchema } from '../schemas/entities.js';

const compiledBySchema = new WeakMap();

/** Returns `recordSchema(entity, rules)` compiled by zod, for validating records in bulk. */
export function getCompiledSchema(entity, rules) {
	const schema = recordSchema(entity, rules);
	if (!compiledBySchema.has(schema)) compiledBySchema.set(schema, z.compile(schema));
	return compiledBySchema.get(schema);
}
