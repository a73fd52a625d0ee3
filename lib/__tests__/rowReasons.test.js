import assert from 'node:assert/strict';
import { test } from 'node:test';

import { groupByReason } from '../rowReasons.js';

const misspelt = (row, value = 'Rampurr') => ({
	row,
	column: 'Village',
	value,
	message: 'Unknown.',
});

test('rows with one reason become one group that lists them as runs', () => {
	const listed = [misspelt(2), misspelt(3), misspelt(4), misspelt(5, 'Sonpr'), misspelt(9)];
	assert.deepEqual(
		groupByReason(listed).map(({ value, count, rows }) => [value, count, rows]),
		[
			['Rampurr', 4, '2–4, 9'],
			['Sonpr', 1, '5'],
		],
	);
});

test('thousands of scattered rows are all listed, in short groups', () => {
	const rows = Array.from({ length: 5000 }, (_, index) => 2 * index + 2);
	const groups = groupByReason(rows.map((row) => misspelt(row)));
	assert.deepEqual(
		groups.flatMap((group) => group.rows.split(', ').map(Number)),
		rows,
	);
	assert.ok(groups.every(({ count }) => count <= 20));
});

test('a common reason does not bury a rare one', () => {
	const common = Array.from({ length: 100 }, (_, index) => misspelt(2 * index + 2));
	assert.equal(groupByReason([...common, misspelt(999, 'Sonpr')])[1].value, 'Sonpr');
});
