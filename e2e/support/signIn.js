import { expect } from '@playwright/test';

import { keyPrefix, STATE } from '../../offline/layout.js';

const FIRST_SYNC_TIMEOUT_MS = 100_000;

/** Runs in the page: whether the stored state has seen a sync end. */
async function hasSynced(stateKey) {
	const resultOf = (request) =>
		new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
	const database = await resultOf(indexedDB.open('gramlekha-storage'));
	const stored = database.transaction('values').objectStore('values');
	const parts = await resultOf(stored.getAll(IDBKeyRange.bound(stateKey, `${stateKey}\uffff`)));
	database.close();
	return parts.some((part) => part.includes('"lastSyncedAt"'));
}

/** Signs in on the sign-in screen, and waits until the user's first sync is stored. */
export async function signIn(page, t, { email, password }) {
	await page.getByLabel(t('auth.email'), { exact: true }).fill(email);
	await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
	const [reply] = await Promise.all([
		page.waitForResponse('**/auth/sign-in'),
		page.getByRole('button', { name: t('auth.signIn'), exact: true }).click(),
	]);
	const { user, error } = await reply.json();
	if (error) throw new Error(`${email} could not sign in: ${error.message}`);

	await expect
		.poll(() => page.evaluate(hasSynced, keyPrefix(user.id) + STATE), {
			message: 'the first sync ends',
			intervals: [100],
			timeout: FIRST_SYNC_TIMEOUT_MS,
		})
		.toBe(true);
}
