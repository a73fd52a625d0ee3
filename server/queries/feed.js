/** What changed within a span, `{ villageIds, after, upTo }`, of a project's counter. */
import { ENTITY_NAMES } from '../../schemas/entities.js';
import { acrossTables, TABLES } from '../tables.js';

const IN_SPAN = 'village_id = ANY ($1::uuid[]) AND seq > $2 AND seq <= $3';
const SEQS = acrossTables(ENTITY_NAMES, ({ name }) => `SELECT seq FROM ${name} WHERE ${IN_SPAN}`);
const paramsOf = ({ villageIds, after, upTo }) => [villageIds, after, upTo];

/** The counter of the record that follows the first `count`, if the span holds that many. */
export async function findSeqPast(db, span, count) {
	const sql = `SELECT seq FROM (${SEQS}) changed ORDER BY seq OFFSET $4 LIMIT 1`;
	return (await db.query(sql, [...paramsOf(span), count])).rows[0]?.seq;
}

export const countChanged = async (db, span) =>
	(await db.query(`SELECT count(*) FROM (${SEQS}) changed`, paramsOf(span))).rows[0].count;

const asJsonList = (entity, rowsSql) => `
	SELECT '${entity}' AS entity, array_to_json(array_agg(shown))::text AS json
	FROM (${rowsSql}) shown HAVING count(*) > 0`;

const listsWhere = (entities, condition) =>
	acrossTables(entities, ({ entity, name, selectList }) =>
		asJsonList(entity, `SELECT ${selectList} FROM ${name} WHERE ${condition}`),
	);

const RECORDS = listsWhere(ENTITY_NAMES, IN_SPAN);

/** The span's records as `{ entity, json }`. PostgreSQL writes the JSON, and Node never parses it. */
export const readChangedRecords = async (db, span) =>
	(await db.query(RECORDS, paramsOf(span))).rows;

// Read from the pull's snapshot, because `caller.villageIds` can predate a village that it contains.
const VISIBLE_VILLAGES = `
	SELECT villages.* FROM villages JOIN users ON users.id = $3
	WHERE villages.project_id = $1 AND (role = 'admin' OR villages.id = ANY (village_ids))`;

const SETUP = [
	listsWhere(['project'], 'id = $1 AND seq > $2'),
	listsWhere(['indicator', 'template'], 'project_id = $1 AND seq > $2'),
	asJsonList(
		'village',
		`WITH visible AS (${VISIBLE_VILLAGES})
		SELECT ${TABLES.village.selectList} FROM visible
		WHERE EXISTS (SELECT FROM visible WHERE seq > $2)
			OR EXISTS (SELECT FROM users WHERE id = $3 AND seq > $2)`,
	),
	`SELECT 'user', json_agg(CASE id
		WHEN $3 THEN json_build_object('id', id, 'name', name, 'role', role, 'villageIds', village_ids)
		ELSE json_build_object('id', id, 'name', name) END)::text
	FROM users WHERE project_id = $1 AND seq > $2 HAVING count(*) > 0`,
].join(' UNION ALL ');

/** The project's set-up that changed after a counter, in the same shape. Villages come whole. */
export const readChangedSetup = async (db, { project, user }, after) =>
	(await db.query(SETUP, [project.id, after, user.id])).rows;
