import { defineConfig } from '@playwright/test';

import { launchOptions } from './e2e/support/chromium.js';
import { CHROMIUM_ARGS } from './e2e/support/chromiumArgs.js';

export default defineConfig({
	testDir: process.env.SPEC_DIR ?? 'e2e',
	testMatch: '*.spec.{js,mjs}',
	globalSetup: './e2e/support/webExport.js',
	forbidOnly: Boolean(process.env.CI),
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 15_000 },
	use: {
		launchOptions: { ...launchOptions(), args: CHROMIUM_ARGS },
		actionTimeout: 20_000,
		screenshot: 'only-on-failure',
	},
});
