import { groupBy } from './collections.js';

const RUNS_PER_GROUP = 20;

/** Ascending row numbers as `{ first, last }` runs. */
function runsOf(rows) {
	const runs = [];
	for (const { row } of rows) {
		if (runs.at(-1)?.last === row - 1) runs.at(-1).last = row;
		else runs.push({ first: row, last: row });
	}
	return runs;
}

function groupsOf(alike) {
	const runs = runsOf(alike);
	const groups = [];
	for (let start = 0; start < runs.length; start += RUNS_PER_GROUP) {
		const shown = runs.slice(start, start + RUNS_PER_GROUP);
		groups.push({
			...alike[0],
			count: shown.reduce((sum, { first, last }) => sum + last - first + 1, 0),
			rows: shown
				.map(({ first, last }) => (first === last ? first : `${first}–${last}`))
				.join(', '),
		});
	}
	return groups;
}

/**
 * Gathers an import's bad or skipped rows by reason, so that one misspelt village in a thousand
 * rows is read once. Each group has a `count` and its `rows` as a short text, such as "2–9, 14".
 * Every reason comes once before any is continued.
 */
export function groupByReason(listed) {
	const reasonOf = ({ sheet, column, value, message }) =>
		[sheet, column, value, message].join('\n');
	const reasons = [...groupBy(listed, reasonOf).values()].map(groupsOf);
	return [...reasons.map(([first]) => first), ...reasons.flatMap((groups) => groups.slice(1))];
}
