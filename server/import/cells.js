/** Readers of one cell's text. What they return still has to pass the record's schema. */
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { foldText, tidyLine } from '../../lib/text.js';
import { firstProblem } from '../../schemas/rules.js';
import { spellingKey } from './spelling.js';
import { meansBlank, meansDitto, meansNoPhone } from './words.js';

const SPREADSHEET_ERROR = /^#(#+|N\/A|[A-Z/0]+[!?])$/;
const LOST_LETTERS = /\?\?|\ufffd/;
const DITTO_MARKS = /^(["“”〃]+|,,|'')$/;
const EXPONENT = /^(\d(?:[.,]\d+)?)e[+-]?\d+$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[t ][\d:.]+)?$/;
const YEAR_LAST = /^(\d\d?)[-/. ](\d\d?|[a-z]+)[-/., ]+(\d{4})(?: [\d:]+)?$/;

/** Why a row cannot be imported. It is no Error, since a file may give 100,000 of them. */
export class RowProblem {
	constructor(code, field, params) {
		Object.assign(this, { code, field, params });
	}
}

/** The clean record, or the first problem that its schema finds. */
export function passSchema(schema, input) {
	const { data, error } = schema.safeParse(input);
	if (!error) return data;
	const { code, field } = firstProblem(error);
	throw new RowProblem(code, field);
}

/** What a row says in one column, or null for a blank, a dash or "NA". */
export function textAt(cells, field) {
	if (!cells[field]) return null;
	const text = tidyLine(cells[field]).normalize();
	if (SPREADSHEET_ERROR.test(text)) throw new RowProblem('cell_error', field);
	if (LOST_LETTERS.test(text)) throw new RowProblem('letters_lost', field);
	if (DITTO_MARKS.test(text) || meansDitto(text)) throw new RowProblem('ditto', field);
	return meansBlank(text) ? null : text;
}

const reading =
	(read) =>
	(cells, field, ...more) => {
		const text = textAt(cells, field);
		return text === null ? null : read(foldText(text), field, ...more);
	};

/** The code that a word stands for in a vocabulary. */
export const codeAt = reading((text, field, vocabulary) => {
	const code = vocabulary.get(spellingKey(text));
	if (code) return code;
	const known = [...new Set(vocabulary.values())].join(', ').replaceAll('_', ' ');
	throw new RowProblem('unknown_word', field, { known });
});

/** A number that may have a decimal comma, an exponent, or a `unit` after it. */
export const numberAt = reading((text, field, unit = '') => {
	const figure = text.replace(unit, '').trim();
	if (/^[1-9]\d{0,2},\d{3}$/.test(figure)) throw new RowProblem('comma_unclear', field);
	const pointed = figure.replace(/^(-?\d+),(\d+(e.+)?)$/, '$1.$2');
	return EXPONENT.test(pointed) ? Number(pointed) : pointed;
});

/** A year, alone or as part of a date. */
export const yearAt = reading((text, field) => {
	if (EXPONENT.test(text)) return Number(text);
	const alone = /^(\d)[,. ]?(\d{3})(?:[.,]0+)?$/.exec(text);
	if (alone) return alone[1] + alone[2];
	const year = YEAR_FIRST.exec(text)?.[1] ?? YEAR_LAST.exec(text)?.[3];
	if (!year) throw new RowProblem('year_unclear', field);
	return year;
});

/** An age in whole years. */
export function ageAt(cells, field) {
	const age = numberAt(cells, field, /(years?|yrs?\.?|y|वर्ष|साल)$/);
	if (age === null) return null;
	if (!/^\d{1,3}(\.0+)?$/.test(age)) throw new RowProblem('age_format', field);
	return Number(age);
}

/** A phone number, which a spreadsheet may have treated as a quantity. */
export const phoneAt = reading((text, field) => {
	if (meansNoPhone(text)) return null;
	const shown = EXPONENT.exec(text)?.[1].replace(/\D/, '');
	if (!shown) return text.replace(/^'|[.,]00?$/g, '').replaceAll(',', '');
	const digits = String(Number(text.replace(',', '.')));
	if (shown.length < digits.length) throw new RowProblem('phone_rounded', field);
	return digits;
});

/** Whether a date can only be read with its month first, as 04/25/2025. */
export function isMonthFirst(text = '') {
	const [, first, second] = YEAR_LAST.exec(foldText(text)) ?? [];
	return first <= 12 && second > 12;
}

/** A date written with its year first or, unless the column is `monthFirst`, its day first. */
export const dateAt = reading((text, field, { monthFirst }) => {
	const dayFirst = YEAR_LAST.exec(text)?.slice(1).reverse();
	const [year, month, day] = YEAR_FIRST.exec(text)?.slice(1) ?? dayFirst ?? [];
	const inFigures = /^\d/.test(month);
	if (dayFirst && inFigures && monthFirst) throw new RowProblem('date_order', field);
	const date = parse(`${year} ${month} ${day}`, inFigures ? 'y M d' : 'y MMMM d', 0);
	if (!isValid(date)) throw new RowProblem('date_unclear', field);
	return format(date, 'yyyy-MM-dd');
});
