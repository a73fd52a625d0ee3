/** A Map from each key to the items that have it, in their order. */
export function groupBy(items, keyOf) {
	const groups = new Map();
	for (const item of items) {
		const key = keyOf(item);
		if (groups.has(key)) groups.get(key).push(item);
		else groups.set(key, [item]);
	}
	return groups;
}

/** A Map from each item's id to the item. */
export const indexById = (items) => new Map(items.map((item) => [item.id, item]));

/** The items without repeats, in their order. */
export const unique = (items) => [...new Set(items)];
