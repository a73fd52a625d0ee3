import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrendLine } from '@/components/charts/TrendLine';
import { Card, ProgressBar, Text } from '@/components/ui';
import { useFigures } from '@/hooks/useFigures';

function Progress({ indicator: { target, progress, unit }, wholeProject }) {
	const { t } = useTranslation();
	const figures = useFigures();
	const words = { target: figures.value(target, unit), context: wholeProject ? '' : 'project' };
	if (progress === null) return <Text variant="muted">{t('reports.target', words)}</Text>;
	const label = t('reports.progress', { ...words, progress: figures.progress(progress) });
	return (
		<View>
			<ProgressBar label={label} value={progress} />
			<Text variant="muted">{label}</Text>
		</View>
	);
}

/** An indicator's `value` for a period, its progress if it has a target, and its trend if given. */
export function IndicatorCard({ indicator, value, trend = [], wholeProject }) {
	const figures = useFigures();
	const name = figures.name(indicator);
	const write = (number) => figures.value(number, indicator.unit);
	const unitWord = value === null ? '' : figures.unitWord(indicator.unit, value);
	return (
		<Card>
			<View role="group" aria-label={name} className="gap-1">
				<Text variant="strong">{name}</Text>
				<View className="flex-row flex-wrap items-baseline gap-x-2">
					<Text variant="figure" className="shrink">
						{write(value)}
					</Text>
					{unitWord !== '' && (
						<Text variant="muted" className="shrink">
							{unitWord}
						</Text>
					)}
				</View>
				{indicator.target !== null && (
					<Progress indicator={indicator} wholeProject={wholeProject} />
				)}
				{trend.length > 1 && trend.some((point) => point.value !== null) && (
					<TrendLine label={name} points={trend} formatValue={write} />
				)}
			</View>
		</Card>
	);
}
