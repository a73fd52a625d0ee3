import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Holds a screen's main buttons within thumb reach, clear of the phone's own bar. */
export function ActionBar({ aboveTabs, children }) {
	const { bottom } = useSafeAreaInsets();
	return (
		<View
			style={{ paddingBottom: aboveTabs ? 0 : bottom }}
			className="border-t border-line bg-card"
		>
			<View className="gap-2 px-4 py-2.5">{children}</View>
		</View>
	);
}
