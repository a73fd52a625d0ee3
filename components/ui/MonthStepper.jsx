import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRules } from '@/hooks/useSetup';
import { monthOfDate, shiftMonth } from '@/lib/dates';

/** Steps a `YYYY-MM` month between `min` and `max`: by default the project's start and now. */
export function MonthStepper({ value, onChange, min, max }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { activeFrom, today } = useRules();
	return (
		<View className="flex-row items-center rounded-card bg-card p-0.5">
			<IconButton
				icon="chevron-left"
				color="tint"
				label={t('common.previousMonth')}
				disabled={value <= (min ?? monthOfDate(activeFrom))}
				onPress={() => onChange(shiftMonth(value, -1))}
			/>
			<Text aria-live="polite" variant="heading" className="flex-1 text-center">
				{format.month(value)}
			</Text>
			<IconButton
				icon="chevron-right"
				color="tint"
				label={t('common.nextMonth')}
				disabled={value >= (max ?? monthOfDate(today))}
				onPress={() => onChange(shiftMonth(value, 1))}
			/>
		</View>
	);
}
