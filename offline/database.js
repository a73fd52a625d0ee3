/** Reads and all-or-nothing writes over one user's buckets, one at a time and in order. */
import { createBuckets } from './buckets.js';
import { keyPrefix } from './layout.js';

/** Collects edits, and reads as if they had been made. */
function createTransaction(buckets, common) {
	const edits = new Map();
	const topics = new Set();
	const stage = (name, id, item) => edits.set(name, (edits.get(name) ?? new Map()).set(id, item));
	const tx = {
		...common,
		load: buckets.load,
		get(name, id) {
			const staged = edits.get(name)?.get(id);
			return staged === undefined ? buckets.get(name, id) : (staged ?? undefined);
		},
		all(name) {
			const staged = edits.get(name);
			if (!staged) return buckets.all(name);
			const untouched = buckets.all(name).filter(({ id }) => !staged.has(id));
			return untouched.concat([...staged.values()].filter(Boolean));
		},
		/** The items of the buckets in `names`, without loading those that this write leaves alone. */
		async scan(names) {
			const isCached = (name) => buckets.isLoaded(name) || edits.has(name);
			const cachedNames = names.filter(isCached);
			const uncachedItems = await buckets.readUncached(names.filter((name) => !isCached(name)));
			await buckets.load(cachedNames);
			return uncachedItems.concat(...cachedNames.map(tx.all));
		},
		put: (name, item) => stage(name, item.id, item),
		remove: (name, id) => stage(name, id, null),
		announce: (...names) => names.forEach((name) => topics.add(name)),
	};
	return { tx, edits, topics };
}

function createDatabase(buckets, identity) {
	const common = { ...identity, get: buckets.get, all: buckets.all, isLoaded: buckets.isLoaded };
	const listeners = new Set();
	const wanted = new Set();
	let lastTurn = Promise.resolve();

	function inTurn(work) {
		const result = lastTurn.then(work);
		lastTurn = Promise.allSettled([result]);
		return result;
	}

	const reader = {
		...common,
		load(names) {
			names.forEach((name) => wanted.add(name));
			return buckets.load(names);
		},
	};

	return {
		...common,
		read: (work) => inTurn(() => work(reader)),
		write: (work) =>
			inTurn(async () => {
				const { tx, edits, topics } = createTransaction(buckets, common);
				const result = await work(tx);
				await buckets.commit(edits);
				if (topics.size > 0) listeners.forEach((listener) => listener(topics));
				return result;
			}),
		/** Frees the buckets that only writes have needed, such as the history that a pull brought. */
		trim: () => inTurn(() => buckets.unload((name) => !wanted.has(name))),
		/** Like `trim`, but keeps the buckets used since the last trim, which the next write may reuse. */
		trimStale: () =>
			inTurn(() => buckets.unload((name, isRecent) => !wanted.has(name) && !isRecent)),
		subscribe(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
	};
}

const openDatabases = new WeakMap();

/**
 * A user's database. Opening it twice gives the same one, because a second cache could write
 * stale parts over newer ones, for example when a GPS fix arrives after she signed in again.
 */
export function openDatabase(storage, userId, newId) {
	if (!openDatabases.has(storage)) openDatabases.set(storage, {});
	return (openDatabases.get(storage)[userId] ??= createDatabase(
		createBuckets(storage, keyPrefix(userId)),
		{ userId, launchId: newId() },
	));
}
