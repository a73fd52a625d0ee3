import { REGISTER_NAMES } from '../../schemas/entities.js';
import { acrossTables } from '../tables.js';

/** SQL for whether the register `named` is in use: neither it nor its household is retired. */
export const inUseSql = (entity) =>
	entity === 'member'
		? `named.status = 'active'
			AND (SELECT status FROM households WHERE id = named.household_id) = 'active'`
		: "named.status = 'active'";

const REGISTERS = acrossTables(
	REGISTER_NAMES,
	({ entity, name }) => `
		SELECT id, ${entity === 'household' ? 'head_name' : 'name'}::text AS name,
			${inUseSql(entity)} AS "inUse", village_id AS "villageId"
		FROM ${name} named WHERE id = ANY ($1::uuid[])`,
);

/** `{ id, name, inUse }` of those ids that are colleagues, or villages or registers in scope. */
export async function findNamed(db, { project, villageIds }, ids) {
	const { rows } = await db.query(
		`${REGISTERS}
		UNION ALL SELECT id, name, true, id FROM villages WHERE id = ANY ($1)
		UNION ALL SELECT id, name, true, NULL FROM users WHERE id = ANY ($1) AND project_id = $2`,
		[ids, project.id],
	);
	const scope = new Set(villageIds);
	return rows.filter(({ villageId }) => villageId === null || scope.has(villageId));
}
