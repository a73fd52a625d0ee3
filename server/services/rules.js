import { isDeepStrictEqual } from 'node:util';

import { rulesFor } from '../../schemas/rules.js';
import { listRows } from '../queries/rows.js';

const lastByProject = new Map();

/** A project's rules as of now. Unchanged rules keep their identity, and so their built schemas. */
export async function loadRules({ pool, clock }, project) {
	const [indicators, templates] = await Promise.all(
		['indicator', 'template'].map((entity) => listRows(pool, entity, project.id)),
	);
	const rules = rulesFor({ project, indicators, templates, now: clock.now() });
	if (!isDeepStrictEqual(rules, lastByProject.get(project.id))) {
		lastByProject.set(project.id, rules);
	}
	return lastByProject.get(project.id);
}
