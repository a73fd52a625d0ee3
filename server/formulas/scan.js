import { aggregateSql, createSlots } from './expressions.js';
import { monthSql } from './fields.js';
import { rowsSql } from './rows.js';

/** The key of the figure for the whole scope, beside those of its groups. */
export const WHOLE = null;

const KEYS = {
	month: () => 'r.month',
	village: () => 'r.village_id',
	collective_type: ({ collectiveType }) => `coalesce(${collectiveType}, 'none')`,
};

const select = (key, figures) =>
	`SELECT ${key} AS key, ARRAY[${figures.join(', ')}]::numeric[] AS figures`;

function groupedSql({ key, wantsWhole, columns, figures, rows }) {
	const groups = wantsWhole ? 'ROLLUP (key)' : 'key';
	return `${select(key ? 'key' : 'NULL', figures)}
		FROM (SELECT ${[`${key ?? 'NULL'} AS key`, ...columns].join(', ')} ${rows}) records
		${key ? `GROUP BY ${groups}` : ''} HAVING count(*) > 0`;
}

/** A register counts in every month from its date on, so like records are folded into one first. */
function monthEndsSql({ since, months, columns, figures, rows }) {
	const folded = [...columns, `${monthSql(since)} AS since`, 'count(*) AS weight'];
	const alike = [since, ...columns.map((_, index) => index + 1)];
	return `WITH records AS MATERIALIZED (
			SELECT ${folded.join(', ')} ${rows} GROUP BY ${alike.join(', ')}
		)
		SELECT standing.* FROM unnest(${months}) AS key, LATERAL (
			${select('key', figures)} FROM records WHERE since <= key HAVING count(*) > 0
		) standing`;
}

/**
 * One pass over one source, shared by every aggregate that reads the same rows. `forGroups` and
 * `forWhole` each add a figure and return its reader, which works once `results` holds the
 * figures that `toSql()` selects, by key.
 */
export function createScan(source, window, scope, bind) {
	const fields = createSlots();
	const figures = createSlots();
	const results = new Map();
	const lastMonth = scope.months.at(-1);
	const byMonth = scope.groupBy === 'month';
	const atMonthEnds = byMonth && Boolean(source.since);
	let wantsGroups = false;
	let wantsWhole = false;

	function addFigure(node, isMonthly) {
		const place = figures.placeOf(
			aggregateSql(node, {
				bind,
				columnOf: (field) => `field${fields.placeOf(field.sql(bind))}`,
				month: () => (isMonthly ? 'key' : bind(lastMonth, 'text')),
				weight: atMonthEnds && 'weight',
			}),
		);
		return (key) => results.get(key)?.[place] ?? null;
	}

	function forGroups(node) {
		wantsGroups = true;
		return addFigure(node, byMonth);
	}

	function forWhole(node) {
		wantsWhole = true;
		const read = addFigure(node, atMonthEnds);
		return () => read(atMonthEnds ? lastMonth : WHOLE);
	}

	function toSql() {
		const parts = {
			columns: fields.items().map((sql, index) => `${sql} AS field${index}`),
			figures: figures.items(),
			rows: rowsSql(source, window, scope, bind),
		};
		return atMonthEnds
			? monthEndsSql({ ...parts, since: source.since, months: bind(scope.months, 'text[]') })
			: groupedSql({ ...parts, wantsWhole, key: wantsGroups ? KEYS[scope.groupBy](source) : null });
	}

	return { forGroups, forWhole, toSql, results };
}
