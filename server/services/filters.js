import { z } from 'zod';

import { notFound } from '../errors.js';

/** Wraps the schema of an optional request parameter, so that an empty value counts as absent. */
export const allowEmpty = (schema) =>
	z.preprocess((value) => value || undefined, schema.optional());

/** Returns `[villageId]`, or the caller's whole scope without one. Throws a 404 if it is out of scope. */
export function selectVillageIds({ villageIds }, villageId) {
	if (!villageId) return villageIds;
	if (!villageIds.includes(villageId)) throw notFound();
	return [villageId];
}
