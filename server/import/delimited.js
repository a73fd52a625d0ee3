import Papa from 'papaparse';

import { invalid } from '../errors.js';
import { checkRowCount, HEADER_SEARCH_ROWS, isFilled, MAX_COLUMNS } from './bounds.js';

const SEPARATORS = [',', ';', '\t', '|'];
const OPTIONS = { newline: '\n', fastMode: false };
const SAMPLE_LENGTH = 100_000;

/** Papa's own guess is misled by titles and decimal commas, so ask which gives a header. */
function separatorOf(text, countHeadings) {
	const sample = text.slice(0, SAMPLE_LENGTH);
	const scores = SEPARATORS.map((delimiter) => {
		const { data } = Papa.parse(sample, { ...OPTIONS, delimiter, skipEmptyLines: 'greedy' });
		return Math.max(0, ...data.slice(0, HEADER_SEARCH_ROWS).map(countHeadings));
	});
	return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

// Quotes are left on a cell that has a space before it, or is written ="0123" to stay text.
const unquote = (cell) => cell.replace(/^(?: +|=)"([^"]*)" *$/, '$1');

const QUOTED_TEXT = /"[^"]*"/g;
const LINE = /[^\r\n]+/g;
const ASCII_WORD = /[a-z\d]{2}/i;

const removeLineBreaks = (text) => text.replace(/[\r\n]/g, '');

/**
 * Returns a lower bound on the filled rows of a CSV file, without decoding it. Quoted line breaks,
 * lines of markup and lines with no ASCII word or number, which includes UTF-16, are not counted.
 */
export function estimateRowCount(bytes) {
	const text = bytes.toString('latin1').replace(QUOTED_TEXT, removeLineBreaks);
	let rowCount = 0;
	for (const [line] of text.matchAll(LINE)) {
		if (ASCII_WORD.test(line) && !line.includes('<')) rowCount++;
	}
	return rowCount;
}

/** The one sheet of a CSV file, whatever its separator and line ends. */
export function readDelimited(content, countHeadings) {
	const text = content.replace(/\r\n?/g, '\n').trimEnd();
	const rows = [];
	let number = 0;
	Papa.parse(text, {
		...OPTIONS,
		delimiter: separatorOf(text, countHeadings),
		step({ data, errors }) {
			number++;
			if (errors.length > 0) throw invalid('stray_quote', { params: { row: number } });
			if (data.some(isFilled))
				rows.push({ number, cells: data.slice(0, MAX_COLUMNS).map(unquote) });
			checkRowCount(rows.length - HEADER_SEARCH_ROWS);
		},
	});
	return { rows, isDelimited: true };
}
