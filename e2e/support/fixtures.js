import { test as base, expect } from '@playwright/test';

import { seedSampleProject } from '../../dev/seed/index.js';
import { DEV_LOGINS } from '../../dev/seed/logins.js';
import { startTestServer } from '../../server/__tests__/support/testServer.js';
import { createPhone } from './phone.js';
import { serveWebApp } from './webApp.js';

const perWorker = (fixture) => [fixture, { scope: 'worker' }];

async function useUntilDone(service, use) {
	await use(service);
	await service.stop();
}

export const test = base.extend({
	/** The real API on a throwaway database; see `startTestServer`. */
	// eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it
	server: perWorker(async ({}, use) => useUntilDone(await startTestServer(), use)),

	webApp: perWorker(async ({ server }, use) => useUntilDone(await serveWebApp(server), use)),

	/**
	 * The project of `npm run dev`: `{ project, villages, worker, supervisor, admin }`. A worker's
	 * tests share it, so a test that changes records takes `project` instead.
	 */
	sample: perWorker(async ({ server }, use) =>
		use({ ...(await seedSampleProject(server.deps)), ...DEV_LOGINS }),
	),

	/** An empty project for this test alone; see `createTestProject`. */
	project: async ({ server }, use) => use(await server.newProject()),

	/** `openPhone(person, options)`; see `createPhone`. An uncaught error in the app fails the test. */
	async openPhone({ browser, webApp }, use) {
		const phones = [];
		await use(async (person, options) => {
			const phone = await createPhone(browser, webApp.url, options);
			phones.push(phone);
			await phone.open(person);
			return phone;
		});
		await Promise.all(phones.map((phone) => phone.close()));
		expect(
			phones.flatMap((phone) => phone.errors),
			'uncaught errors in the app',
		).toEqual([]);
	},
});

export { expect };
