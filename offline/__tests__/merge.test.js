import assert from 'node:assert/strict';
import { test } from 'node:test';

import { mergeRecords } from '../merge.js';

/** Merges two sets of changes to the same starting record. */
const merge = (entity, opened, mine, theirs) =>
	mergeRecords(entity, { opened, mine: { ...opened, ...mine }, theirs: { ...opened, ...theirs } });

test('her value wins in a field that she changed, and theirs in any other', () => {
	const opened = { headName: 'Sita', landAcres: 2, status: 'active' };
	const merged = merge(
		'household',
		opened,
		{ landAcres: 3 },
		{ landAcres: 5, headName: 'Sita Devi', status: 'retired' },
	);
	assert.deepEqual(merged, { headName: 'Sita Devi', landAcres: 3, status: 'retired' });
});

test('a field that she cleared stays cleared', () => {
	assert.equal(merge('household', { phone: '9000000001' }, { phone: null }, {}).phone, null);
});

test('a member list takes the additions and removals of both', () => {
	const [opened, mine, theirs] = ['abc', 'bcd', 'ace'].map((ids) => ({ memberIds: [...ids] }));
	assert.deepEqual(merge('collective', opened, mine, theirs).memberIds, ['c', 'e', 'd']);
});

test("an entry's answers are merged one by one", () => {
	const { values } = merge(
		'entry',
		{ values: { meetingsHeld: 4, savingsTotal: 100, grading: 'A' } },
		{ values: { meetingsHeld: 0, savingsTotal: 100 } },
		{ values: { meetingsHeld: 4, savingsTotal: 250, grading: 'A' } },
	);
	assert.deepEqual(values, { meetingsHeld: 0, savingsTotal: 250 });
});

test('when both made the entry, her answers win and theirs fill her blanks', () => {
	const { values } = merge(
		'entry',
		null,
		{ values: { garden: false } },
		{ values: { garden: true, goats: 3 } },
	);
	assert.deepEqual(values, { garden: false, goats: 3 });
});
