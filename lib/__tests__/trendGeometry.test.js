import assert from 'node:assert/strict';
import { test } from 'node:test';

import { shiftMonth } from '../dates.js';
import { gridValues, layOutTrend } from '../trendGeometry.js';

const BOX = { left: 0, right: 300, top: 0, bottom: 100 };

const layOut = (...values) =>
	layOutTrend(
		values.map((value, index) => ({ month: shiftMonth('2026-01', index), value })),
		[0, 5, 10],
		BOX,
	);

test('the grid has round steps that span zero and every value', () => {
	assert.deepEqual(gridValues([10000, 12500]), [0, 5000, 10000, 15000]);
	assert.deepEqual(gridValues([-3, 8]), [-5, 0, 5, 10]);
});

test('counts get no fractions on the grid, and zeros alone still get a scale', () => {
	assert.deepEqual(gridValues([1]), [0, 1]);
	assert.deepEqual(gridValues([0, 0]), [0, 1]);
});

test('a null breaks the line, and a zero does not', () => {
	assert.equal(layOut(10, 0, null, 5).path, 'M0 0 L100 100 M300 50');
	assert.equal(layOut(10, 0, null, 5).dots.length, 3);
});

test('a single month stands in the middle', () => {
	assert.deepEqual(layOut(5).labels, [{ month: '2026-01', x: 150, anchor: 'middle' }]);
});

test('the outer month labels turn inwards', () => {
	assert.deepEqual(
		layOut(1, 2, 3, 4, 5).labels.map(({ month, anchor }) => `${month} ${anchor}`),
		['2026-01 start', '2026-03 middle', '2026-05 end'],
	);
});
