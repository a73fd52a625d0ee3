import { Refusal } from '../errors.js';

/**
 * Rations heavy work. The function that it returns runs `work()` when fewer than `atOnce` are
 * running. If `waiting` others are in line already, it refuses with a 429 and `code`.
 */
export function takeTurns({ atOnce, waiting = 0, code }) {
	const line = [];
	let running = 0;
	return async (work) => {
		if (running < atOnce) running++;
		else if (line.length < waiting) await new Promise((start) => line.push(start));
		else throw new Refusal(429, code);
		try {
			return await work();
		} finally {
			if (line.length > 0) line.shift()();
			else running--;
		}
	};
}
