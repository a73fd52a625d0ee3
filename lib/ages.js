import { readNumber } from './numbers.js';

const OLDEST = 120;

const yearsBefore = (today, count) => Number(today.slice(0, 4)) - count;

/** The age that someone born in a year reaches in today's year. */
export const ageOf = (birthYear, today) => yearsBefore(today, birthYear);

/** The birth year meant by a typed age. Anything else comes back as it was, for the schema to judge. */
export function birthYearFrom(typed, today) {
	const age = readNumber(String(typed ?? ''));
	return age >= 0 && age <= OLDEST ? yearsBefore(today, Math.floor(age)) : typed;
}
