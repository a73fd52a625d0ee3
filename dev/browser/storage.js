import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';

const store = createStore('gramlekha-storage', 'values');

/** AsyncStorage's calls over IndexedDB, where `multiSet` is one transaction as it is on Android. */
export const storage = {
	getItem: async (key) => (await get(key, store)) ?? null,
	async multiGet(wanted) {
		const values = await getMany(wanted, store);
		return wanted.map((key, index) => [key, values[index] ?? null]);
	},
	multiSet: (pairs) => setMany(pairs, store),
	multiRemove: (unwanted) => delMany(unwanted, store),
	getAllKeys: () => keys(store),
};
