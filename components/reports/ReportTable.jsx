/**
 * A table for a narrow screen. Each name has a line of its own above its figures, and the
 * columns come a page at a time; `view` is from `useColumnPage`.
 */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { Stepper } from '@/components/ui/Stepper';
import { useFigures } from '@/hooks/useFigures';
import { useFormat } from '@/hooks/useFormat';

function useColumnLabels({ columns, groupBy }, { start, end }) {
	const format = useFormat();
	const labelOf = {
		month: ({ key }) => format.shortMonth(key),
		village: ({ label }) => label,
		collective_type: ({ key }) => format.choice('collectiveType', key),
	};
	return columns.slice(start, end).map(labelOf[groupBy]);
}

function Pager({ count, view: { page, pages, start, end, turnTo } }) {
	const { t } = useTranslation();
	const arrowTo = (other, label) => ({
		label,
		disabled: other < 0 || other >= pages,
		onPress: () => turnTo(other),
	});
	return (
		<Stepper
			text={t('reports.columns', { count: end - start, first: start + 1, last: end, total: count })}
			previous={arrowTo(page - 1, t('reports.earlierColumns'))}
			next={arrowTo(page + 1, t('reports.laterColumns'))}
		/>
	);
}

export function TableHead({ report, view }) {
	const labels = useColumnLabels(report, view);
	return (
		<View className="bg-background pb-1">
			<View className="rounded-card bg-tint-soft">
				{view.pages > 1 && <Pager count={report.columns.length} view={view} />}
				<View className="flex-row items-end gap-2 px-4 py-2">
					{labels.map((label, index) => (
						<Text
							key={index}
							role="heading"
							aria-level={3}
							variant="strong"
							className="flex-1 text-right"
						>
							{label}
						</Text>
					))}
				</View>
			</View>
		</View>
	);
}

export function TableRow({ report, row, view }) {
	const figures = useFigures();
	const labels = useColumnLabels(report, view);
	const name = figures.nameWithUnit(row);
	const cells = row.values
		.slice(view.start, view.end)
		.map((value) => figures.value(value, row.unit));
	const spoken = cells.map((cell, index) => `${labels[index]}: ${cell}`);
	return (
		<View accessible role="group" aria-label={[name, ...spoken].join('. ')} className="px-4 py-2.5">
			<Text variant="muted">{name}</Text>
			<View className="flex-row gap-2">
				{cells.map((cell, index) => (
					<Text key={index} variant="strong" className="flex-1 text-right">
						{cell}
					</Text>
				))}
			</View>
		</View>
	);
}
