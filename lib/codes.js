import { foldText } from './text.js';

const STEM_LENGTH = 32;

/**
 * A code made from an English name, such as `goat_rearing`, that is not among those `taken`.
 * `fallback` leads it when the name does not start with a Latin letter.
 */
export function codeFrom(name, taken, fallback) {
	const words = foldText(name).match(/[a-z\d]+/g) ?? [];
	const stem = (/^[a-z]/.test(words.join('')) ? words : [fallback, ...words])
		.join('_')
		.slice(0, STEM_LENGTH)
		.replace(/_$/, '');
	let code = stem;
	for (let count = 2; taken.includes(code); count++) code = `${stem}_${count}`;
	return code;
}
