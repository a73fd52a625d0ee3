import { once } from 'node:events';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import { Refusal, tooLarge } from '../errors.js';

const CAPS = { megabytes: 1024, seconds: 90 };
const CAP_REACHED = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

async function askWorker(workerData, { megabytes, seconds }) {
	const worker = new Worker(new URL('worker.js', import.meta.url), {
		workerData,
		resourceLimits: { maxOldGenerationSizeMb: megabytes },
	});
	try {
		const [answer] = await once(worker, 'message', { signal: AbortSignal.timeout(seconds * 1000) });
		return answer;
	} catch (error) {
		throw CAP_REACHED.includes(error.code) ? tooLarge('file_too_heavy') : error;
	} finally {
		// It may still run out of memory while it is being stopped.
		await worker.on('error', () => {}).terminate();
	}
}

/** `readUpload` in a thread of its own, which is stopped at a cap on its memory or time. */
export async function readInWorker(bytes, kind, context, caps = CAPS) {
	const { refusal, layout, slices } = await askWorker({ bytes, kind, context }, caps);
	if (refusal) throw new Refusal(refusal.status, refusal.code, refusal);
	const rows = [];
	for (const slice of slices) {
		rows.push(...JSON.parse(slice));
		await letOthersRun();
	}
	return { ...layout, rows };
}
