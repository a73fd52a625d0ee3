import { buffer } from 'node:stream/consumers';

import Papa from 'papaparse';
import yauzl from 'yauzl';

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
