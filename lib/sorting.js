import { toLatinDigits } from './text.js';

const NUMBER_WIDTH = 10;

const padNumber = (digits) => toLatinDigits(digits).padStart(NUMBER_WIDTH, '0');
const buildSortKey = (text) => text.toLowerCase().replace(/[0-9०-९]+/g, padNumber);

/** The items in the order of a text of each, 2 before 10. It makes no call to a collator for each pair. */
export const sortByText = (items, textOf) =>
	items
		.map((item) => ({ item, key: buildSortKey(textOf(item)) }))
		.sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
		.map(({ item }) => item);
