import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

// Android empties the cache when space is short, so photos live with the app's documents.
const photoFolder = () => new Directory(Paths.document, 'photos');

async function photo(name) {
	const file = new File(photoFolder(), name);
	return file.exists ? file : null;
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

	async keepPhoto(name, file) {
		photoFolder().create({ idempotent: true });
		await file.move(new File(photoFolder(), name), { overwrite: true });
	},
	photo,
	photoUri: async (name) => (await photo(name))?.uri ?? null,
	removePhoto: async (name) => (await photo(name))?.delete(),
};
