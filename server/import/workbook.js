import { read } from '@e965/xlsx';

import { isFilled } from './bounds.js';

const OPTIONS = {
	dense: true,
	cellDates: true,
	cellText: false,
	cellHTML: false,
	cellFormula: false,
	// In a web page saved as .xls, text stays as it was written.
	raw: true,
};
// A spreadsheet shows this many digits, and hides the rounding noise of a formula beyond them.
const SHOWN_DIGITS = 15;

function textOf(cell) {
	if (cell?.t === 'e') return '#ERROR!';
	const value = cell?.v ?? '';
	if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#ERROR!';
	return String(typeof value === 'number' ? Number(value.toPrecision(SHOWN_DIGITS)) : value);
}

/** A cell merged down over a family's rows belongs to each of them. */
function fillMerges(rows, merges) {
	const placeOf = new Map(rows.map(({ number }, place) => [number - 1, place]));
	for (const { s: start, e: end } of merges) {
		const top = placeOf.get(start.r);
		for (let place = top + 1; rows[place]?.number <= end.r + 1; place++) {
			rows[place].cells[start.c] = rows[top].cells[start.c] ?? '';
		}
	}
}

function rowsOf(sheet = {}) {
	const rows = (sheet['!data'] ?? [])
		.map((cells, index) => ({ number: index + 1, cells: cells.map(textOf) }))
		.filter(({ cells }) => cells.some(isFilled));
	if (sheet['!merges']) fillMerges(rows, sheet['!merges']);
	return rows;
}

/** The sheets of a workbook, given as bytes or as the text of a web page. */
export function readWorkbook(content) {
	const book = read(content, {
		...OPTIONS,
		type: typeof content === 'string' ? 'string' : 'buffer',
	});
	return book.SheetNames.map((name, index) => ({
		name,
		isHidden: Boolean(book.Workbook?.Sheets?.[index]?.Hidden),
		rows: rowsOf(book.Sheets[name]),
	}));
}
