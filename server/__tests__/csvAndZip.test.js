import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

import { toCsv } from '../export/csv.js';
import { writeZip } from '../export/zip.js';
import { csvRows, unzip, zipToBuffer } from './support/zips.js';

const roundTrip = (cell) =>
	csvRows(
		toCsv([
			['id', 'cell'],
			[1, cell],
		]),
	)[0].cell;

test('a CSV file starts with a byte order mark and keeps its text whole', () => {
	assert.equal(toCsv([['गाँव', null, true]]), '\ufeffगाँव,,true\r\n');
	assert.equal(roundTrip('She said, "yes".\nThen left.'), 'She said, "yes".\nThen left.');
});

test('text never runs as a formula, and a negative number stays a number', () => {
	for (const text of ['=1+1', '+91', '-2+3', '@SUM(A1)', '\t=1', ' =1', '=1\n+2', '＝1']) {
		assert.equal(roundTrip(text), `'${text}`);
	}
	assert.equal(roundTrip(-12.5), '-12.5');
});

test('a zip holds texts, bytes and streams', async () => {
	const photo = randomBytes(100);
	const bytes = await zipToBuffer([
		{ name: 'a.csv', content: toCsv([['नाम']]) },
		{ name: 'b.csv', content: ['one', 'two'].values() },
		{ name: 'photos/c.jpg', content: photo, compress: false },
	]);
	assert.deepEqual(await unzip(bytes), {
		'a.csv': Buffer.from('\ufeffनाम\r\n'),
		'b.csv': Buffer.from('onetwo'),
		'photos/c.jpg': photo,
	});
});

test('a source that fails cuts the zip short', async () => {
	async function* failing() {
		yield 'a';
		throw new Error('database gone');
	}
	const out = new PassThrough().resume();
	await assert.rejects(writeZip(out, [{ name: 'a.csv', content: failing() }]), /database gone/);
	assert.ok(out.destroyed);
});

test('a source waits for a stalled reader and is closed when the reader leaves', async () => {
	const source = { chunks: 0, closed: false };
	async function* endless() {
		try {
			for (; ; source.chunks++) yield randomBytes(100_000);
		} finally {
			source.closed = true;
		}
	}
	const out = new PassThrough();
	const writing = writeZip(out, [{ name: 'a.bin', content: endless(), compress: false }]);
	await pause(100);
	out.destroy();
	await assert.rejects(writing, { code: 'ERR_STREAM_PREMATURE_CLOSE' });
	assert.ok(source.chunks < 20, `${source.chunks} chunks were read`);
	assert.ok(source.closed);
});
