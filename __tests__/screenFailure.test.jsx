import { fireEvent, screen } from 'expo-router/testing-library';
import { useWatch } from 'react-hook-form';

import { LocationField } from '@/components/forms/LocationField';
import { ThemeSwitch } from '@/components/session/PreferenceSwitches';

import { press, type } from './support/gestures';
import { renderApp, visit } from './support/renderApp';

// These two components are the fault injection points of a form and of a tab.
jest.mock('@/components/forms/LocationField', () => ({ LocationField: jest.fn() }));
jest.mock('@/components/session/PreferenceSwitches', () => ({
	...jest.requireActual('@/components/session/PreferenceSwitches'),
	ThemeSwitch: jest.fn(),
}));

const FORM = '/edit/meeting';
const FAILURE_TITLE = 'This screen stopped working';
const RENDER_ERROR = new Error('Injected render error');

function throwRenderError() {
	throw RENDER_ERROR;
}

/** Opens a form that throws while it renders the last keystroke. */
async function crashForm() {
	LocationField.mockImplementation(function FailingField() {
		return useWatch({ name: 'womenCount' }) ? throwRenderError() : null;
	});
	await renderApp({ at: FORM });
	await type('Men attending', '4');
	await type('Women attending', '6');
	await screen.findByText(FAILURE_TITLE);
	LocationField.mockReset();
}

async function crashTab() {
	ThemeSwitch.mockImplementation(throwRenderError);
	await renderApp({ at: '/more' });
	await screen.findByText(FAILURE_TITLE);
	ThemeSwitch.mockReset();
}

// React logs each error that a boundary catches. Any error but the injected one is still printed.
const printError = console.error;
jest.spyOn(console, 'error').mockImplementation((...args) => {
	if (!args.includes(RENDER_ERROR)) printError(...args);
});

test('a form that throws has a back button', async () => {
	await crashForm();
	await press('Back');
	expect(await screen.findByLabelText('More')).toBeOnTheScreen();
	expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

test('a form that throws keeps all of its typing as a draft', async () => {
	await crashForm();
	await press('Back');
	await visit(FORM);
	await press('Continue');
	expect(await screen.findByLabelText('Men attending')).toHaveDisplayValue('4');
	expect(screen.getByLabelText('Women attending')).toHaveDisplayValue('6');
});

test('a tab that throws leaves the other tabs usable', async () => {
	await crashTab();
	fireEvent.press(screen.getByLabelText('Households'));
	expect(await screen.findByRole('heading', { name: 'Households' })).toBeOnTheScreen();
});

test('"Try again" renders the screen again', async () => {
	await crashTab();
	await press('Try again');
	expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
