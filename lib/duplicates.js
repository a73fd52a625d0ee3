import { distance } from 'fastest-levenshtein';

import { ownName } from './recordText.js';
import { soundOf } from './sounds.js';
import { foldText, searchKey } from './text.js';

/** In a shorter name, one other letter makes another name. */
const SHORTEST_WITH_SLIP = 7;

const digitsOf = (key) => key.replace(/\D/g, '');

/**
 * Whether two names are one name typed twice. Another first letter or number is no slip: Sita and
 * Gita are two women, and Samuh 1 and Samuh 2 are two groups.
 */
export function isSameName(one, other) {
	const [a, b] = [one, other].map(searchKey);
	if (digitsOf(a) !== digitsOf(b)) return false;
	const isSlip = a.length >= SHORTEST_WITH_SLIP && a[0] === b[0] && distance(a, b) === 1;
	return a === b || isSlip || soundOf(foldText(one)) === soundOf(foldText(other));
}

function reasonsAlike(record, other) {
	if (other.id === record.id || other.villageId !== record.villageId) return [];
	return [
		...(record.phone && record.phone === other.phone ? ['phone'] : []),
		...(isSameName(ownName(record), ownName(other)) ? ['name'] : []),
	];
}

const weightOf = ({ reasons }) => reasons.length + reasons.includes('phone');

/**
 * Those of `others` in the record's village that have its phone or nearly its name, likeliest
 * first, as `{ record, reasons }`. Any that the record was already like when `opened` are left out.
 */
export const likelyDuplicates = (record, others, opened) =>
	others
		.map((other) => ({ record: other, reasons: reasonsAlike(record, other) }))
		.filter(({ reasons }) => reasons.length > 0)
		.filter((found) => !opened || reasonsAlike(opened, found.record).length < found.reasons.length)
		.sort((a, b) => weightOf(b) - weightOf(a));
