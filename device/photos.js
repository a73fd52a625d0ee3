import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { download, upload } from '@/device/transfer';

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.7;

const PICKERS = {
	async camera() {
		const { granted } = await ImagePicker.requestCameraPermissionsAsync();
		return granted ? ImagePicker.launchCameraAsync() : null;
	},
	gallery: () => ImagePicker.launchImageLibraryAsync(),
};

async function shrinkToJpeg({ uri, width, height }) {
	const context = ImageManipulator.manipulate(uri);
	if (Math.max(width, height) > LONGEST_SIDE) {
		context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
	}
	const image = await context.renderAsync();
	const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
	return saved.uri;
}

/** Case story photos, each known by a name such as `<uuid>.jpg` and kept on `disk`. */
export function createPhotos(disk) {
	async function keep(result) {
		const picture = result?.assets?.[0];
		if (!picture) return null;
		const name = `${randomUUID()}.jpg`;
		await disk.adoptPhoto(name, await shrinkToJpeg(picture));
		return name;
	}

	return {
		pick: async (source) => keep(await PICKERS[source]()),
		recover: async () => keep(await ImagePicker.getPendingResultAsync()),
		uri: disk.photoUri,
		remove: disk.removePhoto,
		upload: async (name, request) => upload({ photo: await disk.photo(name) }, request),
		async download(name, request) {
			await download(request, (bytes) => disk.writePhoto(name, bytes));
			return disk.photoUri(name);
		},
	};
}
