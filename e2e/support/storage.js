/** Runs in the page. Joins the IndexedDB values whose keys start with `keyPrefix`. */
async function joinStoredValues(keyPrefix) {
	const awaitRequest = (request) =>
		new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
	const database = await awaitRequest(indexedDB.open('gramlekha-storage'));
	const objectStore = database.transaction('values').objectStore('values');
	const keyRange = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
	const values = await awaitRequest(objectStore.getAll(keyRange));
	database.close();
	return values.join('');
}

/** Returns the text that the app in `page` has stored under keys that start with `keyPrefix`. */
export const readStoredText = (page, keyPrefix = '') => page.evaluate(joinStoredValues, keyPrefix);
