import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';

function Chip({ label, chosen, fill, onPress }) {
	return (
		<Pressable
			role="radio"
			aria-label={label}
			aria-checked={chosen}
			onPress={onPress}
			className={classes(
				'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1 rounded-card border py-2 active:opacity-70',
				// The tick takes the place of padding, so choosing moves no chip.
				chosen ? 'border-tint bg-tint px-2' : 'border-outline bg-card px-[18px]',
				fill && 'grow',
			)}
		>
			{chosen && <Icon name="check-bold" color="on-tint" size={16} />}
			<Text className={classes('shrink', chosen && 'text-on-tint')}>{label}</Text>
		</Pressable>
	);
}

/** One choice among a few `{ value, label }` options, all in sight. `fill` spreads them as segments. */
export function Chips({ label, options, value, onChange, fill }) {
	return (
		<View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
			{options.map((option) => (
				<Chip
					key={String(option.value)}
					label={option.label}
					chosen={option.value === value}
					fill={fill}
					onPress={() => onChange(option.value)}
				/>
			))}
		</View>
	);
}
