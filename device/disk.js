import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const PHOTO_DIRECTORY = 'photos';

async function findPhoto(name) {
	const files = [Paths.document, Paths.cache].map((root) => new File(root, PHOTO_DIRECTORY, name));
	return files.find((file) => file.exists) ?? null;
}

async function movePhoto(file, root, name) {
	const directory = new Directory(root, PHOTO_DIRECTORY);
	directory.create({ idempotent: true });
	await file.move(new File(directory, name), { overwrite: true });
}

/** The phone's files and share sheet. Every file that it gives can be a part of a form. */
export const disk = {
	open: async (uri) => new File(uri),

	/** A temporary copy with the given name. */
	async copy(uri, name) {
		const copy = new File(Paths.cache, name);
		await new File(uri).copy(copy, { overwrite: true });
		return copy;
	},

	/** A temporary file of all the bytes that `produce(write)` writes. If that fails, none is left. */
	async receive(name, produce) {
		const file = new File(Paths.cache, name);
		file.create({ overwrite: true });
		const handle = file.open();
		try {
			await produce((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
		} catch (error) {
			file.delete();
			throw error;
		}
		return file;
	},

	share: (file) => Sharing.shareAsync(file.uri),

	/** Stores a photo taken on this phone, which may be the only copy, in the document directory. */
	keepPhoto: (name, file) => movePhoto(file, Paths.document, name),

	/** Stores a downloaded photo in the cache directory, which Android clears when storage is low. */
	cachePhoto: (name, file) => movePhoto(file, Paths.cache, name),

	findPhoto,
	getPhotoUri: async (name) => (await findPhoto(name))?.uri ?? null,
	removePhoto: async (name) => (await findPhoto(name))?.delete(),
};
