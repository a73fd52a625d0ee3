import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createInstance } from 'i18next';

import { resources } from '../../locales/index.js';
import { formatsFor } from '../format.js';
import { recordRows, recordTitle } from '../recordText.js';

const texts = createInstance({ resources, interpolation: { escapeValue: false } });
await texts.init();

const NAMES = { v1: 'Rampur', h1: 'Sita Devi', m1: 'Asha' };
const question = (code, asked) => ({ code, asked, type: 'yes_no', label: { en: `Has ${code}?` } });
const rules = {
	lists: {},
	questions: [question('garden', true), question('well', false), question('goat', false)],
};

function wordsIn(language) {
	const t = texts.getFixedT(language);
	return { t, format: formatsFor(language, t), rules, nameOf: (id) => NAMES[id] };
}

const english = wordsIn('en');
const { format } = english;
const shown = (entity, record) =>
	Object.fromEntries(recordRows(entity, record, english).map(({ label, text }) => [label, text]));

test('money is grouped in lakhs, with paise only when there are some', () => {
	assert.deepEqual([125000, 1250.5, 0, null].map(format.money), [
		'₹1,25,000',
		'₹1,250.50',
		'₹0',
		'–',
	]);
});

test('dates and months are written in the language', () => {
	assert.equal(format.date('2027-01-07'), '7 Jan 2027');
	assert.equal(wordsIn('hi').format.month('2027-01'), 'जनवरी 2027');
});

test('a label with no Hindi falls back to its English', () => {
	assert.equal(wordsIn('hi').format.label({ en: 'Masonry', hi: '' }), 'Masonry');
});

test('an error is put in words, and an unknown code is never shown', () => {
	assert.match(format.error({ code: 'too_large', params: { limit: 5 } }), /5 MB/);
	assert.equal(format.error({ code: 'E_ODD' }), 'Something went wrong. Try again.');
});

test('an entry shows names, its asked questions, and old ones only if answered', () => {
	const entry = {
		villageId: 'v1',
		toolCode: 'program_household',
		subjectId: 'h1',
		month: '2026-06',
		values: { well: false },
	};
	assert.deepEqual(shown('entry', entry), {
		Village: 'Rampur',
		Tool: 'Program households',
		For: 'Sita Devi',
		Month: 'June 2026',
		'Has garden?': '–',
		'Has well?': 'No',
		Location: 'Location not captured',
	});
	assert.equal(recordTitle('entry', entry, english), 'Sita Devi · June 2026');
});

test('a member list counts the people whom it cannot name', () => {
	assert.equal(
		shown('cohort', { memberIds: ['m1', 'm2'] }).Members,
		'2 · Asha, 1 not on this phone',
	);
});

test('a draft with no name yet is called by its type', () => {
	assert.equal(recordTitle('household', { headName: ' ' }, english), 'Household');
});
