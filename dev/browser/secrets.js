import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('gramlekha-secrets', 'values');

function checked(key) {
	if (!/^[\w.-]+$/.test(key))
		throw new Error(`Android's secure store would refuse the key "${key}".`);
	return key;
}

/** The secure store's calls and its rule for keys, with no encryption. */
export const secrets = {
	get: async (key) => (await get(checked(key), store)) ?? null,
	set: async (key, value) => set(checked(key), value, store),
	remove: async (key) => del(checked(key), store),
};
