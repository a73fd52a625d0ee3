import { existsSync } from 'node:fs';
import path from 'node:path';

import { DEV_ROOT, runExpo } from '../../dev/expoCli.js';

export const EXPORT_DIR = path.join(DEV_ROOT, 'dist');

/** Builds the app for a browser. With REUSE_EXPORT set, the last build is kept if there is one. */
export default async function exportWeb() {
	if (process.env.REUSE_EXPORT && existsSync(path.join(EXPORT_DIR, 'index.html'))) return;
	await runExpo(['export', '--platform', 'web', '--output-dir', EXPORT_DIR], { root: DEV_ROOT });
}
