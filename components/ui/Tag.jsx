import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { classes } from '@/lib/classes';

/** A state as icon plus word. `tone` is `neutral`, `info`, `success`, `warning` or `danger`. */
export const Tag = memo(function Tag({ label, icon, tone = 'neutral' }) {
	const look = TONES[tone];
	return (
		<View
			className={classes(
				'max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-0.5',
				look.ground,
			)}
		>
			<Icon name={icon ?? look.icon} color={look.color} size={16} />
			<Text className={classes('shrink font-strong text-sm', look.text)}>{label}</Text>
		</View>
	);
});
