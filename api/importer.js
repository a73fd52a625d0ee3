import { addressOf, readReply } from './client.js';

/**
 * Sends a picked spreadsheet through the device's `files`, to be previewed or, with `commit`,
 * imported. Gives `{ total, imported, skipped, errors, preview }`.
 */
export async function sendImport(client, files, { file, kind, registeredOn, commit }) {
	const fields = { kind, registeredOn, commit: String(commit) };
	return readReply(
		client,
		await files.upload(file, { ...addressOf(client, '/admin/import'), fields }),
	);
}

/** The download of a blank list, with its headings in a language. */
export const templateDownload = (kind, language) => ({
	path: '/admin/import/template.csv',
	params: { kind, language },
	name: `${kind}.csv`,
});

/** The download of all of a project's data. */
export const exportDownload = ({ project, today, photos }) => ({
	path: '/export.zip',
	params: { photos },
	name: `${project.name} ${today}.zip`,
});
