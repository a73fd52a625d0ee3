import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { indexById } from '../../lib/collections.js';
import { createBuckets } from '../buckets.js';
import { PART_LENGTH } from '../parts.js';
import { createWatchedStorage } from './support/storage.js';

const item = (id, length) => ({ id: String(id), text: 'क'.repeat(length) });

function openBucket(values) {
	const storage = createWatchedStorage(values);
	const buckets = createBuckets(storage, 'test/');
	return {
		storage,
		write: (edits) => buckets.commit(new Map([['notes', new Map(edits)]])),
		read: () => buckets.load(['notes']).then(() => buckets.all('notes')),
	};
}

const itemsOf = (count, length) =>
	indexById(Array.from({ length: count }, (_, id) => item(id, length)));
const largestValue = ({ values }) =>
	Math.max(...[...values.values()].map((text) => Buffer.byteLength(text)));

test('three megabytes of Hindi are split into values far below one megabyte', async () => {
	const { storage, write } = openBucket();
	await write(itemsOf(1000, 1000));
	assert.ok(largestValue(storage) <= 3 * PART_LENGTH);
	assert.equal((await openBucket(storage.values).read()).length, 1000);
});

test('a part is split when its items grow', async () => {
	const { storage, write } = openBucket();
	await write(itemsOf(50, 10));
	await write(itemsOf(50, 20_000));
	assert.ok(largestValue(storage) <= 3 * PART_LENGTH);
	assert.deepEqual(indexById(await openBucket(storage.values).read()), itemsOf(50, 20_000));
});

test('changing one item rewrites one part', async () => {
	const { storage, write } = openBucket();
	await write(itemsOf(5000, 200));
	storage.written = 0;
	await write(indexById([item(2500, 201)]));
	assert.ok(storage.written <= PART_LENGTH + 10);
});

test('an item too long to be read back is refused, and nothing is written', async () => {
	const { storage, write } = openBucket();
	await assert.rejects(write(indexById([item(1, 5), item(2, 700_000)])), { code: 'text_too_long' });
	assert.equal(storage.values.size, 0);
});

test('an emptied bucket leaves no keys behind', async () => {
	const { storage, write } = openBucket();
	await write(itemsOf(10, 30_000));
	await write([...itemsOf(10, 0).keys()].map((id) => [id, null]));
	assert.equal(storage.values.size, 0);
});

test('memory and storage hold exactly what was written, whichever writes and clean-ups fail', () => {
	const edit = fc.tuple(fc.nat(15), fc.option(fc.constantFrom(5, 3000, 40_000), { freq: 3 }));
	const step = fc.record({ edits: fc.array(edit), writesLeft: fc.constantFrom(2, 1, 0) });
	async function agrees(steps) {
		const { storage, write, read } = openBucket();
		const expected = new Map();
		for (const { edits, writesLeft } of steps) {
			const items = edits.map(([id, length]) => [String(id), length && item(id, length)]);
			storage.writesLeft = writesLeft;
			const [{ status }] = await Promise.allSettled([write(items)]);
			if (status === 'fulfilled')
				items.forEach(([id, next]) => (next ? expected.set(id, next) : expected.delete(id)));
			for (const found of [await read(), await openBucket(storage.values).read()]) {
				assert.deepEqual([indexById(found), found.length], [expected, expected.size]);
			}
		}
	}
	return fc.assert(fc.asyncProperty(fc.array(step), agrees), { seed: 1, numRuns: 60 });
});
