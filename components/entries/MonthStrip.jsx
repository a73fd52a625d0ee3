import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { useFormat } from '@/hooks/useFormat';
import { classes } from '@/lib/classes';

const MARKS = {
	done: { ...TONES.success, icon: 'check-bold' },
	due: { ...TONES.warning, icon: 'alert-outline' },
	returned: { ...TONES.danger, icon: 'undo-variant' },
	notDue: { ...TONES.neutral, ground: 'bg-background', icon: 'minus' },
};

function Month({ month, state, entry, onPress }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { ground, text, color, icon } = MARKS[entry && state === 'due' ? 'returned' : state];
	return (
		<Pressable
			role="button"
			aria-label={`${format.month(month)}: ${t(`entries.state.${state}`)}`}
			onPress={onPress}
			className="w-1/6 p-0.5 active:opacity-70"
		>
			<View className={classes('items-center rounded-md pb-1 pt-2', ground)}>
				<Icon name={icon} color={color} size={20} />
				<Text numberOfLines={1} className={classes('font-strong text-sm', text)}>
					{format.monthName(month)}
				</Text>
			</View>
		</Pressable>
	);
}

/** A subject's months in rows of six, oldest first, with each gap marked. A tap opens that month. */
export function MonthStrip({ history, onOpen }) {
	return (
		<View className="-mx-2 flex-row flex-wrap">
			{history.map((one) => (
				<Month key={one.month} {...one} onPress={() => onOpen(one.month)} />
			))}
		</View>
	);
}
