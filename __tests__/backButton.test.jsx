import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { press, pressBack, type } from './support/gestures';
import { renderApp, visit } from './support/renderApp';

const FORM = '/edit/meeting';

test('the back button closes a form and keeps its typing as a draft', async () => {
	await renderApp({ at: FORM });
	await type('Men attending', '4');
	await pressBack();
	expect(screen.queryByLabelText('Men attending')).toBeNull();

	await visit(FORM);
	await press('Continue');
	expect(await screen.findByLabelText('Men attending')).toHaveDisplayValue('4');
});

describe('when the draft cannot be written', () => {
	beforeEach(async () => {
		const { device } = await renderApp({ at: FORM });
		jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));
		await type('Men attending', '4');
		await screen.findByText(/typing is not being kept/);
	});

	test('the back button asks for confirmation', async () => {
		await pressBack();
		expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
	});

	test('a second press closes the dialog and leaves the form open', async () => {
		await pressBack();
		await screen.findByText('Leave without saving?');
		await pressBack();
		expect(screen.queryByText('Leave without saving?')).toBeNull();
		expect(screen.getByLabelText('Men attending')).toHaveDisplayValue('4');
	});
});

test('the back button closes a dropdown and leaves the form open', async () => {
	await renderApp({ at: FORM });
	await press(/^Village:/);
	// Android delivers the press to an open Modal as `requestClose`, not through BackHandler.
	fireEvent(await screen.findByRole('radio'), 'requestClose');
	expect(screen.queryByRole('radio')).toBeNull();
	expect(screen.getByLabelText('Men attending')).toBeOnTheScreen();
});

test('the back button closes a menu and leaves the screen open', async () => {
	await renderApp({ at: FORM });
	await type('Men attending', '4');
	await pressBack();
	await visit('/drafts');
	await screen.findByText('Draft');
	// The menu opens only after its trigger has been measured.
	View.prototype.measure.mockImplementationOnce((onMeasured) => onMeasured(0, 0, 48, 48, 0, 0));
	await press(/^Options/);
	await screen.findByRole('menuitem', { name: 'Remove' });

	await pressBack();
	expect(screen.queryByRole('menuitem', { name: 'Remove' })).toBeNull();
	expect(screen.getByText('Draft')).toBeOnTheScreen();
});
