import { Refusal } from '../errors.js';

/**
 * Returns `runTask(task)`, which runs at most `concurrency` tasks at once, in FIFO order.
 * When `maxQueued` tasks are already waiting, it throws a 429 with `errorCode`.
 */
export function createLimiter({ concurrency, maxQueued = 0, errorCode }) {
	const queue = [];
	let runningCount = 0;
	return async (task) => {
		if (runningCount < concurrency) runningCount++;
		else if (queue.length < maxQueued) await new Promise((resolve) => queue.push(resolve));
		else throw new Refusal(429, errorCode);
		try {
			return await task();
		} finally {
			if (queue.length > 0) queue.shift()();
			else runningCount--;
		}
	};
}
