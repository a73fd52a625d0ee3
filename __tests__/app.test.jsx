import { act, screen } from 'expo-router/testing-library';

import { launch, renderApp } from './support/renderApp';

test('a reviewer has the Review tab after signing in, and a field worker does not', async () => {
	await renderApp({ as: 'supervisor' });
	expect(await screen.findByLabelText('Review')).toBeOnTheScreen();
	screen.unmount();

	await renderApp({ as: 'worker' });
	expect(await screen.findByLabelText('More')).toBeOnTheScreen();
	expect(screen.queryByLabelText('Review')).toBeNull();
});

test('the app reopens signed in with no connection', async () => {
	const { api, device } = await renderApp();
	screen.unmount();
	api.timeOutNext(Infinity);
	act(() => device.network.setOnline(false));

	launch(device);
	expect(await screen.findByLabelText('More')).toBeOnTheScreen();
});
