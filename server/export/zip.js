import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

async function addInTurn(zip, files, signal) {
	for await (const { name, content, compress = true } of files) {
		const source = Readable.from(content, { objectMode: false, signal });
		zip.addReadStream(source, name, { compress });
		await finished(source);
	}
	zip.end();
}

/**
 * Writes a zip to a stream, reading each file only as fast as the stream takes it. Settles
 * once nothing is being read any more.
 *
 * @param {Iterable | AsyncIterable} files each `{ name, content, compress? }`, where `content`
 *   is a text, a Buffer, or an async iterable of them
 */
export async function writeZip(destination, files) {
	const zip = new ZipFile();
	const stop = new AbortController();
	const fail = (error) => zip.outputStream.destroy(error);
	const adding = addInTurn(zip.on('error', fail), files, stop.signal).catch(fail);
	try {
		await pipeline(zip.outputStream, destination);
	} finally {
		stop.abort();
		await adding;
	}
}

/** Answers a request with `writeZip`. A client that goes away is no failure. */
export async function sendZip(res, fileName, files) {
	try {
		await writeZip(res.attachment(fileName), files);
	} catch (error) {
		if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
	}
}
