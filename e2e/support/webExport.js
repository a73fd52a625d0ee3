import { existsSync } from 'node:fs';
import path from 'node:path';

import { DEV_ROOT, runExpo } from '../../dev/expoCli.js';

export const EXPORT_DIR = path.join(DEV_ROOT, 'dist');

/** Builds the app for a browser into `EXPORT_DIR`. `extraArgs` are passed to `expo export`. */
export async function exportWeb(extraArgs = []) {
	const args = ['export', '--platform', 'web', '--output-dir', EXPORT_DIR, ...extraArgs];
	await runExpo(args, { root: DEV_ROOT });
}

/** Playwright's global setup. With REUSE_EXPORT set, the last build is kept if there is one. */
export default async function exportWebForTests() {
	if (process.env.REUSE_EXPORT && existsSync(path.join(EXPORT_DIR, 'index.html'))) return;
	// Minification slows the build and makes the app's stack traces unreadable.
	await exportWeb(['--no-minify']);
}
