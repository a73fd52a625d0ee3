import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/ui/Stepper';
import { useFormat } from '@/hooks/useFormat';
import { useRules } from '@/hooks/useSetup';
import { monthOfDate, shiftMonth } from '@/lib/dates';

/** Steps a `YYYY-MM` month between `min` and `max`: by default the project's start and now. */
export function MonthStepper({ value, onChange, min, max }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { activeFrom, today } = useRules();
	return (
		<Stepper
			className="rounded-card bg-card p-0.5"
			variant="heading"
			text={format.month(value)}
			previous={{
				label: t('common.previousMonth'),
				disabled: value <= (min ?? monthOfDate(activeFrom)),
				onPress: () => onChange(shiftMonth(value, -1)),
			}}
			next={{
				label: t('common.nextMonth'),
				disabled: value >= (max ?? monthOfDate(today)),
				onPress: () => onChange(shiftMonth(value, 1)),
			}}
		/>
	);
}
