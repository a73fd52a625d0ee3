import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

async function tap(role, name) {
	const control = await screen.findByRole(role, { name });
	await act(async () => void fireEvent.press(control));
}

/** Taps the button with this name, once it is there. */
export const press = (name) => tap('button', name);

/** Taps the chip or option with this name. */
export const choose = (name) => tap('radio', name);

/** Taps the checkbox whose accessible name matches `name`. */
export const toggleCheckbox = (name) => tap('checkbox', name);

/** Replaces the text of the field with this label. */
export async function type(label, text) {
	const input = await screen.findByLabelText(label);
	await act(async () => fireEvent.changeText(input, text));
}

/** Presses Android's back button. */
export const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
