import { Router } from 'express';
import { z } from 'zod';

import { LIMITS } from '../../constants/limits.js';
import { LANGUAGES } from '../../locales/index.js';
import { parseInput } from '../errors.js';
import { toCsv } from '../export/csv.js';
import { titleOf } from '../import/headings.js';
import { importFile } from '../import/importFile.js';
import { KINDS, kindSchema } from '../import/kinds.js';
import { adminsOnly } from '../middleware/access.js';
import { fileBody } from '../middleware/bodies.js';
import { createLimiter } from '../services/limiter.js';

const templateQuery = z.object({
	kind: kindSchema,
	language: z.enum(Object.keys(LANGUAGES), 'unknown_option').default('en'),
});

export function importRoutes(deps) {
	const runImport = createLimiter({ concurrency: 1, maxQueued: 8, errorCode: 'import_busy' });
	return Router()
		.get('/admin/import/template.csv', adminsOnly, (req, res) => {
			const { kind, language } = parseInput(templateQuery, req.query);
			const header = KINDS[kind].template.map((field) => titleOf(field, language));
			res.attachment(`${kind}.csv`).send(toCsv([header]));
		})
		.post('/admin/import', adminsOnly, fileBody('file', LIMITS.importBytes), async (req, res) => {
			res.json(await runImport(() => importFile(deps, req.caller, req.file, req.body)));
		});
}
