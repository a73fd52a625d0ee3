import { createMemoryStorage } from '../../../dev/memoryStorage.js';

const lengthOf = (pairs) => pairs.reduce((sum, [, value]) => sum + (value?.length ?? 0), 0);

/**
 * In-memory storage that counts the characters read and written, and refuses every write once
 * `writesLeft` reaches 0, as a full phone does. To what is stored, that is also how a kill looks.
 */
export function createWatchedStorage(values) {
	const memory = createMemoryStorage(values);
	const storage = { ...memory, writesLeft: Infinity, read: 0, written: 0 };

	function spendWrite() {
		if (storage.writesLeft <= 0) throw new Error('database or disk is full');
		storage.writesLeft -= 1;
	}

	return Object.assign(storage, {
		async multiGet(keys) {
			const pairs = await memory.multiGet(keys);
			storage.read += lengthOf(pairs);
			return pairs;
		},
		async multiSet(pairs) {
			spendWrite();
			storage.written += lengthOf(pairs);
			await memory.multiSet(pairs);
		},
		async multiRemove(keys) {
			spendWrite();
			await memory.multiRemove(keys);
		},
	});
}
