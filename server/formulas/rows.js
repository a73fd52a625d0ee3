/** Which rows of a source count within a scope, `{ villageIds, months }`. */
import { shiftMonth } from '../../lib/dates.js';
import { monthSql } from './fields.js';

const startOf = (month, bind) => bind(`${month}-01`, 'date');
const upTo = (date, month, bind) => `${date} < ${startOf(shiftMonth(month, 1), bind)}`;

function inPeriod({ since, toolCode }, first, last, bind) {
	if (since) return upTo(since, last, bind);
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
		inPeriod(source, window === 'lastMonth' ? last : months[0], last, bind),
	]
		.filter(Boolean)
		.join(' AND ');
}

const newestAmong = (conditions) => `(r.subject_id, r.month) IN (
	SELECT r.subject_id, max(r.month) FROM entries r WHERE ${conditions} GROUP BY r.subject_id)`;

/** The source's table, where every activity has a `month` and a member list is spread out. */
function tableSql({ table, since, toolCode, each }) {
	const columns = [
		'*',
		!since && !toolCode && `${monthSql('date')} AS month`,
		each && `unnest(${each}) AS member_id`,
	];
	return `(SELECT ${columns.filter(Boolean).join(', ')} FROM ${table})`;
}

/** The FROM and WHERE clauses that give the rows of a source, narrowed by a window if any. */
export function rowsSql(source, window, scope, bind) {
	const own = ownConditions(source, window, scope, bind);
	const conditions = [own, ...source.conditions];
	if (window === 'latest') conditions.push(newestAmong(own));
	return `FROM ${tableSql(source)} r ${source.joins.join(' ')} WHERE ${conditions.join(' AND ')}`;
}
