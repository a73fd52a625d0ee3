import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { DeviceError } from '@/device/errors';
import { download, upload } from '@/device/transfer';

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.7;

// The camera asks for its own permissions, and Android's photo picker needs none.
const PICKERS = {
	camera: () =>
		ImagePicker.launchCameraAsync().catch((cause) => {
			const denied = cause.code === 'ERR_USER_REJECTED_PERMISSIONS';
			throw denied ? new DeviceError('camera_denied', { cause }) : cause;
		}),
	gallery: () => ImagePicker.launchImageLibraryAsync(),
};

async function shrinkToJpeg({ uri, width, height }) {
	const context = ImageManipulator.manipulate(uri);
	if (Math.max(width, height) > LONGEST_SIDE) {
		context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
	}
	const image = await context.renderAsync();
	const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
	// Bitmaps are large, and a cheap phone cannot wait for the garbage collector.
	context.release();
	image.release();
	return saved.uri;
}

/** Case story photos, each known by a name such as `<uuid>.jpg` and kept on `disk`. */
export function createPhotos(disk) {
	async function keep(pickerResult) {
		const picture = pickerResult?.assets?.[0];
		if (!picture) return null;
		const name = `${randomUUID()}.jpg`;
		await disk.keepPhoto(name, await disk.open(await shrinkToJpeg(picture)));
		return name;
	}

	return {
		/** Takes a picture from the 'camera' or 'gallery'. Gives its name, or null if she backs out. */
		pick: async (source) => keep(await PICKERS[source]()),

		/** The name of a picture taken while Android had closed the app, once; otherwise null. */
		recover: async () => keep(await ImagePicker.getPendingResultAsync()),

		/** An address that an Image can show, or null if the photo is not on this phone. */
		uri: disk.getPhotoUri,

		remove: disk.removePhoto,

		/** Sends the photo as the form part `photo`. Gives `{ status, body }`. */
		async upload(name, request) {
			const photo = await disk.findPhoto(name);
			if (!photo) throw new DeviceError('photo_missing');
			return upload({ photo }, request);
		},

		/** Downloads a photo into the cache and returns its URI. A partial download is discarded. */
		async download(name, request) {
			const file = await disk.receive(randomUUID(), (write) => download(request, write));
			await disk.cachePhoto(name, file);
			return disk.getPhotoUri(name);
		},
	};
}
