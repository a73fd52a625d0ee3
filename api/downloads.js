import { addressOf } from './client.js';
import { asRequest } from './transfers.js';

/** Fetches a file through the device's `files` and offers it to other apps under `name`. */
export const shareDownload = (client, files, { path, params, name }) =>
	asRequest(client, files.downloadAndShare({ ...addressOf(client, path, params), name }));
