/** A phone that is further out than this shows the wrong date for most of the day. */
const TOLERANCE_MS = 12 * 60 * 60 * 1000;

/**
 * The best guess at the true time, from the phone's clock and from `{ phoneTime, serverTime }`,
 * what both clocks read at the last pull.
 */
export function bestTime(now, clockCheck) {
	if (!clockCheck) return now;
	const { phoneTime, serverTime } = clockCheck;
	const wasSetBack = now < phoneTime;
	if (wasSetBack) return Math.max(now, serverTime);
	const lag = serverTime - phoneTime;
	const wasMended = lag > TOLERANCE_MS && now >= serverTime;
	return wasMended ? now : now + lag;
}

/** Whether the phone's clock is known to be wrong. */
export const isClockWrong = (now, clockCheck) =>
	Math.abs(bestTime(now, clockCheck) - now) > TOLERANCE_MS;
