import { LIMITS } from '../../constants/limits.js';
import { tidyLine } from '../../lib/text.js';
import { tooLarge } from '../errors.js';

/** The header must be among this many filled rows at the top of a sheet. */
export const HEADER_SEARCH_ROWS = 50;
export const MAX_COLUMNS = 16_384;

export const isFilled = (cell = '') => cell !== '' && tidyLine(cell) !== '';

/** A cell's text as a message quotes it. */
export const excerpt = (cell = '') => tidyLine(cell.slice(0, LIMITS.nameLength.max));

/** Refuses a file with more rows than the limit. */
export function checkRowCount(count) {
	if (count > LIMITS.importRows) throw tooLarge('too_many_rows');
}
