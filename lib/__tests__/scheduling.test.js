import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CHUNK_SIZE, forEachInChunks } from '../scheduling.js';

const ITEMS = Array.from({ length: 2 * CHUNK_SIZE + 1 }, (_, index) => index);

test('every item is processed once, in order', async () => {
	const processedItems = [];

	await forEachInChunks(ITEMS, (item) => processedItems.push(item));

	assert.deepEqual(processedItems, ITEMS);
});

test('a pending timer runs after the first chunk', async () => {
	const events = [];
	setTimeout(() => events.push('timer'));

	await forEachInChunks(ITEMS, (item) => events.push(item));

	assert.equal(events.indexOf('timer'), CHUNK_SIZE);
});
