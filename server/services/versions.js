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
	const start = before ?? { id: fields.id ?? randomUUID(), status: 'active' };
	// In Node 20, adding keys to a spread copy is several times slower than Object.assign.
	const record = Object.assign({}, start, fields, { updatedAt: new Date(instant).toISOString() });
	return { entity, record, isNew: !before, action: actionOf(before, record) };
}

/** `nextVersion` for a collected record that a user wrote. */
export function editedVersion(entity, before, fields, { userId, now }) {
	const version = nextVersion(entity, before, fields, now);
	Object.assign(version.record, { createdBy: before?.createdBy ?? userId, updatedBy: userId });
	return version;
}
