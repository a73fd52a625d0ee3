/** Which rows of a source count within a scope, `{ villageIds, months }`. */
import { shiftMonth } from '../../lib/dates.js';
import { monthSql } from './fields.js';

const startOf = (month, bind) => bind(`${month}-01`, 'date');
const upTo = (date, month, bind) => `${date} < ${startOf(shiftMonth(month, 1), bind)}`;

function inPeriod({ toolCode }, first, last, bind) {
	return toolCode
		? `r.month BETWEEN ${bind(first, 'text')} AND ${bind(last, 'text')}`
		: `r.date >= ${startOf(first, bind)} AND ${upTo('r.date', last, bind)}`;
}

function ownConditions(source, window, { villageIds, months }, bind) {
	const last = months.at(-1);
	return [
		`r.village_id = ANY (${bind(villageIds, 'uuid[]')})`,
		"r.status = 'active'",
		!source.since && "r.review_state = 'approved'",
		source.toolCode && `r.tool_code = ${bind(source.toolCode, 'text')}`,
		!source.since && inPeriod(source, window === 'lastMonth' ? last : months[0], last, bind),
	]
		.filter(Boolean)
		.join(' AND ');
}

// Written as a look-up for each subject, because a join turns quadratic when PostgreSQL's
// statistics do not yet know the month.
const newestAmong = (conditions) => `(
	SELECT entry.*
	FROM (SELECT subject_id, max(month) AS month FROM entries r WHERE ${conditions} GROUP BY 1) newest,
		LATERAL (
			SELECT * FROM entries WHERE subject_id = newest.subject_id AND month = newest.month LIMIT 1
		) entry
)`;

/** A table's rows, where every activity has a `month` and a member list is spread out. */
function tableSql({ table, since, toolCode, each }, conditions) {
	const columns = [
		'*',
		!since && !toolCode && `${monthSql('date')} AS month`,
		each && `unnest(${each}) AS member_id`,
	];
	return `(SELECT ${columns.filter(Boolean).join(', ')} FROM ${table} r WHERE ${conditions})`;
}

/** The FROM and WHERE clauses that give the rows of a source, narrowed by a window if any. */
export function rowsSql(source, window, scope, bind) {
	const own = ownConditions(source, window, scope, bind);
	const rows = window === 'latest' ? newestAmong(own) : tableSql(source, own);
	const existed = source.since ? upTo(source.since, scope.months.at(-1), bind) : 'true';
	const conditions = [existed, ...source.conditions];
	return `FROM ${rows} r ${source.joins.join(' ')} WHERE ${conditions.join(' AND ')}`;
}
