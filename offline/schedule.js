const FIRST_WAIT_MS = 4_000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Doubles with each failure. The random part keeps a whole team from retrying at once. */
const waitAfter = (failures) =>
	Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (1 - Math.random() / 4);

/**
 * Decides when to sync. `attempt(signal)` runs one at a time and resolves to whether it should
 * be tried again later.
 */
export function createSchedule(attempt) {
	let isStarted = false;
	let isOnline = true;
	let isWanted = false;
	let failures = 0;
	let running, controller, timer;

	async function runWhileWanted() {
		let shouldRetry = false;
		while (isWanted) {
			isWanted = false;
			controller = new AbortController();
			shouldRetry = await attempt(controller.signal);
		}
		running = undefined;
		if (!shouldRetry) failures = 0;
		else if (isStarted) timer = setTimeout(nudge, waitAfter(failures++));
	}

	/** Runs now, or once more after the run in progress, even if the phone seems offline. */
	function run() {
		clearTimeout(timer);
		isWanted = true;
		return (running ??= Promise.resolve().then(runWhileWanted));
	}

	/** Runs if syncing by itself is on and there is a network. */
	function nudge() {
		if (isStarted && isOnline) run();
	}

	return {
		run,
		nudge,
		start() {
			isStarted = true;
			nudge();
		},
		stop() {
			isStarted = false;
			isWanted = false;
			clearTimeout(timer);
			controller?.abort();
		},
		setOnline(value) {
			const hasReconnected = value && !isOnline;
			isOnline = value;
			if (!hasReconnected) return;
			failures = 0;
			nudge();
		},
	};
}
