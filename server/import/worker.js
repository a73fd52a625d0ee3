/** Posts `{ rowsJson }` for each batch of rows, and then either `{ layout }` or `{ refusal }`. */
import { parentPort, workerData } from 'node:worker_threads';

import { Refusal } from '../errors.js';
import { readUpload } from './readUpload.js';

const { bytes, kind, context } = workerData;

try {
	const { rowBatches, ...layout } = await readUpload(Buffer.from(bytes), kind, context);
	for (const rows of rowBatches) parentPort.postMessage({ rowsJson: JSON.stringify(rows) });
	parentPort.postMessage({ layout });
} catch (error) {
	if (!(error instanceof Refusal)) throw error;
	parentPort.postMessage({ refusal: { status: error.status, ...error.problem } });
}
