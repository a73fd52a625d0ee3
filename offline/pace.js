const QUICK_MS = 5_000;

/** Fewer records may get past a slow link, a proxy's limits or a record that the server fails on. */
const wasTooMuch = ({ code, status }) => code === 'timeout' || [413, 500, 504].includes(status);

/** How many records to move at a time: a quarter after a timeout, twice after a quick reply. */
export function createPace({ first, least, most }, clock) {
	let size = first;
	return {
		size: () => size,
		/** Makes a request for `count` records and learns from how it went. */
		async measure(count, request) {
			const startedAt = clock.now();
			try {
				const reply = await request();
				const wasQuick = clock.now() - startedAt < QUICK_MS;
				if (wasQuick) size = Math.min(most, Math.max(size, count * 2));
				return reply;
			} catch (error) {
				if (wasTooMuch(error)) size = Math.max(least, Math.floor(count / 4));
				throw error;
			}
		},
	};
}
