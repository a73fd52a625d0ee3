import * as DocumentPicker from 'expo-document-picker';

import { download, upload } from '@/device/transfer';

/** Spreadsheets that the user sends to the server, and exports that she takes from it. */
export function createFiles(disk) {
	return {
		pick: async () =>
			(await DocumentPicker.getDocumentAsync({ base64: false })).assets?.[0] ?? null,
		upload: (picked, { fields, ...request }) =>
			upload({ ...fields, file: disk.pickedFile(picked) }, request),
		downloadAndShare: ({ name, ...request }) =>
			download(request, (bytes) => disk.share(name, bytes)),
	};
}
