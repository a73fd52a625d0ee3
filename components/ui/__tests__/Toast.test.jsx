import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { toast, ToastHost } from '@/components/ui/Toast';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

beforeEach(() => {
	jest.useFakeTimers();
	render(
		<SafeAreaInsetsContext value={INSETS}>
			<ToastHost />
		</SafeAreaInsetsContext>,
	);
});

afterEach(() => jest.useRealTimers());

test('a toast hides when its timer expires', async () => {
	await act(async () => toast('Saved'));
	expect(screen.getByText('Saved')).toBeOnTheScreen();

	await act(async () => jest.runOnlyPendingTimers());
	expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test("a toast shows although the previous toast's timer expires before it renders", async () => {
	await act(async () => toast('Saved'));

	await act(async () => {
		toast('Storage is full', 'danger');
		jest.runOnlyPendingTimers();
	});

	expect(screen.getByText('Storage is full')).toBeOnTheScreen();
});
