import { AGGREGATES, FUNCTIONS, WINDOWS } from './language.js';
import { ACTIVITY_SOURCES, SOURCES } from './sources.js';

export { checkFormula } from './check.js';
export { evaluateFormulas } from './evaluate.js';

/** The words that a household question's code may not be, since a formula reads it as a field. */
export const RESERVED_WORDS = [
	...['true', 'false', 'null', 'this'],
	...Object.getOwnPropertyNames(Object.prototype),
	...[AGGREGATES, FUNCTIONS, WINDOWS, SOURCES, SOURCES.get('program_household').fields([])].flatMap(
		(words) => [...words.keys()],
	),
];

/** Counts every approved activity, so it has a value exactly where there is one. */
export const ANY_ACTIVITY = ACTIVITY_SOURCES.map(({ name }) => `orZero(count(${name}))`).join(
	' + ',
);
