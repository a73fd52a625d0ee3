import { z } from 'zod';

import { recordSchema } from '../schemas/entities.js';

const schemasByRules = new WeakMap();

/**
 * Returns `recordSchema(entity, rules)` compiled by zod, for validating records in bulk. Unlike the
 * form, the API accepts a program household entry with no answers, because each answer is optional.
 */
export function getCompiledSchema(entity, rules) {
	if (!schemasByRules.has(rules)) schemasByRules.set(rules, {});
	const schemas = schemasByRules.get(rules);
	schemas[entity] ??= z.compile(recordSchema(entity, { ...rules, allowEmptyValues: true }));
	return schemas[entity];
}
