import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

const ABOVE_MAIN_ACTION = 148;
const ABOVE_SAVE_BAR = 80;
// On Android the library animates on the JavaScript thread, which is busy rendering the next screen.
const NO_ANIMATION = { type: 'timing', duration: 0 };

const config = {
	note: ({ text1, props, isVisible }) =>
		isVisible && (
			<View
				aria-live="polite"
				className="pointer-events-none mx-4 flex-row items-center gap-2 rounded-card bg-foreground px-4 py-3"
			>
				<Icon name={props.icon} color="background" />
				<Text variant="strong" className="shrink text-background">
					{text1}
				</Text>
			</View>
		),
};

/** Says briefly that something happened. Bad news (`danger`) stays longer. */
export function toast(message, tone = 'success') {
	// `show` clears the previous toast's timer only after rendering. If that timer expired first, it
	// would hide the new toast. `hide` clears it synchronously.
	Toast.hide();
	Toast.show({
		type: 'note',
		text1: message,
		props: { icon: TONES[tone].icon },
		visibilityTime: tone === 'danger' ? 6000 : 2200,
	});
}

/** Where toasts appear. They never cover the main action and take no taps. */
export function ToastHost() {
	const { bottom } = useSafeAreaInsets();
	// The library's own `avoidKeyboard` works on iOS only.
	const keyboardHeight = useKeyboardHeight();
	return (
		<Toast
			config={config}
			type="note"
			position="bottom"
			swipeable={false}
			animationConfig={NO_ANIMATION}
			bottomOffset={bottom + Math.max(ABOVE_MAIN_ACTION, keyboardHeight + ABOVE_SAVE_BAR)}
		/>
	);
}
