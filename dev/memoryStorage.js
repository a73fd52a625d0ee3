/**
 * AsyncStorage's interface over a Map, for tests. A second storage over the same `values` is
 * the same phone after the app was killed.
 */
export function createMemoryStorage(values = new Map()) {
	return {
		values,
		getItem: async (key) => values.get(key) ?? null,
		getAllKeys: async () => [...values.keys()],
		multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
		multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
		multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
	};
}
