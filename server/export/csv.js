import Papa from 'papaparse';
import pg from 'pg';
import { to as copyTo } from 'pg-copy-streams';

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

/** SQL that gives a text as `toCsv` writes it: with an apostrophe if it would run as a formula. */
export const asInertText = (sql) =>
	`CASE WHEN ${sql} ~ ${pg.escapeLiteral(FORMULA_START.source)} THEN '''' || (${sql}) ELSE ${sql} END`;

/**
 * A query's rows as a CSV file, piece by piece. PostgreSQL writes it, so that a million rows cost
 * the event loop little. The query must pass each text through `asInertText`.
 */
export async function* copyCsv(db, header, sql) {
	// PostgreSQL would cut a long column name short, and ends its lines with a bare line feed.
	yield toCsv([header]).replace(LINE_END, '\n');
	const rows = db.query(copyTo(`COPY (${sql}) TO STDOUT (FORMAT csv)`));
	try {
		// `yield*` would pass a reader's failure on, and so destroy the stream half read.
		for await (const piece of rows.iterator({ destroyOnReturn: false })) yield piece;
	} finally {
		// The connection takes no other command until the rest has been read.
		rows.on('error', () => {}).resume();
	}
}
