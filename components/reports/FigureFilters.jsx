import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dropdown, Text, VillageFilter } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useFigures } from '@/hooks/useFigures';
import { useFormat } from '@/hooks/useFormat';
import { useRules } from '@/hooks/useSetup';
import { monthOfDate, monthsBetween, shiftMonth } from '@/lib/dates';
import { namedPeriod, PERIOD_NAMES, writePeriod } from '@/lib/periods';
import { periodSchema } from '@/schemas/period';

const RANGE = 'range';

function useMonthOptions(thisMonth) {
	const format = useFormat();
	const { activeFrom } = useRules();
	return useMemo(() => {
		const [first] = [
			monthOfDate(activeFrom),
			shiftMonth(thisMonth, 1 - LIMITS.periodMonths),
		].sort();
		return monthsBetween(first, thisMonth)
			.reverse()
			.map((month) => ({ value: month, label: format.shortMonth(month) }));
	}, [activeFrom, thisMonth, format]);
}

function RangePicker({ filters: { period, thisMonth, change } }) {
	const { t } = useTranslation();
	const options = useMonthOptions(thisMonth);

	// An end that passes the other, or goes too far from it, takes it along.
	function move(end, month) {
		const moved = writePeriod({ ...period, [end]: month });
		change({ period: periodSchema.safeParse(moved).success ? moved : month });
	}

	return (
		<View className="flex-row gap-2">
			{['first', 'last'].map((end) => (
				<View key={end} className="flex-1 gap-1">
					<Text variant="caption" className="pl-1">
						{t(`reports.ends.${end}`)}
					</Text>
					<Dropdown
						label={t(`reports.ends.${end}`)}
						options={options}
						value={period[end]}
						onChange={(month) => move(end, month)}
					/>
				</View>
			))}
		</View>
	);
}

function PeriodPicker({ filters: { period, thisMonth, change } }) {
	const { t } = useTranslation();
	const figures = useFigures();
	const named = PERIOD_NAMES.map((name) => ({
		value: name,
		label: t(`reports.periods.${name}`),
		detail: figures.period(namedPeriod(name, thisMonth)),
	}));
	return (
		<Dropdown
			label={t('reports.period')}
			options={[...named, { value: RANGE, label: t('reports.periods.range') }]}
			value={period.name ?? RANGE}
			onChange={(name) => change({ period: name === RANGE ? writePeriod(period) : name })}
		/>
	);
}

/** The period and village pickers for `useFigureFilters`, below any `children`. */
export function FigureFilters({ filters, children }) {
	return (
		<View className="gap-2">
			{children}
			<PeriodPicker filters={filters} />
			{!filters.period.name && <RangePicker filters={filters} />}
			<VillageFilter
				online
				value={filters.params.village}
				onChange={(village) => filters.change({ village })}
			/>
		</View>
	);
}
