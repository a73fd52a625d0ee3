import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import Papa from 'papaparse';
import yauzl from 'yauzl';

import { writeZip } from '../../export/zip.js';

/** The bytes that `writeZip` makes of some files. */
export async function zipToBuffer(files) {
	const zip = new PassThrough();
	return (await Promise.all([buffer(zip), writeZip(zip, files)]))[0];
}

/** The files of a zip, as an object from each name to its bytes. */
export async function unzip(bytes) {
	const zip = await yauzl.fromBufferPromise(bytes);
	const files = {};
	for await (const entry of zip.eachEntry()) {
		files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
	}
	return files;
}

/** The rows of a CSV file, each an object keyed by the header. */
export const csvRows = (bytes) =>
	Papa.parse(bytes.toString(), { header: true, delimiter: ',', skipEmptyLines: true }).data;
