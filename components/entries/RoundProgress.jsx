import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ProgressBar, Text } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { useFormat } from '@/hooks/useFormat';
import { classes } from '@/lib/classes';

function Remainder({ due }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { text, color } = TONES[due > 0 ? 'warning' : 'success'];
	return (
		<View className="min-w-16 flex-row items-center justify-end gap-1">
			{due === 0 && <Icon name="check-bold" color={color} size={16} />}
			<Text className={classes('font-strong text-sm', text)}>
				{due > 0 ? t('entries.due', { due: format.number(due) }) : t('entries.state.done')}
			</Text>
		</View>
	);
}

/** "18 of 25 groups" over a bar, with what is still due. */
export function RoundProgress({ toolCode, counts: { done, due, total } }) {
	const { t } = useTranslation();
	const format = useFormat();
	if (total === 0) return <Text variant="muted">{t('entries.nobodyDue')}</Text>;
	const figures = { count: total, done: format.number(done), total: format.number(total) };
	return (
		<View>
			<Text variant="muted">{t(`entries.progress.${toolCode}`, figures)}</Text>
			<View className="flex-row items-center gap-3">
				<View className="flex-1">
					<ProgressBar label={t('entries.state.done')} value={done} max={total} />
				</View>
				<Remainder due={due} />
			</View>
		</View>
	);
}
