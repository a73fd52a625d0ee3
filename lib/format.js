import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';

/** What stands in place of a value that is not there. */
export const NO_VALUE = '–';

const CALENDARS = {
	en: { locale: enIN, day: 'd MMM yyyy', time: 'h:mm aaa' },
	hi: { locale: hi, day: 'd MMMM yyyy', time: 'B h:mm' },
};

const plain = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 2 });
const withPaise = new Intl.NumberFormat('en-IN', {
	minimumFractionDigits: 2,
	maximumFractionDigits: 2,
});

const orNoValue = (write) => (value) => (value == null || value === '' ? NO_VALUE : write(value));

/** Joins the parts that are there into one line: `Rampur · 7 Jan 2027`. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Writers of values in one language. Each gives a dash for a missing value. */
export function formatsFor(language, t) {
	const { locale, day, time } = CALENDARS[language];
	const dated = (pattern) =>
		orNoValue((when) =>
			format(typeof when === 'string' ? parseISO(when) : when, pattern, { locale }),
		);
	const label = orNoValue((labels) => labels[language] || labels.en);
	return {
		number: orNoValue((value) => plain.format(value)),
		money: orNoValue((value) => `₹${(Number.isInteger(value) ? plain : withPaise).format(value)}`),
		date: dated(day),
		dateTime: dated(`${day}, ${time}`),
		month: dated('MMMM yyyy'),
		shortMonth: dated('MMM yyyy'),
		monthName: dated('MMM'),
		weekday: dated('EEE'),
		yesNo: orNoValue((value) => t(value ? 'common.yes' : 'common.no')),
		point: orNoValue(({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`),
		label,
		option: (options, code) => label(options.find((option) => option.code === code)?.label),
		choice: (set, code) => (code ? t(`records.choices.${set}.${code}`) : NO_VALUE),
		error: ({ code, params }) =>
			t([`errors.${code}`, 'common.unknownError'], {
				replace: params,
			}),
	};
}
