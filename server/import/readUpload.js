import { invalid } from '../errors.js';
import { checkRowCount, excerpt, isFilled } from './bounds.js';
import { RowProblem } from './cells.js';
import { KINDS } from './kinds.js';
import { readSheets } from './sheets.js';
import { slicesOf } from './slices.js';
import { headerFinder, missingColumn, tableOf } from './table.js';
import { meansTotal } from './words.js';

const BIRTH_FIELDS = ['birthYear', 'birthDate', 'age'];

/** A header repeated on each page, and rows with only a serial number are no records. */
function recordRowsOf({ rows, columns }) {
	const used = columns.filter(({ field }) => field);
	return rows.filter(
		({ cells }) =>
			used.some(({ field }) => isFilled(cells[field])) &&
			!used.every(({ field, heading }) => excerpt(cells[field]) === heading),
	);
}

/** A problem with the heading and the text of the cell that caused it. */
function locate(problem, cells, columns) {
	const sources = problem.field === 'birthYear' ? BIRTH_FIELDS : [problem.field];
	const present = sources.filter((field) => field in cells);
	const source = present.find((field) => isFilled(cells[field])) ?? present[0];
	if (!source) return { ...problem };
	const { heading } = columns.find(({ field }) => field === source);
	return { ...problem, column: heading, value: excerpt(cells[source]) };
}

function readRows(rows, { columns, readRow, sheet }) {
	return rows.flatMap(({ number, cells, overflows, firstText }) => {
		try {
			if (overflows) throw new RowProblem('extra_cells');
			return { sheet, number, ...readRow(cells) };
		} catch (problem) {
			if (!(problem instanceof RowProblem)) throw problem;
			if (meansTotal(excerpt(firstText))) return [];
			return { sheet, number, problem: locate(problem, cells, columns) };
		}
	});
}

function* readRowBatches(tables, kind, context) {
	let rowCount = 0;
	for (const table of tables) {
		const readRow = kind.reader(context, table);
		const sheet = tables.length > 1 ? table.name : undefined;
		for (const slice of slicesOf(table.rows)) {
			const rows = readRows(slice, { columns: table.columns, readRow, sheet });
			rowCount += rows.length;
			yield rows;
		}
	}
	if (rowCount === 0) throw invalid('file_empty');
}

/** Every visible sheet that has the needed columns. If none has, the nearest one's lack is named. */
function listsAmong(sheets, findHeader) {
	const headed = sheets
		.filter(({ isHidden }) => !isHidden)
		.map((sheet) => ({ sheet, header: findHeader(sheet) }))
		.sort((a, b) => a.header.missing.length - b.header.missing.length);
	const [lacking] = headed[0]?.header.missing ?? [];
	if (lacking) throw missingColumn(lacking);
	return headed
		.filter(({ header }) => header.missing.length === 0)
		.map(({ sheet, header }) => tableOf(sheet, header))
		.map((table) => ({ ...table, rows: recordRowsOf(table) }));
}

/**
 * Reads a file as a kind of list, without the database.
 *
 * @param {object} context `{ rules, villages, registeredOn }`
 * @returns how its `sheets` were read, the names of `otherSheets`, and `rowBatches`, a lazy
 *   iterator of row arrays. A row has a `number`, either clean records or a `problem`, and its
 *   `sheet` if there are several.
 */
export async function readUpload(bytes, kindName, context) {
	const kind = KINDS[kindName];
	const { countHeadings, findHeader } = headerFinder(kind);
	const sheets = await readSheets(bytes, countHeadings);
	const tables = listsAmong(sheets, findHeader);
	checkRowCount(tables.reduce((sum, table) => sum + table.rows.length, 0));

	const readNames = tables.map(({ name }) => name);
	return {
		sheets: tables.map(({ name, headerRow, columns }) => ({ name, headerRow, columns })),
		otherSheets: sheets.map(({ name }) => name).filter((name) => !readNames.includes(name)),
		rowBatches: readRowBatches(tables, kind, context),
	};
}
