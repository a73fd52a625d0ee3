import { screen, waitFor } from 'expo-router/testing-library';

import { DeviceError } from '@/device/errors';

import { press, type } from './support/gestures';
import { launch, renderApp } from './support/renderApp';

test('a story outlives a refused camera and a kill behind it, and its photo goes with its draft', async () => {
	const { device } = await renderApp({ at: '/edit/story' });
	const { pick, recover, uri, remove } = device.photos;
	await type('Title', 'Her own shop');
	pick.mockRejectedValueOnce(new DeviceError('camera_denied'));
	await press('Camera');
	await screen.findByText(/The camera is not allowed/);

	pick.mockReturnValueOnce(new Promise(() => {}));
	await press('Camera');
	await waitFor(() => expect(pick).toHaveBeenCalledTimes(2));
	screen.unmount();

	recover.mockResolvedValueOnce('taken.jpg');
	uri.mockResolvedValue('file:///taken.jpg');
	launch(device);
	expect(await screen.findByDisplayValue('Her own shop')).toBeOnTheScreen();
	expect(await screen.findByLabelText('Photo 1')).toHaveProp('source', {
		uri: 'file:///taken.jpg',
	});
	expect(remove).not.toHaveBeenCalled();

	await press('Start again');
	await press('Remove');
	await waitFor(() => expect(remove.mock.calls).toEqual([['taken.jpg']]));
});

test('a story reopens with a warning if the photo was lost with the process', async () => {
	const { device } = await renderApp({ at: '/edit/story' });
	await type('Title', 'Her own shop');
	device.photos.pick.mockReturnValueOnce(new Promise(() => {}));
	await press('Camera');
	await waitFor(() => expect(device.photos.pick).toHaveBeenCalled());
	screen.unmount();

	launch(device);
	expect(await screen.findByText(/No photo was added/)).toBeOnTheScreen();
	expect(await screen.findByDisplayValue('Her own shop')).toBeOnTheScreen();
});
