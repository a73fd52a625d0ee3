import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { LIMITS } from '../../constants/limits.js';
import { estimateRowCount } from '../import/delimited.js';
import { readInWorker } from '../import/readInWorker.js';
import { unpack } from '../import/unpack.js';
import { createLimiter } from '../services/limiter.js';
import { startTestServer } from './support/testServer.js';
import { importForm, sample } from './support/uploads.js';
import { zipToBuffer } from './support/zips.js';

const server = await startTestServer();
after(server.stop);
const { admin } = await server.newProject();

async function refusalOf(form) {
	const { status, body } = await admin.request('POST', '/admin/import', form);
	return [status, body.error.code];
}

const workbookWith = (sheet) => zipToBuffer([{ name: 'xl/worksheets/sheet1.xml', content: sheet }]);

/** A zip of one file whose directory says that it unpacks to `size` bytes. */
async function declaring(size) {
	const zip = await workbookWith(Buffer.alloc(1_000_000));
	zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
	return zip;
}

test('a request with no file, an unknown kind or a future date is refused', async () => {
	assert.deepEqual(await refusalOf(new FormData()), [400, 'required']);
	assert.deepEqual(await refusalOf(importForm('a', { kind: 'goats' })), [400, 'unknown_option']);
	assert.deepEqual(await refusalOf(importForm('a', { registeredOn: '2999-01-01' })), [
		400,
		'date_in_future',
	]);
});

test('a file past the size or row limit is refused', async () => {
	const tooLong = `Name,Block,Dist\n${'a\n'.repeat(LIMITS.importRows + 1)}`;
	assert.deepEqual(await refusalOf(importForm(Buffer.alloc(LIMITS.importBytes + 1))), [
		413,
		'too_large',
	]);
	assert.deepEqual(await refusalOf(importForm(tooLong, { kind: 'villages' })), [
		413,
		'too_many_rows',
	]);
});

test('a workbook that unpacks too far is refused, whatever size it declares', async () => {
	assert.deepEqual(await refusalOf(importForm(await declaring(2 ** 31))), [413, 'unpacks_too_far']);
	await assert.rejects(unpack(await declaring(100)), /too many bytes/);
});

test("a workbook's filled rows are counted before it is parsed", async () => {
	const rowsOf = (cell) => workbookWith(`<row>${cell}</row>`.repeat(2 * LIMITS.importRows));
	await assert.rejects(unpack(await rowsOf('<c><v>1</v></c>')), /at most 100,000 rows/);
	await assert.doesNotReject(unpack(await rowsOf('<c s="1"/>')));
});

test('the row estimate counts plain and quoted CSV rows', () => {
	assert.equal(estimateRowCount(Buffer.from('Village,Year\r\n"Rampur","1985"\nसोनपुर,1990')), 3);
});

const SINGLE_ROW_FILES = {
	'blank rows': Buffer.from('Rampur,1985\n\n,,\n"",""\n'),
	'line breaks in a quoted cell': Buffer.from('Rampur,"first\nsecond\r\nthird"'),
	'UTF-16 letters that contain a line feed byte': Buffer.from('मऊ,Usha,ऊषा,1985', 'utf16le'),
	markup: Buffer.from('<table>\n<tr>\n<td>Rampur</td>\n<td>1985</td>\n</tr>\n</table>'),
};

for (const [description, bytes] of Object.entries(SINGLE_ROW_FILES)) {
	test(`the row estimate does not overcount ${description}`, () => {
		assert.ok(estimateRowCount(bytes) <= 1);
	});
}

test('reading stops at its cap on time or memory', async () => {
	const read = (bytes, caps) => readInWorker(bytes, 'villages', {}, caps);
	const wide = Buffer.from(`${'ab,'.repeat(1000)}\n`.repeat(500));
	await assert.rejects(
		read(sample('villages.csv'), { megabytes: 1024, seconds: 0 }),
		/too much time or memory/,
	);
	await assert.rejects(read(wide, { megabytes: 8, seconds: 60 }), /too much time or memory/);
});

test('a limiter queues tasks and returns 429 when its queue is full', async () => {
	const runTask = createLimiter({ concurrency: 1, maxQueued: 1, errorCode: 'import_busy' });
	const [failed, waited, refused] = await Promise.allSettled([
		runTask(() => Promise.reject(new Error('failed'))),
		runTask(() => 'second'),
		runTask(() => 'third'),
	]);
	assert.deepEqual(
		[failed.status, waited.value, refused.reason.status],
		['rejected', 'second', 429],
	);
	assert.equal(await runTask(() => 'fourth'), 'fourth');
});
