import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { createClient } from '../../../api/client.js';
import { syncApi } from '../../../api/sync.js';
import { openStore } from '../../store.js';
import { createSync } from '../../sync.js';
import { createLink } from './link.js';
import { createWatchedStorage } from './storage.js';

const JPEG = Buffer.from('ffd8ffe000104a464946', 'hex');

function createPhotoRoll() {
	const files = new Map();
	return {
		take(bytes = JPEG) {
			const name = `${randomUUID()}.jpg`;
			files.set(name, bytes);
			return name;
		},
		uri: async (name) => (files.has(name) ? `file:///${name}` : null),
		async upload(name, { url, headers }) {
			const body = new FormData();
			body.append('photo', new Blob([files.get(name)]), name);
			const reply = await fetch(url, { method: 'POST', headers, body });
			return { status: reply.status, body: await reply.text() };
		},
	};
}

/**
 * The real store, engine and client as one `{ user, project, token }` has them. `values` is the
 * phone's storage. A test can change `url`, `token` and `clockError` at any time.
 */
export async function openPhone({ url, api, person, values = new Map() }) {
	const phone = {
		url,
		values,
		token: person.token,
		clockError: 0,
		link: createLink(),
		photos: createPhotoRoll(),

		/** Opens the app afresh from what is stored, as after a kill. */
		async relaunch() {
			const clock = { now: () => Date.now() + phone.clockError };
			const client = createClient({ baseUrl: phone.url, getToken: () => phone.token });
			const storage = createWatchedStorage(values);
			const store = await openStore({ ...person, storage, clock, newId: randomUUID });
			const engine = createSync({
				store,
				clock,
				api: phone.link.wrap(api ?? syncApi(client, phone.photos)),
			});
			Object.assign(phone, { client, storage, store, engine });
		},

		/** Runs a sync and gives its problem, if any. */
		async trySync() {
			await phone.engine.run();
			return phone.engine.status().problem;
		},

		sync: async () => assert.equal(await phone.trySync(), null),

		/** Saves new records in one write and gives the first. */
		async add(entity, ...records) {
			await phone.store.save(records.map((record) => ({ entity, record, opened: null })));
			return records[0];
		},

		/** Reads a record as a form does, and gives a function that saves it with some changes. */
		async openForm(entity, { id }) {
			const opened = await phone.store.get(entity, id);
			return (fields, options) =>
				phone.store.save([{ entity, record: { ...opened, ...fields }, opened }], options);
		},

		edit: async (entity, record, fields, options) =>
			(await phone.openForm(entity, record))(fields, options),
		read: (entity, { id }) => phone.store.get(entity, id),
		retire: async (entity, record) => phone.store.retire(entity, await phone.read(entity, record)),
		listIds: async (entity, filter) => (await phone.store.list(entity, filter)).map(({ id }) => id),

		/** For each unsent record, the reason that it was rejected or else its state. */
		waiting: () =>
			phone.store.unsent().map(({ syncState, rejection }) => rejection?.code ?? syncState),
	};
	await phone.relaunch();
	return phone;
}
