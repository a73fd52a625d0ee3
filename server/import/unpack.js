import yauzl from 'yauzl';
import { ZipFile } from 'yazl';

import { inMegabytes, LIMITS } from '../../constants/limits.js';
import { tooLarge } from '../errors.js';
import { checkRowCount, HEADER_SEARCH_ROWS } from './bounds.js';

const MAX_UNPACKED_BYTES = 7.5 * LIMITS.importBytes;
const MAX_PARTS = 5000;

const unpacksTooFar = () => tooLarge('unpacks_too_far', { limit: inMegabytes(MAX_UNPACKED_BYTES) });

const bytesOf = async (stream) => Buffer.concat(await stream.toArray());

/** Only a cell with content has a closing tag, so rows that are merely formatted do not count. */
function countFilledRows(xml) {
	let count = 0;
	for (let at = xml.indexOf('</c>'); at >= 0; count++) {
		const rowEnd = xml.indexOf('</row>', at);
		at = rowEnd < 0 ? -1 : xml.indexOf('</c>', rowEnd);
	}
	return count;
}

/**
 * An .xlsx file as a zip with no compression. SheetJS would inflate without limit, in memory
 * that a thread's cap does not count. yauzl holds each part to its declared size.
 */
export async function unpack(bytes) {
	const packed = await yauzl.fromBufferPromise(bytes);
	const stored = new ZipFile();
	let size = 0;
	for await (const entry of packed.eachEntry()) {
		size += entry.uncompressedSize;
		if (size > MAX_UNPACKED_BYTES || packed.entryCount > MAX_PARTS) throw unpacksTooFar();
		if (entry.fileName.endsWith('/')) continue;
		const part = await bytesOf(await packed.openReadStreamPromise(entry));
		checkRowCount(countFilledRows(part) - HEADER_SEARCH_ROWS);
		stored.addBuffer(part, entry.fileName, { compress: false });
	}
	stored.end();
	return bytesOf(stored.outputStream);
}
