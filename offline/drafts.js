/** Half-filled forms. They stay on this phone, and a draft's id is its record's. */
import { DRAFTS } from './layout.js';

export async function readDrafts(db) {
	await db.load([DRAFTS]);
	return db.all(DRAFTS);
}

export async function readDraft(db, id) {
	await db.load([DRAFTS]);
	return db.get(DRAFTS, id) ?? null;
}

export function putDraft(tx, draft) {
	tx.put(DRAFTS, draft);
	tx.announce('drafts');
}

export async function removeDraft(tx, id) {
	if (!(await readDraft(tx, id))) return;
	tx.remove(DRAFTS, id);
	tx.announce('drafts');
}
