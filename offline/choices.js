/** What the user can decide about a conflict or a rejection. A second tap does nothing. */
import { changedFields } from '../schemas/entities.js';
import { closeChange, putChange, removeChange, withRecord } from './changes.js';
import { copyOf } from './copies.js';
import { putDraft, readDraft } from './drafts.js';
import { UNSENT } from './layout.js';
import { mergeRecords } from './merge.js';

const mergeConflict = ({ entity, opened, record, server }) =>
	mergeRecords(entity, { opened, mine: record, theirs: server });

/** An approved copy cannot be replaced, unless it is retired and she is entering its month afresh. */
export function canKeepMine(conflict) {
	const { reviewState, status } = conflict.server;
	return (
		reviewState !== 'approved' ||
		(status === 'retired' && mergeConflict(conflict).status === 'active')
	);
}

/** Sends her changes again, laid over the server's newest copy. */
export function keepMine(tx, id) {
	const { server, ...change } = tx.get(UNSENT, id) ?? {};
	if (!server) return;
	const record = mergeConflict({ ...change, server });
	putChange(tx, { ...withRecord(change, record), opened: server, base: server.updatedAt });
}

/** Gives up her side of a conflict. */
export function takeServer(tx, id) {
	const change = tx.get(UNSENT, id);
	if (change?.server) closeChange(tx, change, change.server);
}

/** Sends a rejected change again as it is. */
export function retry(tx, id) {
	const { rejection, ...change } = tx.get(UNSENT, id) ?? {};
	if (rejection) putChange(tx, change);
}

/** The draft that saving would turn into this change again, unless she typed nothing in it. */
function draftOf({ id, entity, record, opened: start, base, accepted }) {
	const values = { ...record, status: 'active' };
	const opened = base && start ? { ...start, updatedAt: base, syncState: 'local' } : null;
	const hasTyping = accepted || !opened || changedFields(entity, opened, values).length > 0;
	return hasTyping ? { id, entity, values, opened } : null;
}

/** Takes a rejected change out of the queue and keeps what she typed as a draft. */
export async function withdraw(tx, id) {
	const change = tx.get(UNSENT, id);
	if (!change?.rejection) return;
	const copy = await copyOf(tx, change.entity, change.record);
	if (copy && !change.accepted) closeChange(tx, change, copy);
	else removeChange(tx, change);

	// A draft that is already there was typed after this change, so it holds the newer words.
	const draft = (await readDraft(tx, id)) ?? draftOf(change);
	if (draft) putDraft(tx, draft);
}
