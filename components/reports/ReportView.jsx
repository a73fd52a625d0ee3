import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IndicatorCard } from '@/components/reports/IndicatorCard';
import { TableHead, TableRow } from '@/components/reports/ReportTable';
import { Banner, Chips, EmptyState, Group, QueryState } from '@/components/ui';
import { useColumnPage } from '@/hooks/useColumnPage';
import { useFigures } from '@/hooks/useFigures';
import { periodsOf } from '@/lib/periods';

const PARTS = ['table', 'summary'];
const HEAD_STAYS = [1];

function MonthsLeftOut({ months }) {
	const { t } = useTranslation();
	const figures = useFigures();
	if (months.length === 0) return null;
	const listed = periodsOf(months).map(figures.period).join(', ');
	return <Banner message={t('reports.leftOut', { months: listed })} />;
}

function Introduction({ report, part, onPartChange }) {
	const { t } = useTranslation();
	if (!report.hasData) {
		return (
			<EmptyState icon="table" title={t('reports.noData')} message={t('reports.noDataMessage')} />
		);
	}
	return (
		<>
			<Chips
				fill
				label={t('reports.part')}
				options={PARTS.map((value) => ({ value, label: t(`reports.parts.${value}`) }))}
				value={part}
				onChange={onPartChange}
			/>
			{part === 'table' && <MonthsLeftOut months={report.monthsLeftOut} />}
		</>
	);
}

const Summary = ({ report }) => (
	<View className="gap-2">
		{report.rows.map((row) => (
			<IndicatorCard
				key={row.code}
				indicator={row}
				value={row.total}
				wholeProject={report.wholeProject}
			/>
		))}
	</View>
);

/** One `part` of a report below its filters, the `children`. The table's head stays in view. */
export function ReportView({ query, part, onPartChange, children }) {
	const report = query.data;
	const view = useColumnPage(report);
	const shown = report?.hasData && part;
	return (
		<ScrollView
			stickyHeaderIndices={HEAD_STAYS}
			keyboardShouldPersistTaps="handled"
			contentContainerClassName="px-4 pb-6 pt-1"
		>
			<View className="gap-3 pb-3">
				{children}
				<QueryState query={query}>
					{() => <Introduction report={report} part={part} onPartChange={onPartChange} />}
				</QueryState>
			</View>
			<View>{shown === 'table' && <TableHead report={report} view={view} />}</View>
			{shown === 'table' && (
				<Group>
					{report.rows.map((row) => (
						<TableRow key={row.code} report={report} row={row} view={view} />
					))}
				</Group>
			)}
			{shown === 'summary' && <Summary report={report} />}
		</ScrollView>
	);
}
