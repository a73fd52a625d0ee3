import { parentPort, workerData } from 'node:worker_threads';

import { Refusal } from '../errors.js';
import { readUpload } from './readUpload.js';
import { slicesOf } from './slices.js';

const { bytes, kind, context } = workerData;

try {
	const { rows, ...layout } = await readUpload(Buffer.from(bytes), kind, context);
	// As objects, all the rows would be rebuilt in one go on the thread that answers requests.
	parentPort.postMessage({ layout, slices: slicesOf(rows).map((slice) => JSON.stringify(slice)) });
} catch (error) {
	if (!(error instanceof Refusal)) throw error;
	parentPort.postMessage({ refusal: { status: error.status, ...error.problem } });
}
