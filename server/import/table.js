import { groupBy } from '../../lib/collections.js';
import { invalid } from '../errors.js';
import { excerpt, HEADER_SEARCH_ROWS, isFilled } from './bounds.js';
import { headingMatcher, titleOf } from './headings.js';
import { wordsOf } from './spelling.js';
import { isOtherLandUnit } from './words.js';

const LONGEST_HEADING = 200;

/** Of the columns that could hold a field, the best. Two that are as good need the user's word. */
function bestColumn(candidates) {
	const [best, next] = candidates.toSorted((a, b) => a.rank - b.rank);
	if (next?.rank !== best.rank) return best;
	throw invalid('column_twice', { params: { first: best.heading, second: next.heading } });
}

/** A unit may stand in the heading, in a group heading above it, or in a row of units below. */
function checkLandUnit(rows, headerPlace, { index }) {
	const heading = rows
		.slice(Math.max(headerPlace - 1, 0), headerPlace + 2)
		.map(({ cells }) => excerpt(cells[index]))
		.find((text) => !/^\p{N}/u.test(text) && wordsOf(text).some(isOtherLandUnit));
	if (heading) throw invalid('land_unit', { field: 'landAcres', params: { heading } });
}

/** Whether the row under the header carries it on, with units or the names of part columns. */
function continuesHeader({ cells }, used) {
	const stated = used.filter(
		({ index, heading }) => !['', heading].includes(excerpt(cells[index])),
	);
	const isData = ({ field, index }) => field === 'village' || /\p{N}/u.test(cells[index]);
	return stated.length < used.length / 2 && !stated.some(isData);
}

/** "Land" over "Irrigated" and "Dry" would be read as its first part alone. */
function checkUnsplit(header, parts, used) {
	const split = used.find(
		({ index }) =>
			!isFilled(header[index + 1]) && isFilled(parts[index]) && isFilled(parts[index + 1]),
	);
	if (split) throw invalid('column_split', { params: { heading: split.heading } });
}

/** The refusal of a sheet that lacks a column. */
export const missingColumn = (field) =>
	invalid('column_missing', {
		field,
		params: { english: titleOf(field, 'en'), hindi: titleOf(field, 'hi') },
	});

/** Finds the header of a kind of list: `{ countHeadings(cells), findHeader(sheet) }`. */
export function headerFinder(kind) {
	const match = headingMatcher(kind);
	const matchesIn = (cells) =>
		cells.flatMap((cell, index) => {
			const found = cell && cell.length <= LONGEST_HEADING && match(cell);
			return found ? [{ ...found, index, heading: excerpt(cell) }] : [];
		});
	const candidatesIn = (cells) => groupBy(matchesIn(cells), ({ field }) => field);

	/** The row that names the most fields, and the needed fields that it is `missing`. */
	function findHeader({ rows }) {
		const best = rows
			.slice(0, HEADER_SEARCH_ROWS)
			.map(({ cells }, place) => ({ place, candidates: candidatesIn(cells) }))
			.reduce((most, row) => (row.candidates.size > most.candidates.size ? row : most));
		const unmet = kind.needs.filter(
			(fields) => !fields.some((field) => best.candidates.has(field)),
		);
		return { ...best, missing: unmet.map(([field]) => field) };
	}

	return { countHeadings: (cells) => candidatesIn(cells).size, findHeader };
}

/**
 * A sheet below its header: `{ name, headerRow, columns: [{ heading, field }], rows }`. Each row's
 * `cells` are keyed by field. A column that is not read has no field.
 */
export function tableOf(sheet, { place, candidates }) {
	const header = sheet.rows[place];
	const used = [...candidates.values()].map(bestColumn);
	const land = used.find(({ field }) => field === 'landAcres');
	if (land) checkLandUnit(sheet.rows, place, land);
	const next = sheet.rows[place + 1];
	const isTwoRows = next !== undefined && continuesHeader(next, used);
	if (isTwoRows) checkUnsplit(header.cells, next.cells, used);

	const fieldAt = new Map(used.map(({ index, field }) => [index, field]));
	const columns = header.cells
		.map((cell, index) => ({ heading: excerpt(cell), field: fieldAt.get(index) ?? null }))
		.filter(({ heading }) => heading);
	const rows = sheet.rows.slice(place + (isTwoRows ? 2 : 1)).map(({ number, cells }) => ({
		number,
		cells: Object.fromEntries(used.map(({ field, index }) => [field, cells[index] ?? ''])),
		firstText: cells.find(isFilled) ?? '',
		overflows: sheet.isDelimited && cells.slice(header.cells.length).some(isFilled),
	}));
	return { name: sheet.name, headerRow: header.number, columns, rows };
}
