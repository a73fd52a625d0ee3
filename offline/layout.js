/** The names of the buckets that one user's data is kept in. docs/sync.md describes each. */
import { ENTITIES } from '../schemas/entities.js';
import { TOOLS } from '../schemas/entry.js';

/** Raise this, and convert what is stored when the store opens, if any stored shape changes. */
export const LAYOUT_VERSION = 1;

export const STATE = 'state';
export const MANIFEST = 'manifest';
export const UNSENT = 'unsent';
export const DRAFTS = 'drafts';
export const RETURNED = 'returned';
export const SEEN = 'seen';

export const SETUP_KINDS = ['project', 'user', 'village', 'indicator', 'template'];

export const setupBucket = (kind) => `setup/${kind}`;
export const placesBucket = (entity) => `places/${entity}`;
export const latestBucket = (toolCode, villageId) => `latest/${toolCode}/${villageId}`;

/** What is read when the store opens. None of it grows with history. */
export const START_UP = [STATE, MANIFEST, UNSENT, ...SETUP_KINDS.map(setupBucket)];

/** What every storage key of a user begins with. */
export const keyPrefix = (userId) => `store/${userId}/`;

/** A shelf holds the server's copies of one record type, or of one monthly tool. */
export const shelfOf = (entity, { toolCode }) =>
	entity === 'entry' ? `entry.${toolCode}` : entity;

/** The shelves of a record type, or only that of the given tool. */
export function shelvesOf(entity, toolCode) {
	const toolCodes = entity === 'entry' && !toolCode ? Object.keys(TOOLS) : [toolCode];
	return toolCodes.map((code) => shelfOf(entity, { toolCode: code }));
}

/** The bucket of a shelf for a village and, for activities, a month. */
export const shelfBucket = (shelf, villageId, month) =>
	month ? `${shelf}/${villageId}/${month}` : `${shelf}/${villageId}`;

/** The month of an activity. A register has none. */
export const monthOf = (entity, record) => ENTITIES[entity].monthOf?.(record);

/** The bucket in which the server's copy of a record belongs. */
export const bucketOf = (entity, record) =>
	shelfBucket(shelfOf(entity, record), record.villageId, monthOf(entity, record));
