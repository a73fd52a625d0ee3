import { recordSchema } from '../schemas/entities.js';
import { firstProblem } from '../schemas/rules.js';

function problemOf(issue, { path, errorField }) {
	const { code, field = 'id' } = firstProblem({ issues: [issue] });
	return { code, field: errorField ?? (path ? `${path}.${field}` : field) };
}

/**
 * Checks every record that one form would save. Gives the clean `changes` for the store and all
 * `problems` as `{ field, code }`. A change's problems are placed under its `path` in the form
 * (`members.0`), or all on its `errorField`.
 */
export function checkChanges(typed, rules) {
	const results = typed.map(({ entity, record }) => recordSchema(entity, rules).safeParse(record));
	return {
		changes: typed.map(({ entity, opened = null }, index) => ({
			entity,
			opened,
			record: results[index].data,
		})),
		problems: results.flatMap(({ error }, index) =>
			(error?.issues ?? []).map((issue) => problemOf(issue, typed[index])),
		),
	};
}
