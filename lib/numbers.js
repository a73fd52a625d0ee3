import { foldText } from './text.js';

const PLAIN = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;

/**
 * Reads a number as people type it: `२.५`, `1,25,000`, `₹ 500`. A comma counts only as
 * digit grouping, so `1,5` is NaN and never 15.
 */
export function readNumber(text) {
	const typed = foldText(text).replace(/^₹ ?/, '');
	return PLAIN.test(typed) || GROUPED.test(typed) ? Number(typed.replace(/,/g, '')) : NaN;
}

/** The ten digits of an Indian phone number however it was typed, or null if it is none. */
export function readPhone(text) {
	const typed = foldText(text).replace(/[ ().-]/g, '');
	return /^(?:(?:\+|00|0)?91)?0?([1-9]\d{9})$/.exec(typed)?.[1] ?? null;
}
