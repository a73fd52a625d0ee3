import { LAYOUT_VERSION, STATE } from './layout.js';

const INITIAL = { id: STATE, version: LAYOUT_VERSION };

/**
 * Where this phone stands: `{ version, cursor?, more?, restart?, pickedVillageIds?, clockCheck?,
 * lastSyncedAt? }`.
 */
export const stateOf = (db) => db.get(STATE, STATE) ?? INITIAL;

export const updateState = (tx, changes) => tx.put(STATE, { ...stateOf(tx), ...changes });

/** Makes sure that whatever is written first carries the layout's version. */
export function stampVersion(tx) {
	if (!tx.get(STATE, STATE)) tx.put(STATE, INITIAL);
}
