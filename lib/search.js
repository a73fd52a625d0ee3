/** Search as you type, over items that each have a name and some other texts. */
import { readPhone } from './numbers.js';
import { soundOf } from './sounds.js';
import { foldText } from './text.js';

const HINDI_WORDS = /[\u0900-\u097f]+/g;
const ENGLISH_WORDS = /[a-z]+/g;
const RANKS = { nameStart: 0, name: 1, elsewhere: 2, eachWord: 3, otherScript: 4 };

const unspaced = (text) => text.replace(/ /g, '');

function soundsIn(text, script) {
	const words = text.match(script);
	return words ? ` ${soundOf(words.join(' '))}` : '';
}

/** What an item is found by, its name first. Made ahead, it leaves a keystroke only the comparing. */
export function searchEntryOf(texts) {
	const text = foldText(`${texts.join('|')}|`);
	return {
		key: unspaced(text),
		hindi: soundsIn(text, HINDI_WORDS),
		english: soundsIn(text, ENGLISH_WORDS),
	};
}

function queryOf(typed) {
	const text = readPhone(typed) ?? foldText(typed).replace(/^\+9?1? ?/, '');
	const words = text.split(' ');
	return {
		words,
		phrase: unspaced(text),
		sounds: words.map((word) => ` ${soundOf(word)}`),
		otherScript: text.match(HINDI_WORDS) ? 'english' : 'hindi',
	};
}

const holdsAll = (text, parts) => parts.every((part) => text.includes(part));

function rankOf(entry, { words, phrase, sounds, otherScript }) {
	const { key } = entry;
	const at = key.indexOf(phrase);
	if (at === 0) return RANKS.nameStart;
	if (at > 0) return at < key.indexOf('|') ? RANKS.name : RANKS.elsewhere;
	if (words.length > 1 && holdsAll(key, words)) return RANKS.eachWord;
	return holdsAll(entry[otherScript], sounds) ? RANKS.otherScript : null;
}

/**
 * The items that match the typed text: the best first, and otherwise in their order. Hindi letters
 * find a name in English letters by its sound, and the other way round.
 */
export function search(items, entryOf, typed) {
	const query = queryOf(typed);
	const byRank = Object.values(RANKS).map(() => []);
	for (const item of items) {
		const entry = entryOf(item);
		const rank = entry ? rankOf(entry, query) : null;
		if (rank !== null) byRank[rank].push(item);
	}
	return [].concat(...byRank);
}
