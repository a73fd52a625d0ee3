import { randomUUID } from 'node:crypto';

function actionOf(before, after) {
	if (after.status === 'retired' && before?.status !== 'retired') return 'retire';
	if (!before) return 'create';
	return before.status === after.status ? 'update' : 'restore';
}

/**
 * The next version of a row, ready for the write step: `fields` laid over `before`, which is
 * null for a new row. Its updatedAt rises even if the clock does not.
 */
export function nextVersion(entity, before, fields, now) {
	const instant = before ? Math.max(now, Date.parse(before.updatedAt) + 1) : now;
	const record = {
		...(before ?? { id: fields.id ?? randomUUID(), status: 'active' }),
		...fields,
		updatedAt: new Date(instant).toISOString(),
	};
	return { entity, record, action: actionOf(before, record) };
}

/** `nextVersion` for a collected record that a user wrote. */
export const editedVersion = (entity, before, fields, { userId, now }) =>
	nextVersion(
		entity,
		before,
		{ ...fields, createdBy: before?.createdBy ?? userId, updatedBy: userId },
		now,
	);
