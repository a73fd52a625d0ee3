import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { useFormat } from '@/hooks/useFormat';
import { classes } from '@/lib/classes';

const MARKS = {
	done: { ...TONES.success, icon: 'check-bold' },
	due: { ...TONES.warning, icon: 'alert-outline' },
	notDue: { ...TONES.neutral, ground: 'bg-background', icon: 'minus' },
};

function Month({ month, state, onPress }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { ground, text, color, icon } = MARKS[state];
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

/** `{ month, state }` in rows of six, oldest first, with each gap marked. A tap opens that month. */
export function MonthStrip({ history, onOpen }) {
	return (
		<View className="-mx-2 flex-row flex-wrap">
			{history.map(({ month, state }) => (
				<Month key={month} month={month} state={state} onPress={() => onOpen(month)} />
			))}
		</View>
	);
}
