import Papa from 'papaparse';

// Without this mark, Excel shows Hindi as nonsense.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
// Papa's own pattern misses a formula that has a line break in it.
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

const toLines = (rows) =>
	Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START }) + LINE_END;

/**
 * A CSV file from rows of cells, the header first. Text that a spreadsheet would run as a
 * formula gets an apostrophe before it. Numbers stay numbers, and null is an empty cell.
 */
export const toCsv = (rows) => BYTE_ORDER_MARK + toLines(rows);

/** `toCsv` piece by piece, for rows that arrive in batches. */
export async function* streamCsv(header, batches) {
	yield toCsv([header]);
	for await (const rows of batches) yield toLines(rows);
}
