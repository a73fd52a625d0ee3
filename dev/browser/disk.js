import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('gramlekha-photos', 'values');

const photo = (name) => get(name, store);
const toBlob = (bytes) => new Response(bytes).blob();

async function writePhoto(name, bytes) {
	await set(name, new File([await toBlob(bytes)], name, { type: 'image/jpeg' }), store);
}

/** device/disk.js for a browser: photos sit in IndexedDB, and a shared file is a download. */
export const disk = {
	photo,
	async photoUri(name) {
		const file = await photo(name);
		return file ? URL.createObjectURL(file) : null;
	},
	adoptPhoto: async (name, uri) => writePhoto(name, (await fetch(uri)).body),
	writePhoto,
	removePhoto: (name) => del(name, store),
	pickedFile: ({ file }) => file,
	async share(name, bytes) {
		const href = URL.createObjectURL(await toBlob(bytes));
		Object.assign(document.createElement('a'), { href, download: name }).click();
	},
};
