import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hiddenMatches, householdEntryOf } from '../households.js';
import { search } from '../search.js';

const HOUSEHOLDS = [
	{ headName: 'Birsa Oraon', hamlet: 'Upar Tola', phone: '9000000001', names: ['Sita Oraon'] },
	{ headName: 'Kumari Sita', hamlet: 'टोला १२' },
	{ headName: 'Ram Lal', hamlet: 'Nadi Par', names: ['\u095bरीना', 'कमल'] },
	{ headName: 'Sita Devi', phone: '9111122222' },
	{ headName: 'सीता मुंडा' },
];

const entryOf = ({ names = [], ...household }) =>
	householdEntryOf(
		household,
		names.map((name) => ({ name })),
	);
const find = (typed) => search(HOUSEHOLDS, entryOf, typed).map(({ headName }) => headName);

test('a head is found before a member, and the other script last', () => {
	assert.deepEqual(find('sita'), ['Sita Devi', 'Kumari Sita', 'Birsa Oraon', 'सीता मुंडा']);
	assert.deepEqual(find('सीता देवी'), ['Sita Devi']);
});

test('a name is found whatever its case, spacing, invisible marks or nukta encoding', () => {
	for (const typed of ['RAMLAL', ' ram\u200b  lal ', 'ज\u093c\u200dरीना']) {
		assert.deepEqual(find(typed), ['Ram Lal'], typed);
	}
});

test('a vowel sign makes another name', () => {
	assert.deepEqual([find('कमल'), find('कमला'), find('कोमल')], [['Ram Lal'], [], []]);
});

test('a phone is found whole or in part, in either digits and with its country code', () => {
	for (const typed of ['+91 90000 00001', '09000000001', '+91 900', '०००१']) {
		assert.deepEqual(find(typed), ['Birsa Oraon'], typed);
	}
	assert.deepEqual(find('टोला 12'), ['Kumari Sita']);
});

test('several words narrow the search across fields, and one word never spans two', () => {
	assert.deepEqual(find('upar sita'), ['Birsa Oraon']);
	assert.deepEqual(find('lalnadi'), []);
});

test('a row names what it was found by, unless that is its head', () => {
	const [household] = HOUSEHOLDS;
	const matches = (typed) => hiddenMatches(household, entryOf(household), typed);
	assert.deepEqual(['सीता', '0001', 'oraon'].map(matches), [['Sita Oraon'], ['9000000001'], []]);
});
