import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { utils, write } from '@e965/xlsx';

export const HEADER =
	'Village,Head name,Category,Phone,Land acres,Member name,Sex,Birth year,Relation';

export const samplePath = (name) =>
	fileURLToPath(new URL(`../fixtures/import/${name}`, import.meta.url));

export const sample = (name) => readFileSync(samplePath(name));

/** The form of an import request, from a file's text or bytes. */
export function importForm(content, fields) {
	const form = new FormData();
	for (const field of Object.entries({ kind: 'households', ...fields })) form.append(...field);
	form.append('file', new Blob([content]), 'list');
	return form;
}

/** Imports a file as an administrator and returns the answer. */
export const importAs = (admin, content, fields) =>
	admin.ok('POST', '/admin/import', importForm(content, { commit: true, ...fields }));

/** A workbook's bytes from `{ [sheet name]: rows }`. `amend(book)` may change it first. */
export function workbookOf(sheets, { bookType = 'xlsx', amend } = {}) {
	const book = utils.book_new();
	for (const [name, rows] of Object.entries(sheets)) {
		utils.book_append_sheet(book, utils.aoa_to_sheet(rows, { dense: true }), name);
	}
	amend?.(book);
	return write(book, { bookType, type: 'buffer', compression: true });
}
