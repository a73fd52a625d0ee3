import assert from 'node:assert/strict';
import { test } from 'node:test';

import { timelineOf, warningsOf, withoutRecords } from '../reviewing.js';

const entryItem = (values, earlier, rest) => ({
	entity: 'entry',
	record: { toolCode: 'collective_progress', values },
	previous: earlier && { values: earlier },
	conflicts: [],
	missingPhotos: [],
	...rest,
});

test('an entry warns of a large change and of a different copy, and a first entry of neither', () => {
	const [usual, tenfold] = [{ savingsTotal: 12_000 }, { savingsTotal: 120_000 }];
	assert.deepEqual(warningsOf(entryItem(tenfold, usual, { conflicts: [{}] })), [
		'jump',
		'conflict',
	]);
	assert.deepEqual(warningsOf(entryItem({ savingsTotal: 13_000 }, usual)), []);
	assert.deepEqual(warningsOf(entryItem(tenfold, null)), []);
});

test('settled records leave the list, with every emptied page but the one that knows what follows', () => {
	const pageOf = (ids, next) => ({ items: ids.map((id) => ({ record: { id } })), next });
	const list = {
		pages: [pageOf(['a', 'b'], '2'), pageOf(['c', 'd'], '4')],
		pageParams: [null, '2'],
	};
	const without = (ids) =>
		withoutRecords(
			list,
			[...ids].map((id) => ({ id })),
		);
	assert.deepEqual(without('abc'), { pages: [pageOf(['d'], '4')], pageParams: [null] });
	assert.deepEqual(without('abcd'), { pages: [pageOf([], '4')], pageParams: [null] });
});

test('history runs newest first, and a conflicting copy is set against the version that it met', () => {
	const on = (day, action, record) => ({ at: `2025-05-0${day}T00:00:00.000Z`, action, record });
	const timeline = timelineOf({
		entries: [on(1, 'create', 'first'), on(2, 'update', 'second'), on(4, 'update', 'third')],
		conflicts: [on(3, undefined, 'copy')],
	});
	assert.deepEqual(
		timeline.map(({ action, before, record }) => [action, before, record]),
		[
			['update', 'second', 'third'],
			['conflict', 'second', 'copy'],
			['update', 'first', 'second'],
			['create', undefined, 'first'],
		],
	);
});
