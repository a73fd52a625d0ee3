/** The project, its people, villages, indicators and templates, and which villages are held. */
import { LIMITS } from '../constants/limits.js';
import { keepNames } from './changes.js';
import { SETUP_KINDS, setupBucket } from './layout.js';
import { stateOf, updateState } from './state.js';

const collator = new Intl.Collator('en-IN');
const byName = (a, b) => collator.compare(a.name, b.name);

/** What was last pulled. Until the first pull, the user and project come from `session`. */
export function readSetup(db, session) {
	const all = (kind) => db.all(setupBucket(kind));
	const user = { ...session.user, ...db.get(setupBucket('user'), session.user.id) };
	const allVillages = [...all('village')].sort(byName);
	const picked = stateOf(db).pickedVillageIds;
	return {
		user,
		project: all('project')[0] ?? session.project,
		villages: picked ? allVillages.filter(({ id }) => picked.includes(id)) : allVillages,
		allVillages,
		users: all('user'),
		indicators: all('indicator'),
		templates: all('template'),
	};
}

/** The values that `readSetup` depends on. Each keeps its identity until it changes. */
export const setupSources = (db) => [
	stateOf(db).pickedVillageIds,
	...SETUP_KINDS.map((kind) => db.all(setupBucket(kind))),
];

/** Chooses the villages that the phone holds. Without `ids` it holds them all. */
export function pickVillages(tx, ids) {
	if (ids?.length > LIMITS.villagesOnPhone) {
		throw new RangeError(`A phone holds at most ${LIMITS.villagesOnPhone} villages.`);
	}
	updateState(tx, { pickedVillageIds: ids });
	tx.announce('setup');
}

function storeKind(tx, kind, items, restart) {
	const bucket = setupBucket(kind);
	const isWhole = restart || (kind === 'village' && items.length > 0);
	if (isWhole) tx.all(bucket).forEach(({ id }) => tx.remove(bucket, id));
	items.forEach((item) => tx.put(bucket, item));
}

/**
 * Stores the setup that a page brought. When the user's villages pass what a phone can hold,
 * it keeps those that it had until she picks others.
 */
export function applySetup(tx, session, { records, restart }) {
	if (!restart && !SETUP_KINDS.some((kind) => records[kind]?.length > 0)) return;
	const heldBefore = readSetup(tx, session).villages;
	for (const kind of SETUP_KINDS) storeKind(tx, kind, records[kind] ?? [], restart);
	keepNames(
		tx,
		heldBefore.filter(({ id }) => !tx.get(setupBucket('village'), id)),
	);
	const mustPick = readSetup(tx, session).allVillages.length > LIMITS.villagesOnPhone;
	const picked = stateOf(tx).pickedVillageIds ?? heldBefore.map(({ id }) => id);
	pickVillages(tx, mustPick ? picked : undefined);
}
