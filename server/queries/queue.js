/** The lists that reviewers page through. Each gives `{ id, seq }` rows in the list's order. */
import { ACTIVITY_TOOLS } from '../../lib/tools.js';
import { TOOLS } from '../../schemas/entry.js';
import { acrossTables, TABLES } from '../tables.js';
import { inUseSql } from './names.js';

const PAST_ALL = Number.MAX_SAFE_INTEGER;

/** The FROM and WHERE clauses of one tool's waiting records in `village`. */
function waitingSql(tool) {
	const { entity, where } = ACTIVITY_TOOLS[tool];
	const { name, columns } = TABLES[entity];
	const marks = columns
		.filter(({ field }) => field in where)
		.map(({ field, column }) => `AND ${column} = '${where[field]}'`);
	return `FROM ${name} WHERE village_id = village AND seq > $2
		AND review_state = 'submitted' AND status = 'active' ${marks.join(' ')}`;
}

function subjectInUseSql(tool) {
	const subject = TOOLS[tool]?.subject;
	if (!subject) return 'true';
	return `(SELECT ${inUseSql(subject)} FROM ${TABLES[subject].name} named WHERE id = subject_id)`;
}

const PAGE_END = `coalesce(page.seqs[$3], ${PAST_ALL})`;

const candidatesSql = (tool) => `(
	SELECT seq, id ${waitingSql(tool)} AND seq < ${PAGE_END} AND ${subjectInUseSql(tool)}
	ORDER BY seq LIMIT $3)`;

/**
 * The oldest submitted records after a counter, without entries whose subject is out of use.
 * Villages are merged into the page one by one, the longest waiting first, until the next has
 * nothing older than the page's end. So the cost does not grow with the number that wait, in
 * these villages or in others.
 */
export async function listWaiting(db, { villageIds, tools, after = 0, limit }) {
	if (tools.length === 0) return [];
	const { rows } = await db.query(
		`WITH RECURSIVE oldest AS MATERIALIZED (
			SELECT village, least(${tools.map((tool) => `(SELECT min(seq) ${waitingSql(tool)})`)}) AS first
			FROM unnest($1::uuid[]) village
		), line AS (
			SELECT array_agg(village ORDER BY first) AS villages, array_agg(first ORDER BY first) AS firsts
			FROM oldest
		), page AS (
			SELECT 1 AS turn, '{}'::bigint[] AS seqs, '{}'::uuid[] AS ids
			UNION ALL
			SELECT turn + 1, merged.* FROM page JOIN line ON firsts[turn] < ${PAGE_END},
				LATERAL (SELECT villages[turn] AS village) next,
				LATERAL (
					SELECT array_agg(seq ORDER BY seq), array_agg(id ORDER BY seq) FROM (
						SELECT * FROM unnest(seqs, ids) AS held(seq, id)
						UNION ALL (${tools.map(candidatesSql).join(' UNION ALL ')})
						ORDER BY seq LIMIT $3
					) kept
				) merged
		)
		SELECT unnest(seqs) AS seq, unnest(ids) AS id
		FROM (SELECT * FROM page ORDER BY turn DESC LIMIT 1) whole`,
		[villageIds, after, limit],
	);
	return rows;
}

/** The most lately retired records before a counter. */
export async function listRetired(db, { villageIds, entities, after = PAST_ALL, limit }) {
	const retired = acrossTables(
		entities,
		({ name }) => `SELECT seq, id FROM ${name}
			WHERE village_id = ANY ($1::uuid[]) AND status = 'retired' AND seq < $2`,
	);
	return (await db.query(`${retired} ORDER BY seq DESC LIMIT $3`, [villageIds, after, limit])).rows;
}

/** A Map from each entry's id to its subject's newest unretired entry of an earlier month. */
export async function findEarlierEntries(db, ids) {
	const { rows } = await db.query(
		`SELECT later.id, to_json(earlier) AS earlier FROM entries later, LATERAL (
			SELECT ${TABLES.entry.selectList} FROM entries
			WHERE subject_id = later.subject_id AND tool_code = later.tool_code
				AND month < later.month AND status = 'active'
			ORDER BY month DESC LIMIT 1
		) earlier WHERE later.id = ANY ($1)`,
		[ids],
	);
	return new Map(rows.map(({ id, earlier }) => [id, earlier]));
}
