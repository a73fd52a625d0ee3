import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const photo = (name) => new File(Paths.document, name);

async function write(file, bytes) {
	file.create({ overwrite: true });
	await bytes.pipeTo(file.writableStream());
	return file;
}

/** The phone's files and share sheet. */
export const disk = {
	photo,
	photoUri: async (name) => (photo(name).exists ? photo(name).uri : null),
	adoptPhoto: (name, uri) => new File(uri).move(photo(name)),
	writePhoto: (name, bytes) => write(photo(name), bytes),
	async removePhoto(name) {
		if (photo(name).exists) photo(name).delete();
	},
	pickedFile: ({ uri }) => new File(uri),
	share: async (name, bytes) =>
		Sharing.shareAsync((await write(new File(Paths.cache, name), bytes)).uri),
};
