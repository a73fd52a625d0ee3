import { NO_VALUE } from './format.js';
import { foldText } from './text.js';

const PROGRESS_CAP = 999;
const WHOLE_RUPEES_FROM = 100;
const SIGNS = ['%', '₹'];

/** Writers of an indicator's name, unit and figures in one language. All rounding happens here. */
export function figuresFor(language, t, format) {
	const percent = (value) => `${format.number(Math.round(value * 10) / 10 || 0)}%`;
	const rupees = (value) =>
		format.money(Math.abs(value) < WHOLE_RUPEES_FROM ? value : Math.round(value));
	const name = (named) => (language === 'hi' && named.nameHi) || named.name;

	/** A number, with its unit if that is a sign. */
	function value(number, unit) {
		if (number == null) return NO_VALUE;
		if (unit === '%') return percent(number);
		return unit === '₹' ? rupees(number) : format.number(number);
	}

	/** A unit that is a word. The preloaded ones are translated, and others show as typed. */
	function unitWord(unit, number) {
		if (SIGNS.includes(unit)) return '';
		if (!/^[a-z]+$/.test(unit)) return unit;
		return t(`reports.units.${unit}`, { count: number ?? 2, defaultValue: unit });
	}

	/** A name, followed by its unit unless it already says it. */
	function nameWithUnit(indicator) {
		const [text, word] = [name(indicator), unitWord(indicator.unit)];
		return foldText(text).includes(foldText(word)) ? text : `${text} (${word})`;
	}

	return {
		name,
		nameWithUnit,
		value,
		unitWord,
		progress: (progress) => percent(Math.min(progress, PROGRESS_CAP)),
		period: ({ first, last }) =>
			first === last
				? format.shortMonth(first)
				: t('reports.span', { first: format.shortMonth(first), last: format.shortMonth(last) }),
	};
}
