import { Router } from 'express';
import { z } from 'zod';

import { dateIn } from '../../lib/dates.js';
import { parseInput } from '../errors.js';
import { exportProject } from '../export/exportProject.js';
import { sendZip } from '../export/zip.js';
import { adminsOnly } from '../middleware/access.js';
import { createLimiter } from '../services/limiter.js';

// An export holds one of the pool's connections for as long as its reader takes.
const EXPORT_CONCURRENCY = 3;
const STALL_TIMEOUT_MS = 120_000;

const querySchema = z.object({ photos: z.stringbool('invalid_value').default(false) });

export function exportRoutes(deps) {
	const runExport = createLimiter({ concurrency: EXPORT_CONCURRENCY, errorCode: 'export_busy' });
	return Router().get('/export.zip', adminsOnly, async ({ caller: { project }, query }, res) => {
		const options = parseInput(querySchema, query);
		const name = `gramlekha-${dateIn(project.settings.timeZone, deps.clock.now())}.zip`;
		res.setTimeout(STALL_TIMEOUT_MS, () => res.destroy());
		await runExport(() =>
			exportProject(deps, project, options, (files) => sendZip(res, name, files)),
		);
	});
}
