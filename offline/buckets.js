/**
 * A bucket is a named set of items with ids. Its own key holds how many parts it has, and
 * `<key>#0`, `<key>#1`... hold the parts. Buckets are read on demand and then kept in memory.
 */
import { indexById, unique } from '../lib/collections.js';
import { StoreError } from './errors.js';
import { planParts } from './parts.js';

/** The buckets under a key prefix. Callers take turns: see database.js. */
export function createBuckets(storage, prefix) {
	const loaded = new Map();
	const recentlyUsed = new Set();
	const headKey = (name) => prefix + name;
	const partKey = (name, index) => `${prefix}${name}#${index}`;
	const partKeys = (name, length) => Array.from({ length }, (_, index) => partKey(name, index));
	const readKeys = async (keys) => new Map(keys.length > 0 ? await storage.multiGet(keys) : []);

	/** A Map from each of `names` to its parts, read from storage. */
	async function readParts(names) {
		const heads = await readKeys(names.map(headKey));
		const getPartKeys = (name) => partKeys(name, Number(heads.get(headKey(name)) ?? 0));
		const texts = await readKeys(names.flatMap(getPartKeys));
		const parsePart = (key) => ({
			items: JSON.parse(texts.get(key)),
			length: texts.get(key).length,
		});
		return new Map(names.map((name) => [name, getPartKeys(name).map(parsePart)]));
	}

	async function load(names) {
		names.forEach((name) => recentlyUsed.add(name));
		const missing = unique(names).filter((name) => !loaded.has(name));
		if (missing.length === 0) return;
		for (const [name, parts] of await readParts(missing)) loaded.set(name, { parts });
	}

	/** The committed items of the buckets in `names`, read from storage and not kept in memory. */
	async function readUncached(names) {
		const partsByName = await readParts(names);
		return [...partsByName.values()].flat().flatMap(({ items }) => items);
	}

	/** The items of a loaded bucket: the same array until the bucket changes. */
	function all(name) {
		const bucket = loaded.get(name);
		return (bucket.items ??= [].concat(...bucket.parts.map(({ items }) => items)));
	}

	const get = (name, id) => (loaded.get(name).byId ??= indexById(all(name))).get(id);

	function planBucket([name, edits]) {
		const before = loaded.get(name).parts;
		const { parts, writes } = planParts(before, edits);
		const pairs = writes.map(([index, json]) => [partKey(name, index), json]);
		const unused = partKeys(name, before.length).slice(parts.length);
		if (parts.length !== before.length) pairs.push([headKey(name), String(parts.length)]);
		if (parts.length === 0 && before.length > 0) unused.push(headKey(name));
		return { name, parts, pairs, unused };
	}

	/** Stores the edits of several buckets in one `multiSet`, and only then shows them in memory. */
	async function commit(editsByBucket) {
		await load([...editsByBucket.keys()]);
		const plans = [...editsByBucket].map(planBucket);
		const pairs = plans.flatMap((plan) => plan.pairs);
		if (pairs.length === 0) return;
		try {
			await storage.multiSet(pairs);
		} catch (cause) {
			throw new StoreError('storage_full', cause);
		}
		for (const { name, parts } of plans) loaded.set(name, { parts });
		// Nothing points to these keys any more, so failing to remove them costs only space.
		const unused = plans.flatMap((plan) => plan.unused);
		if (unused.length > 0) await Promise.allSettled([storage.multiRemove(unused)]);
	}

	/**
	 * Frees the buckets for which `shouldUnload(name, isRecent)` is true. `isRecent` tells whether
	 * the bucket was passed to `load` or `commit` since the previous call.
	 */
	function unload(shouldUnload) {
		for (const name of [...loaded.keys()]) {
			if (shouldUnload(name, recentlyUsed.has(name))) loaded.delete(name);
		}
		recentlyUsed.clear();
	}

	return { load, readUncached, isLoaded: (name) => loaded.has(name), all, get, commit, unload };
}
