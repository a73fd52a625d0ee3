import { randomUUID } from 'node:crypto';

import { openPhone } from './phone.js';

/** A worker whose ids are fixed, because the stored fixture names them. */
const WORKER = {
	user: { id: '0b5f6e0a-3c1d-4e7b-9a42-6d8c1f2e7a10', name: 'Anita Toppo', role: 'field' },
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
export async function openOfflinePhone(values) {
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
	const phone = await openPhone({ api, person: WORKER, values });
	phone.receive = (records) => {
		pages.push(records);
		return phone.sync();
	};
	return phone;
}
