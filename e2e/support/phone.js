import { createInstance } from 'i18next';

import { resources } from '../../locales/index.js';
import { auditScreen } from './audit.js';
import { controlConnection } from './connection.js';
import { createControls } from './controls.js';
import { takeScreenshot } from './screenshot.js';
import { signIn } from './signIn.js';

const texts = createInstance({ resources, interpolation: { escapeValue: false } });
await texts.init();

/**
 * A freshly installed app in a 360 x 640 browser context of its own, not yet opened.
 *
 * @param {object} options `language` is 'en' or 'hi'. Location is denied unless `geolocation` is a
 *   `{ latitude, longitude }`. The rest, such as `colorScheme`, go to Playwright's `newContext`.
 */
export async function createPhone(browser, url, { language = 'en', ...options } = {}) {
	const context = await browser.newContext({
		baseURL: url,
		viewport: { width: 360, height: 640 },
		locale: `${language}-IN`,
		timezoneId: 'Asia/Kolkata',
		reducedMotion: 'reduce',
		permissions: options.geolocation ? ['geolocation'] : [],
		...options,
	});
	const page = await context.newPage();
	const t = texts.getFixedT(language);
	const errors = [];
	page.on('pageerror', (error) => errors.push(error.stack ?? error.message));

	return {
		page,
		context,
		/** The app's own text for a key, in this phone's language. */
		t,
		/** What the app threw and did not catch. */
		errors,
		...createControls(page, t),
		...controlConnection(context, url),
		/** Opens the app and, given a person's `{ email, password }`, signs in. */
		async open(person) {
			await page.goto('/');
			if (person) await signIn(page, t, person);
		},
		signIn: (person) => signIn(page, t, person),
		audit: () => auditScreen(page),
		screenshot: (path, settings) => takeScreenshot(page, path, settings),
		close: () => context.close(),
	};
}
