import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { choose, press, type } from './support/gestures';
import { launch, renderApp, signIn, visit } from './support/renderApp';

const NO_SERVER = 'unreachable://';

async function submit({ email, password }) {
	await type('E-mail', email);
	await type('Password', password);
	await press('Sign in');
}

async function signOut() {
	await visit('/more');
	await press('Sign out');
	const warning = await screen.findByText(/need a signal to sign in again/);
	const said = warning.props.children;
	fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
	await screen.findByLabelText('E-mail');
	return said;
}

test('a wrong password is said inline, and the typing stays', async () => {
	const { api } = await renderApp({ as: null });
	await submit({ ...api.worker, password: 'not hers' });
	expect(await screen.findByText('The e-mail or password is wrong.')).toBeOnTheScreen();
	expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(api.worker.email);
});

test('an unreachable server is named, with a retry', async () => {
	const { api, device } = await renderApp({ as: null });
	screen.unmount();
	launch({ ...device, apiUrl: NO_SERVER });
	await submit(api.worker);
	expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('the app reopens with no server, signed in and in her language', async () => {
	const { api, device } = await renderApp({ at: '/more' });
	await choose('हिन्दी');
	screen.unmount();
	launch({ ...device, apiUrl: NO_SERVER });
	fireEvent.press(await screen.findByLabelText('और'));
	expect(await screen.findByText(api.worker.user.name)).toBeOnTheScreen();
	await choose('English');
});

test('a lapsed sign-in asks for the password in a banner', async () => {
	const { api, device } = await renderApp();
	api.expireTokens();
	screen.unmount();
	launch(device);
	await press('Enter password');
	await type('Password', api.worker.password);
	await press('Sign in');
	await waitFor(() => expect(screen.queryAllByText(/needs your password/).length).toBe(0));
});

test('signing out warns of unsent work, and keeps it and her drafts from the next user', async () => {
	const { api, device } = await renderApp({ at: '/edit/meeting' });
	api.expireTokens();
	await type('Men attending', '4');
	await type('Women attending', '6');
	await press('Save');
	await screen.findByText('Saved');
	await visit('/edit/meeting');
	await type('Men attending', '9');
	await press('Close');
	await visit('/drafts');
	await screen.findByText('Draft');
	await press('Back');
	expect(await signOut()).toMatch('1 record has not been sent');

	await signIn(device, api.supervisor);
	await visit('/drafts');
	expect(await screen.findByText('No drafts')).toBeOnTheScreen();
	await press('Back');
	expect(await signOut()).not.toMatch('not been sent');
});
