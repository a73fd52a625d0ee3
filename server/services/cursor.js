import { createHash } from 'node:crypto';

import { invalid } from '../errors.js';

const CURSOR =
	/^(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.([\w-]{12})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/** A short name for a set of villages. */
export const scopeName = (villageIds) =>
	createHash('sha256').update(villageIds.toSorted().join()).digest('base64url').slice(0, 12);

/**
 * A cursor holds how far the phone has got in records (`after`) and in the project's set-up
 * (`setupAfter`), how many records are `remaining`, its `scope`, and the project's newest `mark`.
 */
export const writeCursor = ({ after, setupAfter, remaining, scope, mark }) =>
	[after, setupAfter, remaining, scope, mark].join('.');

/** The parts of a cursor, or null when there is none. */
export function readCursor(text) {
	if (!text) return null;
	const parts = typeof text === 'string' && CURSOR.exec(text);
	if (!parts) throw invalid('bad_cursor', { field: 'since' });
	const [after, setupAfter, remaining] = parts.slice(1, 4).map(Number);
	return { after, setupAfter, remaining, scope: parts[4], mark: parts[5] };
}
