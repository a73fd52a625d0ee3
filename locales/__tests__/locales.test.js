import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resources } from '../index.js';

const flatten = (texts, prefix = '') =>
	Object.entries(texts).flatMap(([key, value]) =>
		typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
	);

const english = new Map(flatten(resources.en.translation));
const hindi = new Map(flatten(resources.hi.translation));
const blanksOf = (text) => [...new Set(text.match(/\{\{(?!count)\w+/g))].sort();

test('Hindi has exactly the texts that English has', () => {
	assert.deepEqual([...hindi.keys()].sort(), [...english.keys()].sort());
});

test('a text fills the same blanks in both languages', () => {
	for (const [key, text] of hindi) {
		assert.deepEqual(blanksOf(text), blanksOf(english.get(key)), key);
	}
});

test('no Hindi text is left in English', () => {
	const isEnglish = (text) =>
		/[a-z]{4}/.test(text.replace(/\{\{.*?\}\}|\$t\(.*?\)/g, '')) && !/[\u0900-\u097f]/.test(text);
	assert.deepEqual(
		[...hindi].filter(([, text]) => isEnglish(text)),
		[],
	);
});
