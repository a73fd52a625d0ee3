import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';

/** A text between two arrows. `previous` and `next` are each `{ label, disabled, onPress }`. */
export function Stepper({ text, variant, previous, next, className }) {
	return (
		<View className={classes('flex-row items-center', className)}>
			<IconButton icon="chevron-left" color="tint" {...previous} />
			<Text aria-live="polite" variant={variant} className="flex-1 text-center">
				{text}
			</Text>
			<IconButton icon="chevron-right" color="tint" {...next} />
		</View>
	);
}
