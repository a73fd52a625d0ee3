import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const MARKS = {
	checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
	radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

/** A whole row that ticks. With `role="radio"` it is one of a set. */
export function Checkbox({ label, detail, checked, onChange, role = 'checkbox' }) {
	return (
		<Pressable
			role={role}
			aria-label={detail ? `${label}, ${detail}` : label}
			aria-checked={checked}
			onPress={() => onChange(!checked)}
			className="min-h-14 flex-row items-center gap-3 px-3 py-2 active:bg-pressed"
		>
			<Icon
				name={MARKS[role][checked ? 'on' : 'off']}
				color={checked ? 'tint' : 'muted'}
				size={28}
			/>
			<View className="flex-1">
				<Text>{label}</Text>
				{Boolean(detail) && <Text variant="caption">{detail}</Text>}
			</View>
		</Pressable>
	);
}
