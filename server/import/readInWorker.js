import { on } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import { Refusal, tooLarge } from '../errors.js';

const WORKER_LIMITS = { megabytes: 1024, seconds: 90 };
const LIMIT_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

async function receiveUpload(worker, signal) {
	const rows = [];
	for await (const [{ rowsJson, layout, refusal }] of on(worker, 'message', { signal })) {
		if (refusal) throw new Refusal(refusal.status, refusal.code, refusal);
		if (layout) return { ...layout, rows };
		rows.push(...JSON.parse(rowsJson));
		await yieldToEventLoop();
	}
}

/** Runs `readUpload` in a worker thread. Throws a 413 if it exceeds its heap limit or timeout. */
export async function readInWorker(bytes, kind, context, { megabytes, seconds } = WORKER_LIMITS) {
	const worker = new Worker(new URL('worker.js', import.meta.url), {
		workerData: { bytes, kind, context },
		resourceLimits: { maxOldGenerationSizeMb: megabytes },
	});
	try {
		return await receiveUpload(worker, AbortSignal.timeout(seconds * 1000));
	} catch (error) {
		throw LIMIT_ERROR_CODES.includes(error.code) ? tooLarge('file_too_heavy') : error;
	} finally {
		// The worker can still run out of memory while it terminates.
		await worker.on('error', () => {}).terminate();
	}
}
