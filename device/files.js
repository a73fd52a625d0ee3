import * as DocumentPicker from 'expo-document-picker';

import { download, upload } from '@/device/transfer';

// A name may hold a user's text, such as a report's title, and must not read as a path or a URL.
const asFileName = (name) => name.replace(/[\s"#%*/:<>?[\\\]^`{|}]+/g, '-');

/** Spreadsheets that the user sends to the server, and exports that she takes from it. */
export function createFiles(disk) {
	return {
		/** Gives `{ name, size, uri }`, or null. Any type: phones disagree on a CSV file's. */
		async pick() {
			const { assets } = await DocumentPicker.getDocumentAsync({ base64: false });
			return assets?.[0] ?? null;
		},

		/** Sends a picked file as the form part `file`, after `fields`. Gives `{ status, body }`. */
		upload: async ({ uri, name }, { fields, ...request }) =>
			upload({ ...fields, file: await disk.copy(uri, asFileName(name)) }, request),

		/** Downloads a file and, only once it is whole, offers it to other apps. */
		downloadAndShare: async ({ name, ...request }) =>
			disk.share(await disk.receive(asFileName(name), (write) => download(request, write))),
	};
}
