import { z } from 'zod';

import { LIMITS } from '../constants/limits.js';
import { addressOf, expectShape } from './client.js';
import { asRequest } from './transfers.js';

const recordSchema = z.object({ id: z.string(), updatedAt: z.string() });
const itemSchema = z.object({ entity: z.string(), record: recordSchema });
const pageSchema = z.object({ items: z.array(itemSchema) });
const resultsSchema = z.object({ results: z.array(z.object({ result: z.string() })) });

const dataOf = async (schema, request) => expectShape(schema, (await request).data);

/** A page of what waits for review, for `{ village?, tool?, after? }`. */
export const getQueue = (client, params) => dataOf(pageSchema, client.get('/review', { params }));

/** A page of retired records, for `{ village?, entity?, after? }`. */
export const getRetired = (client, params) =>
	dataOf(pageSchema, client.get('/retired', { params }));

/** One record with all that a reviewer needs to judge it. */
export const getReviewItem = (client, id) => dataOf(itemSchema, client.get(`/review/${id}`));

/** A record's versions and conflicting copies. */
export const getHistory = (client, id) => dataOf(itemSchema, client.get(`/records/${id}/history`));

/** Approves, returns, retires or restores the given version of a record. */
export const reviewRecord = (client, { action, record: { id, updatedAt }, comment }) =>
	dataOf(recordSchema, client.post(`/records/${id}/${action}`, { updatedAt, comment }));

/** Approves the given versions, as many in each request as the server takes. Gives their results. */
export async function approveRecords(client, records) {
	const left = records.map(({ id, updatedAt }) => ({ id, updatedAt }));
	const results = [];
	while (left.length > 0) {
		const body = { records: left.splice(0, LIMITS.pushChanges) };
		results.push(...(await dataOf(resultsSchema, client.post('/review/approve', body))).results);
	}
	return results;
}

/** Brings a story's photo into the device's `photos`, and gives its address there. */
export const downloadPhoto = (client, photos, storyId, name) =>
	asRequest(client, photos.download(name, addressOf(client, `/stories/${storyId}/photos/${name}`)));
