import { AGGREGATES, FUNCTIONS, WINDOWS } from './language.js';
import { SOURCES } from './sources.js';

export { checkFormula } from './check.js';
export { evaluateFormulas } from './evaluate.js';

/** The words that a household question's code may not be, since a formula reads it as a field. */
export const RESERVED_WORDS = [
	...['true', 'false', 'null', 'this', 'constructor'],
	...[AGGREGATES, FUNCTIONS, WINDOWS, SOURCES, SOURCES.get('program_household').fields([])].flatMap(
		(words) => [...words.keys()],
	),
];
