const QUICK_MS = 5_000;

/** A proxy in front of the server may allow smaller bodies than the server does. */
const wasTooMuch = ({ code, status }) => code === 'timeout' || status === 413 || status === 504;

/** How many records to move at a time: a quarter after a timeout, twice after a quick reply. */
export function createPace({ first, least, most }, clock) {
	let size = first;
	return {
		size: () => size,
		async measure(request) {
			const startedAt = clock.now();
			try {
				const reply = await request();
				if (clock.now() - startedAt < QUICK_MS) size = Math.min(most, size * 2);
				return reply;
			} catch (error) {
				if (wasTooMuch(error)) size = Math.max(least, Math.floor(size / 4));
				throw error;
			}
		},
	};
}
