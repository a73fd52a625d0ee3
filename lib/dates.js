import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

const dayFormats = new Map();

/** The date, as `YYYY-MM-DD`, that a time zone has at an instant. */
export function dateIn(timeZone, instant) {
	if (!dayFormats.has(timeZone)) {
		const parts = { year: 'numeric', month: '2-digit', day: '2-digit' };
		dayFormats.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, ...parts }));
	}
	const [month, day, year] = dayFormats.get(timeZone).format(new Date(instant)).match(/\d+/g);
	return `${year}-${month}-${day}`;
}

/** Whether the text is a `YYYY-MM-DD` date that the calendar has. */
export function isDate(text) {
	const parts = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
	return parts !== null && isExists(Number(parts[1]), parts[2] - 1, Number(parts[3]));
}

/** Whether the text is a `YYYY-MM` month. */
export const isMonth = (text) => /^[1-9]\d{3}-(0[1-9]|1[0-2])$/.test(text);

/** The `YYYY-MM` month of a date. */
export const monthOfDate = (date) => date.slice(0, 7);

/** The month that lies `count` months later, or earlier if negative. */
export const shiftMonth = (month, count) => format(addMonths(parseISO(month), count), 'yyyy-MM');

/** How many months run from the first to the last, both included. */
export const countMonths = (first, last) =>
	Math.max(0, differenceInCalendarMonths(parseISO(last), parseISO(first)) + 1);

/** Every month from the first to the last, both included. */
export const monthsBetween = (first, last) =>
	Array.from({ length: countMonths(first, last) }, (_, index) => shiftMonth(first, index));
