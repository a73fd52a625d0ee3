import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dateIn, isDate, monthsBetween, shiftMonth } from '../dates.js';

test('the day turns at midnight in the project’s time zone', () => {
	const instant = Date.parse('2026-03-31T18:45:00Z');
	assert.equal(dateIn('Asia/Kolkata', instant), '2026-04-01');
	assert.equal(dateIn('UTC', instant), '2026-03-31');
});

test('only days on the calendar are dates', () => {
	assert.deepEqual(['2024-02-29', '2025-02-29', '2025-2-1'].map(isDate), [true, false, false]);
});

test('months step across a new year', () => {
	assert.equal(shiftMonth('2026-01', -1), '2025-12');
	assert.deepEqual(monthsBetween('2025-11', '2026-01'), ['2025-11', '2025-12', '2026-01']);
	assert.deepEqual(monthsBetween('2026-03', '2026-01'), []);
});
