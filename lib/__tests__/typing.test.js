import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readNumber, readPhone } from '../numbers.js';
import { searchKey, tidyLine, tidyText } from '../text.js';

test('reads Devanagari digits and grouped amounts', () => {
	const typed = ['१९८५', '२.५', '1,25,000', '125,000.50', '₹ 500', ' .5 '];
	assert.deepEqual(typed.map(readNumber), [1985, 2.5, 125000, 125000.5, 500, 0.5]);
});

test('never guesses at an unclear number', () => {
	for (const typed of ['1,5', '0,750', '1.2.3', '1e3', '0x10', '1 5', 'दो', '']) {
		assert.ok(Number.isNaN(readNumber(typed)), typed);
	}
});

test('reads one phone number from its usual spellings', () => {
	for (const typed of ['+91 90000 00001', '090000-00001', '919000000001', '९००००००००१']) {
		assert.equal(readPhone(typed), '9000000001', typed);
	}
	assert.equal(readPhone('9100000001'), '9100000001');
	assert.equal(readPhone('90000'), null);
});

test('a search ignores case, spacing, digit script, invisible marks and nukta encoding', () => {
	assert.ok(searchKey('समूह १२').includes(searchKey('12')));
	assert.equal(searchKey(' RAM\u200b  Lal'), searchKey('ramlal'));
	assert.equal(searchKey('\u095bरीना'), searchKey('ज\u093c\u200dरीना'));
});

test('a search keeps vowel signs apart', () => {
	assert.notEqual(searchKey('सीता'), searchKey('सता'));
	assert.notEqual(searchKey('कमला'), searchKey('कमल'));
});

test('stored text keeps emoji and line breaks and loses what a database refuses', () => {
	assert.equal(tidyText(' a\u0000\n🌾\ud83c '), 'a\n🌾');
	assert.equal(tidyLine('\ufeffSita \n Devi\u200c'), 'Sita Devi');
});
