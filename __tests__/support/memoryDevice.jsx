import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from '@/dev/memoryStorage';

function memorySecrets() {
	const values = new Map();
	return {
		get: async (key) => values.get(key) ?? null,
		set: async (key, value) => void values.set(key, value),
		remove: async (key) => void values.delete(key),
	};
}

function switchableNetwork() {
	const listeners = new Set();
	let isOnline = true;
	return {
		subscribe(listener) {
			listeners.add(listener);
			listener(isOnline);
			return () => listeners.delete(listener);
		},
		setOnline(next) {
			isOnline = next;
			listeners.forEach((listener) => listener(next));
		},
	};
}

const mocks = (...names) =>
	Object.fromEntries(names.map((name) => [name, jest.fn(async () => null)]));

/**
 * A device for screen tests. `network.setOnline(bool)` tells the app of a change in the connection.
 * Location, photos and files are Jest mocks that give null, as when the user refuses or backs out.
 */
export const createMemoryDevice = (apiUrl) => ({
	apiUrl,
	storage: createMemoryStorage(),
	secrets: memorySecrets(),
	network: switchableNetwork(),
	location: mocks('capture'),
	photos: mocks('pick', 'recover', 'uri', 'remove', 'upload', 'download'),
	files: mocks('pick', 'upload', 'downloadAndShare'),
	newId: randomUUID,
});
