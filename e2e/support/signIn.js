import { expect } from '@playwright/test';

import { keyPrefix, STATE } from '../../offline/layout.js';
import { readStoredText } from './storage.js';

const FIRST_SYNC_TIMEOUT_MS = 100_000;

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
		.poll(() => readStoredText(page, keyPrefix(user.id) + STATE), {
			message: 'the first sync ends',
			intervals: [100],
			timeout: FIRST_SYNC_TIMEOUT_MS,
		})
		.toContain('"lastSyncedAt"');
}
