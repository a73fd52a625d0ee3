import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { openStore } from '@/offline/store';

import { press, type } from './support/gestures';
import { launch, renderApp, visit } from './support/renderApp';

const FORM = '/edit/meeting';

/** Opens the form. `meetings` and `drafts` read what a restart would find in storage. */
async function openForm() {
	const { api, device } = await renderApp({ at: FORM });
	const reopen = () =>
		openStore({ ...device, clock: Date, user: api.worker.user, project: api.project });
	return {
		device,
		meetings: async () => (await reopen()).list('meeting'),
		drafts: async () => (await reopen()).drafts(),
	};
}

async function fillIn() {
	await type('Men attending', '४');
	await type('Women attending', '6');
}

const eventually = (read, expected) =>
	waitFor(async () => expect(await read()).toMatchObject(expected));

test('typing is offered back after the app is killed, and saving ends the draft', async () => {
	const { device, drafts, meetings } = await openForm();
	await fillIn();
	await eventually(drafts, [{ values: { womenCount: '6' } }]);
	screen.unmount();

	launch(device);
	await screen.findByLabelText('More');
	await visit(FORM);
	await press('Continue');
	expect(await screen.findByDisplayValue('४')).toBeOnTheScreen();
	await press('Save');
	await eventually(meetings, [{ menCount: 4, womenCount: 6 }]);
	expect(await drafts()).toEqual([]);
});

test('a form that is untouched, or emptied again, leaves no draft', async () => {
	const { drafts } = await openForm();
	await screen.findByLabelText('Men attending');
	await press('Close');
	expect(await drafts()).toEqual([]);

	await visit(FORM);
	await type('Men attending', '4');
	await eventually(drafts, [{ entity: 'meeting' }]);
	await type('Men attending', '');
	await press('Close');
	await eventually(drafts, []);
});

test('a broken rule shows beside its field and saves nothing', async () => {
	const { meetings } = await openForm();
	await type('Men attending', '5001');
	await press('Save');
	expect(await screen.findByText('Enter a whole number from 0 to 5000.')).toBeOnTheScreen();
	expect(screen.getByText('This is needed.')).toBeOnTheScreen();
	expect(await meetings()).toEqual([]);
});

test('two taps on Save make one record, which gets its point afterwards and then locks', async () => {
	const { device, meetings } = await openForm();
	let giveFix;
	device.location.capture.mockReturnValue(new Promise((resolve) => (giveFix = resolve)));
	await fillIn();
	const save = screen.getByRole('button', { name: 'Save' });
	await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
	await screen.findByText('Saved');
	expect(device.location.capture).toHaveBeenCalledTimes(1);

	await act(async () => giveFix({ lat: 23, lng: 84 }));
	await eventually(meetings, [{ syncState: 'synced', location: { lat: 23, lng: 84 } }]);
	await visit(`${FORM}?id=${(await meetings())[0].id}`);
	expect(await screen.findByText(/waiting for review/)).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('on a full phone the form stays open, says so, asks before closing, and saves later', async () => {
	const { device, meetings } = await openForm();
	const full = jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));
	await fillIn();
	await screen.findByText(/typing is not being kept/);
	await press('Save');
	expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
	await press('Close');
	await screen.findByText('Leave without saving?');
	await press('Cancel');
	expect(await meetings()).toEqual([]);

	full.mockRestore();
	await press('Save');
	await eventually(meetings, [{ menCount: 4 }]);
	await waitFor(() => expect(screen.queryAllByLabelText('Men attending')).toHaveLength(0));
});
