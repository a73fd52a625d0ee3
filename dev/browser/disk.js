import { createStore, del, get, set } from 'idb-keyval';

const photos = createStore('gramlekha-photos', 'values');

const open = async (uri) => (await fetch(uri)).blob();
const findPhoto = async (name) => (await get(name, photos)) ?? null;
const storePhoto = (name, file) =>
	set(name, new File([file], name, { type: 'image/jpeg' }), photos);

/** device/disk.js for a browser: photos sit in IndexedDB, and a shared file is a download. */
export const disk = {
	open,
	copy: async (uri, name) => new File([await open(uri)], name),
	async receive(name, produce) {
		const chunks = [];
		await produce((bytes) => chunks.push(bytes));
		return new File(chunks, name);
	},
	async share(file) {
		const link = document.createElement('a');
		Object.assign(link, { href: URL.createObjectURL(file), download: file.name }).click();
	},
	keepPhoto: storePhoto,
	cachePhoto: storePhoto,
	findPhoto,
	async getPhotoUri(name) {
		const file = await findPhoto(name);
		return file && URL.createObjectURL(file);
	},
	removePhoto: (name) => del(name, photos),
};
