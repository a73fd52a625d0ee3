import { readNumber } from './numbers.js';

const FACTOR = 3;

/** For each kind of number, the smallest change that is worth a warning. */
const SMALLEST_JUMP = { money: 2000, count: 8, decimal: 8 };

/** Whether a field holds a number that can jump. */
export const isNumeric = ({ kind }) => kind in SMALLEST_JUMP;

/**
 * `up` or `down` when what is typed is three times the earlier figure or a third of it, as after
 * a digit too many or too few; else null. A rise from nothing, such as a first loan, is no jump.
 */
export function jumpOf(field, earlier, typed) {
	const value = typeof typed === 'string' ? readNumber(typed) : typed;
	if (!isNumeric(field) || !earlier || !Number.isFinite(value)) return null;
	if (Math.abs(value - earlier) < SMALLEST_JUMP[field.kind]) return null;
	if (value >= earlier * FACTOR) return 'up';
	return value * FACTOR <= earlier ? 'down' : null;
}
