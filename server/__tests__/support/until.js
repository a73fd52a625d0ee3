import { setTimeout } from 'node:timers/promises';

/** Waits for `attempt` to give something truthy, and returns it. Gives up after 30 seconds. */
export async function until(attempt) {
	const signal = AbortSignal.timeout(30_000);
	for (;;) {
		const result = await attempt();
		if (result) return result;
		await setTimeout(25, null, { signal });
	}
}
