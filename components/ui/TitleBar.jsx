import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';

// The bar does not scroll, so unlimited scaling would leave a form no space above the keyboard.
const MAX_FONT_SCALE = 1.3;

/** The top of a screen or sheet, clear of the status bar. `leave` is its back or close button. */
export function TitleBar({ title, subtitle, leave, children }) {
	const { top } = useSafeAreaInsets();
	return (
		<View style={{ marginTop: top }} className="min-h-14 flex-row items-center gap-1 p-1">
			{leave && <IconButton {...leave} />}
			<View className={classes('flex-1 pr-3', !leave && 'pl-3', subtitle && 'py-1')}>
				<Text
					role="heading"
					aria-level={1}
					variant={leave ? 'heading' : 'title'}
					numberOfLines={2}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
				>
					{title}
				</Text>
				{Boolean(subtitle) && (
					<Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
						{subtitle}
					</Text>
				)}
			</View>
			{children}
		</View>
	);
}
