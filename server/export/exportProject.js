import pg from 'pg';

import { inSnapshot } from '../database.js';
import { inBatches } from '../queries/batches.js';
import { findPhoto } from '../queries/photos.js';
import { loadRules } from '../services/rules.js';
import { copyCsv } from './csv.js';
import { csvFilesOf } from './files.js';
import { PHOTOS } from './sources.js';

async function* photoFiles(db, projectId) {
	for await (const photos of inBatches(db, PHOTOS, [projectId])) {
		for (const [storyId, name] of photos) {
			const { bytes } = await findPhoto(db, storyId, name);
			yield { name: `photos/${storyId}/${name}`, content: bytes, compress: false };
		}
	}
}

async function* projectFiles(db, projectId, { rules, photos }) {
	for (const { name, header, sql } of csvFilesOf(rules)) {
		// COPY takes no parameters.
		yield { name, content: copyCsv(db, header, sql.replaceAll('$1', pg.escapeLiteral(projectId))) };
	}
	if (photos) yield* photoFiles(db, projectId);
}

/** Hands `send` the files of all that a project holds, read from one snapshot as they are taken. */
export const exportProject = ({ pool, clock }, project, { photos }, send) =>
	inSnapshot(pool, async (db) => {
		const rules = await loadRules(db, project.id, clock.now());
		return send(projectFiles(db, project.id, { rules, photos }));
	});
