import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bestTime, isClockWrong } from '../time.js';

// The server's clock read 10 June at the last pull. Each case gives what the phone's clock read
// then and reads now, and the best guess at the date.
const CASES = {
	'a right clock is trusted': ['2026-06-10', '2026-06-17', '2026-06-17'],
	'a clock reset while offline gives the last known date': [
		'2026-06-10',
		'2010-01-01',
		'2026-06-10',
	],
	'a clock stuck in 2010 still counts the days': ['2010-01-01', '2010-01-08', '2026-06-17'],
	'a clock that is a month ahead is corrected': ['2026-07-10', '2026-07-17', '2026-06-17'],
	'a slow clock that she has mended is trusted': ['2010-01-01', '2026-06-12', '2026-06-12'],
	'a fast clock that she has mended is trusted': ['2026-07-10', '2026-06-12', '2026-06-12'],
};

for (const [name, dates] of Object.entries(CASES)) {
	test(name, () => {
		const [phoneTime, now, expected] = dates.map(Date.parse);
		const clockCheck = { phoneTime, serverTime: Date.parse('2026-06-10') };
		assert.equal(bestTime(now, clockCheck), expected);
		assert.equal(isClockWrong(now, clockCheck), now !== expected);
	});
}
