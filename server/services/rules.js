import { isDeepStrictEqual } from 'node:util';

import { rulesFor } from '../../schemas/rules.js';
import { findRuleInputs } from '../queries/projects.js';

const rulesByProject = new Map();

/**
 * Loads a project's validation rules at the instant `now`. Unchanged rules keep their object
 * identity, which is the key of the `recordSchema` cache.
 */
export async function loadRules(db, projectId, now) {
	const rules = rulesFor({ ...(await findRuleInputs(db, projectId)), now });
	if (!isDeepStrictEqual(rules, rulesByProject.get(projectId)))
		rulesByProject.set(projectId, rules);
	return rulesByProject.get(projectId);
}
