/** What the server's answer to a push does to the queue and to the copies. */
import { parentIdOf } from '../schemas/entities.js';
import { closeChange, putChange } from './changes.js';
import { asCopy, copyOf, findCopy, readCopies, swapCopies } from './copies.js';
import { UNSENT } from './layout.js';
import { parentEntityOf } from './lists.js';

/** The server's copy after it accepted a request, as far as the phone can know it. */
function acceptedCopy({ record, baseUpdatedAt }, { updatedAt }, held, userId) {
	const continuesOwn = held?.updatedAt === baseUpdatedAt && held.ownSince !== undefined;
	return asCopy({
		...record,
		updatedAt,
		createdBy: held?.createdBy ?? userId,
		updatedBy: userId,
		ownSince: continuesOwn ? held.ownSince : (baseUpdatedAt ?? ''),
	});
}

async function moveMembers(tx, from, { id, villageId }) {
	const neighbours = await readCopies(tx, 'member', { villageIds: [from] });
	const members = neighbours.filter(({ householdId }) => householdId === id);
	await swapCopies(
		tx,
		'member',
		members.map((before) => ({ before, after: { ...before, villageId } })),
	);
}

/** The server gives a member or an entry its parent's village, whichever the phone sent. */
async function inParentsVillage(tx, entity, copy) {
	const parentEntity = parentEntityOf(entity, copy);
	const parent =
		parentEntity &&
		(await findCopy(tx, parentEntity, parentIdOf(entity, copy), { villageId: copy.villageId }));
	return parent ? { ...copy, villageId: parent.villageId } : copy;
}

async function keepIfNewer(tx, entity, held, copy, holdsVillage) {
	if (held ? held.updatedAt >= copy.updatedAt : !holdsVillage(copy.villageId)) return;
	await swapCopies(tx, entity, [{ before: held, after: copy }]);
	if (entity === 'household' && held && held.villageId !== copy.villageId) {
		await moveMembers(tx, held.villageId, copy);
	}
}

/** Applies the answer to one request, unless its change has been withdrawn since. */
export async function applyAnswer(tx, request, answer, holdsVillage) {
	const { sent, editedSinceSent, rejection, server, tryAgain, ...change } =
		tx.get(UNSENT, request.record.id) ?? {};
	if (sent?.changeId !== request.changeId) return;
	if (answer.result === 'rejected') {
		putChange(tx, editedSinceSent ? change : { ...change, rejection: answer.reason });
		return;
	}

	const held = await copyOf(tx, change.entity, sent.record);
	const isConflict = answer.result === 'conflict';
	const copy = isConflict
		? asCopy(answer.server)
		: await inParentsVillage(tx, change.entity, acceptedCopy(sent, answer, held, tx.userId));
	await keepIfNewer(tx, change.entity, held, copy, holdsVillage);

	if (isConflict) putChange(tx, { ...change, server: copy, tryAgain: editedSinceSent });
	else if (editedSinceSent) {
		const base = change.base === sent.baseUpdatedAt ? copy.updatedAt : change.base;
		putChange(tx, { ...change, opened: copy, base });
	} else closeChange(tx, change, held?.updatedAt >= copy.updatedAt ? held : copy);
}
