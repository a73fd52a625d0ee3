import { KeyboardAvoidingView } from 'react-native';

/**
 * Keeps a screen above the keyboard, because an edge-to-edge window is not resized for it.
 * `bottomInset` is the space that the children reserve for the navigation bar. The keyboard is
 * allowed to cover that space, so that it leaves no gap.
 */
export function KeyboardFrame({ bottomInset, children }) {
	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-bottomInset}
			style={{ flex: 1 }}
		>
			{children}
		</KeyboardAvoidingView>
	);
}
