/**
 * A member's collectives as her form edits them. The form holds only `moves`, from a collective's
 * id to whether she joins or leaves it, so a draft never undoes what has changed there since.
 */
import { LIMITS } from '../constants/limits.js';

const isIn = (collective, memberId) => collective.memberIds.includes(memberId);

/** The ids of the collectives that she is in once the moves are made. */
export const joinedIds = (collectives, memberId, moves) =>
	collectives.filter((one) => moves?.[one.id] ?? isIn(one, memberId)).map(({ id }) => id);

/** The moves that put her in just the collectives with these ids, or null if none is needed. */
export function movesTo(collectives, memberId, ids) {
	const moved = collectives.filter((one) => ids.includes(one.id) !== isIn(one, memberId));
	if (moved.length === 0) return null;
	return Object.fromEntries(moved.map(({ id }) => [id, ids.includes(id)]));
}

/** The collectives that the moves change, as `{ record, opened }`. */
export const movedCollectives = (collectives, memberId, moves) =>
	collectives
		.filter((one) => moves?.[one.id] === !isIn(one, memberId))
		.map((opened) => {
			const others = opened.memberIds.filter((id) => id !== memberId);
			const memberIds = moves[opened.id] ? [...others, memberId] : others;
			return { opened, record: { ...opened, memberIds } };
		});

/** Whether this many members are too few for a collective. */
export const isTooFew = (count) => count < LIMITS.collectiveMinimum;
