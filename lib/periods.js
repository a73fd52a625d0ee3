import { shiftMonth } from './dates.js';

const APRIL = 4;
const monthsSinceApril = (month) => (Number(month.slice(5)) + 12 - APRIL) % 12;

const MONTHS_BACK = {
	month: () => 0,
	quarter: (month) => monthsSinceApril(month) % 3,
	year: monthsSinceApril,
	last12: () => 11,
};

/** The periods that have a name. The year runs from April to March. */
export const PERIOD_NAMES = Object.keys(MONTHS_BACK);
export const DEFAULT_PERIOD = 'last12';

/** A named period so far, as `{ first, last }`. It ends with this month, the last that can have data. */
export const namedPeriod = (name, thisMonth) => ({
	first: shiftMonth(thisMonth, -MONTHS_BACK[name](thisMonth)),
	last: thisMonth,
});

/** A period as the API writes it: `2026-04..2026-06`, or one month. */
export const writePeriod = ({ first, last }) => (first === last ? first : `${first}..${last}`);

/** Months in order, gathered into unbroken `{ first, last }` periods. */
export function periodsOf(months) {
	const periods = [];
	for (const month of months) {
		const open = periods[periods.length - 1];
		if (open?.last === shiftMonth(month, -1)) open.last = month;
		else periods.push({ first: month, last: month });
	}
	return periods;
}
