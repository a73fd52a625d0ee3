import chardet from 'chardet';
import iconv from 'iconv-lite';

import { invalid, Refusal } from '../errors.js';
import { checkRowCount, HEADER_SEARCH_ROWS } from './bounds.js';
import { estimateRowCount, readDelimited } from './delimited.js';
import { unpack } from './unpack.js';
import { readWorkbook } from './workbook.js';

const XLSX_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';
// Government portals give out web pages and XML under the name .xls.
const MARKUP = /^\s*<[!?a-z]/i;
const PDF_OR_PHOTO = /^(25504446|ffd8ff|89504e47)/;

async function readByContent(bytes, countHeadings) {
	const signature = bytes.toString('hex', 0, 4);
	if (signature === XLSX_SIGNATURE) return readWorkbook(await unpack(bytes));
	if (signature === XLS_SIGNATURE) return readWorkbook(bytes);
	if (PDF_OR_PHOTO.test(signature)) throw invalid('file_unreadable');
	// Charset detection takes seconds on a large file, so the row limit is checked first.
	checkRowCount(estimateRowCount(bytes) - HEADER_SEARCH_ROWS);
	const text = iconv.decode(bytes, chardet.detect(bytes));
	return MARKUP.test(text) ? readWorkbook(text) : [readDelimited(text, countHeadings)];
}

/**
 * The sheets of a file that hold anything, as `{ name?, rows: [{ number, cells }] }`. Cells are
 * text, blank rows are left out, and `number` is the one that a spreadsheet shows.
 *
 * @param {Function} countHeadings how many of a row's cells are known headings
 */
export async function readSheets(bytes, countHeadings) {
	try {
		return (await readByContent(bytes, countHeadings)).filter(({ rows }) => rows.length > 0);
	} catch (error) {
		if (error instanceof Refusal) throw error;
		throw invalid(/password|encrypt/i.test(error.message) ? 'file_locked' : 'file_unreadable');
	}
}
