import { ExpoRoot, router } from 'expo-router';
import {
	act,
	fireEvent,
	getMockContext,
	render,
	screen,
	waitFor,
} from 'expo-router/testing-library';

import { DeviceProvider } from '@/context/DeviceProvider';
import { i18n } from '@/context/i18n';
import { startMemoryApi } from '@/dev/memoryApi';
import { keyPrefix, STATE } from '@/offline/layout';

import { createMemoryDevice } from './memoryDevice';

const running = [];
afterEach(() => Promise.all(running.splice(0).map((api) => api.stop())));

/** An in-memory API that stops when the test ends. */
export async function startApi() {
	running.push(await startMemoryApi());
	return running.at(-1);
}

/**
 * Shows the real routes on a device. Unlike expo-router's `renderRouter` it leaves the timers real,
 * which requests over HTTP need.
 */
export const launch = (device) =>
	render(
		<DeviceProvider device={device}>
			<ExpoRoot context={getMockContext('app')} location="/" />
		</DeviceProvider>,
	);

async function storedState(storage, user) {
	const keys = await storage.getAllKeys();
	return storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix(user.id) + STATE)));
}

/** Signs in on the sign-in screen, and waits until the user's first sync is stored. */
export async function signIn({ storage }, { user, email, password }) {
	fireEvent.changeText(await screen.findByLabelText(i18n.t('auth.email')), email);
	fireEvent.changeText(screen.getByLabelText(i18n.t('auth.password')), password);
	fireEvent.press(screen.getByRole('button', { name: i18n.t('auth.signIn') }));
	await waitFor(async () =>
		expect(String(await storedState(storage, user))).toMatch('"lastSyncedAt"'),
	);
}

/** Opens a route on top of the current one. */
export const visit = (href) => act(async () => router.push(href));

/**
 * Opens the app signed in and synced, and gives `{ api, device }`.
 *
 * @param {object} options `as` is 'worker', 'supervisor', 'admin', or null to stay signed out. To
 *   start with records, push them to an `api` from `startApi()` and pass it. `at` is a route to open.
 */
export async function renderApp({ api, as = 'worker', at } = {}) {
	api ??= await startApi();
	const device = createMemoryDevice(api.url);
	launch(device);
	if (as) await signIn(device, api[as]);
	if (at) await visit(at);
	return { api, device };
}
