import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { config } from 'dotenv';

config({ quiet: true });

const onPath = () =>
	process.env.PATH.split(path.delimiter)
		.flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)))
		.find(existsSync);

/** Points Playwright at the machine's own Chromium, so that it downloads none. */
export function launchOptions() {
	const executablePath = process.env.CHROMIUM_PATH || onPath();
	if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
	return { executablePath };
}

/** A browser for code that runs without Playwright's test runner. */
export const launchChromium = () => chromium.launch(launchOptions());
