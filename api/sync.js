import { z } from 'zod';

import { ENTITY_NAMES } from '../schemas/entities.js';
import { addressOf, ApiError, expectShape, readReply } from './client.js';

const PHOTO_TIMEOUT_MS = 180_000;

/** A batch can shrink but a record cannot, so its longest gets the time that it takes on 2G. */
const MS_PER_CHARACTER = 1.5;
const extraTimeFor = (changes) =>
	Math.round(
		MS_PER_CHARACTER * Math.max(...changes.map((change) => JSON.stringify(change).length)),
	);

const id = z.string();
const copySchema = z.object({ id, villageId: id, updatedAt: z.string() });

const pushSchema = z.object({
	results: z.array(
		z.discriminatedUnion('result', [
			z.object({ result: z.literal('synced'), updatedAt: z.string() }),
			z.object({ result: z.literal('conflict'), server: copySchema }),
			z.object({ result: z.literal('rejected'), reason: z.object({ code: z.string() }) }),
		]),
	),
	cursor: z.string().nullish(),
});

const pullSchema = z.object({
	records: z
		.object(Object.fromEntries(ENTITY_NAMES.map((name) => [name, z.array(copySchema).optional()])))
		.catchall(z.array(z.object({ id }))),
	removed: z.array(id),
	cursor: z.string(),
	more: z.boolean(),
	remaining: z.number(),
	restart: z.enum(['scope', 'restored']).nullish(),
	serverTime: z.iso.datetime(),
});

const answersEach = (changes, results) =>
	results.length === changes.length &&
	results.every((result, index) => result.id === changes[index].record.id);

/** The requests of a sync. `photos` is the device's photo store. */
export const syncApi = (client, photos) => ({
	async push({ since, changes }, signal) {
		const timeout = client.defaults.timeout + extraTimeFor(changes);
		const { data } = await client.post('/sync/push', { since, changes }, { signal, timeout });
		const { results } = expectShape(pushSchema, data);
		if (!answersEach(changes, results)) throw new ApiError({ code: 'bad_reply' });
		return data;
	},

	/** Leaving out `villageIds` asks for all of the user's villages. */
	async pull({ since, limit, villageIds }, signal) {
		const villages = villageIds?.length === 0 ? 'none' : villageIds?.join(',');
		const params = { since, limit, villages };
		const { data } = await client.get('/sync/pull', { params, signal });
		return expectShape(pullSchema, data);
	},

	/** Does nothing for a photo that another phone took, since that phone sends it. */
	async uploadPhoto(storyId, name) {
		const address = addressOf(client, `/stories/${storyId}/photos`);
		if (!(await photos.uri(name))) return;
		readReply(client, await photos.upload(name, { ...address, timeout: PHOTO_TIMEOUT_MS }));
	},
});
