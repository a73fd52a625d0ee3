import { addressOf, readReply } from './client.js';

/** Fetches a file through the device's `files` and offers it to other apps under `name`. */
export async function shareDownload(client, files, { path, params, name }) {
	try {
		await files.downloadAndShare({ ...addressOf(client, path, params), name });
	} catch (error) {
		if (error.code === 'refused') readReply(client, error);
		throw error;
	}
}
