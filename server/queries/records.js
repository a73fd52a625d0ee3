import { ENTITY_NAMES, REGISTER_NAMES } from '../../schemas/entities.js';
import { acrossTables } from '../tables.js';

const wholeRecords = (entities, conditionOf) =>
	acrossTables(
		entities,
		({ entity, name, selectList }) => `
			SELECT '${entity}' AS entity, project_id <> $1 AS foreign,
				(SELECT to_json(shown) FROM (SELECT ${selectList}) shown) AS record
			FROM ${name} WHERE ${conditionOf(entity)}`,
	);

const BY_ID = wholeRecords(ENTITY_NAMES, () => 'id = ANY ($2::uuid[])');

/** `{ entity, record, foreign }` for each id in use; `foreign` marks another project's. */
export const findRecords = async (db, projectId, ids) =>
	(await db.query(BY_ID, [projectId, ids])).rows;

/**
 * `findRecords` as a prepared statement. Call it only with a writer's `db`: sequential scans are
 * disabled there, so the cached plan stays valid as the tables grow.
 */
export async function findRecordsPrepared(db, projectId, ids) {
	const { rows } = await db.query({ name: 'find_records', text: BY_ID, values: [projectId, ids] });
	return rows;
}

const REFERENCED = acrossTables(
	REGISTER_NAMES,
	({ entity, name }) => `
		SELECT '${entity}' AS entity, json_build_object('id', id, 'villageId', village_id) AS record
		FROM ${name} WHERE project_id = $1 AND id = ANY ($2::uuid[])`,
);

/** Like `findRecords`, for registers that are only pointed to: just their id and village. */
export const findReferenced = async (db, projectId, ids) =>
	ids.length === 0 ? [] : (await db.query(REFERENCED, [projectId, ids])).rows;

const THEIR_MEMBERS = 'ARRAY(SELECT id FROM members WHERE household_id = ANY ($2::uuid[]))';
const DEPENDS = {
	member: 'household_id = ANY ($2::uuid[])',
	collective: `member_ids && ${THEIR_MEMBERS}`,
	cohort: `member_ids && ${THEIR_MEMBERS}`,
	entry: `subject_id = ANY ($2::uuid[] || ${THEIR_MEMBERS})`,
};
const DEPENDENTS = wholeRecords(
	Object.keys(DEPENDS),
	(entity) => `project_id = $1 AND ${DEPENDS[entity]}`,
);

/** The members and entries of these records, and those members' entries and groups. */
export const findDependents = async (db, projectId, ids) =>
	ids.length === 0 ? [] : (await db.query(DEPENDENTS, [projectId, ids])).rows;
