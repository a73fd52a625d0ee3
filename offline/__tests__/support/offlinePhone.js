import { randomUUID } from 'node:crypto';

import { openPhone } from './phone.js';

const WORKER = {
	user: { id: randomUUID(), name: 'Anita Toppo', role: 'field' },
	project: { activeFrom: '2024-01-01', settings: { timeZone: 'Asia/Kolkata', lists: {} } },
};

export const RAMPUR = randomUUID();
export const SONPUR = randomUUID();

const VILLAGES = [
	{ id: RAMPUR, name: 'Rampur' },
	{ id: SONPUR, name: 'Sonpur' },
];

const stamp = (record) => ({ updatedAt: '2026-01-01T00:00:00.000Z', ...record });

/** A whole reply to a pull. */
const aPage = (records = {}) => ({
	records: Object.fromEntries(
		Object.entries(records).map(([name, list]) => [name, list.map(stamp)]),
	),
	removed: [],
	cursor: 'cursor',
	more: false,
	remaining: 0,
	serverTime: new Date().toISOString(),
});

/**
 * A phone with no server, for tests of the store alone. Every push is accepted, and
 * `receive({ household: [...] })` hands it records as a pull would.
 */
export async function openOfflinePhone({ person = WORKER, values } = {}) {
	const pages = [];
	const accept = ({ record }) => ({
		id: record.id,
		result: 'synced',
		updatedAt: new Date().toISOString(),
	});
	const api = {
		push: async ({ changes }) => ({ results: changes.map(accept) }),
		pull: async ({ since }) => aPage({ ...(!since && { village: VILLAGES }), ...pages.shift() }),
		uploadPhoto: async () => {},
	};
	const phone = await openPhone({ api, person, values });
	phone.receive = (records) => {
		pages.push(records);
		return phone.sync();
	};
	return phone;
}
