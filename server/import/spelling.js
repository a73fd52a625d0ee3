import { foldText } from '../../lib/text.js';

const NUKTA = /\u093c/g;
const CHANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';

// A list repeats the same few words on every row.
const recentKeys = new Map();
const MOST_RECENT_KEYS = 5000;

/** The words of a text, without the punctuation and the Hindi marks that typists vary. */
export const wordsOf = (text) =>
	foldText(text)
		.replace(NUKTA, '')
		.replace(CHANDRABINDU, ANUSVARA)
		.split(/[\p{P}\s`]+/u)
		.filter(Boolean);

/** Equal for `S.C.` and `sc`, `D’Souza` and `D'Souza`, `गाँव` and `गांव`. */
export function spellingKey(text) {
	if (!recentKeys.has(text)) {
		if (recentKeys.size === MOST_RECENT_KEYS) recentKeys.clear();
		recentKeys.set(text, wordsOf(text).join(''));
	}
	return recentKeys.get(text);
}

/** The items of a comma-separated list. */
export const listed = (text) => text.split(',').map((item) => item.trim());
