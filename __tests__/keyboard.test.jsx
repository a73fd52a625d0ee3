import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Keyboard, StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';

import { press } from './support/gestures';
import { renderApp } from './support/renderApp';

const WINDOW = { x: 0, y: 0, width: 360, height: 640 };
const NAVIGATION_BAR_HEIGHT = 48;
const KEYBOARD_HEIGHT = 250;
const COVERED_HEIGHT = NAVIGATION_BAR_HEIGHT + KEYBOARD_HEIGHT;

const findSaveButton = () => screen.findByRole('button', { name: 'Save' });

/** Emits the events of an edge-to-edge window, which keeps its size when the keyboard opens. */
async function showKeyboard() {
	const saveButton = await findSaveButton();
	const insets = { top: 24, right: 0, bottom: NAVIGATION_BAR_HEIGHT, left: 0 };
	const endCoordinates = { height: KEYBOARD_HEIGHT, screenY: WINDOW.height - COVERED_HEIGHT };
	fireEvent(saveButton, 'insetsChange', { nativeEvent: { insets, frame: WINDOW } });
	await act(async () => {
		fireEvent(saveButton, 'layout', { nativeEvent: { layout: WINDOW }, persist() {} });
		DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
	});
}

/** The total `paddingBottom` in the inline styles of the host views around `element`. */
function sumBottomPadding(element) {
	let total = 0;
	for (let node = element.parent; node; node = node.parent) {
		if (node.type === 'View') total += StyleSheet.flatten(node.props.style)?.paddingBottom ?? 0;
	}
	return total;
}

beforeEach(() => renderApp({ at: '/edit/household' }));

test('the save bar sits directly above the keyboard', async () => {
	await showKeyboard();
	expect(sumBottomPadding(await findSaveButton())).toBe(COVERED_HEIGHT);
});

test('toasts appear above the keyboard', async () => {
	await showKeyboard();
	expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(COVERED_HEIGHT);
});

test('opening a dropdown dismisses the keyboard', async () => {
	const dismiss = jest.spyOn(Keyboard, 'dismiss');
	await press(/^Village:/);
	expect(dismiss).toHaveBeenCalledTimes(1);
});
