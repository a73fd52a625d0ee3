import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDashboard } from '@/api/reports';
import { FigureFilters } from '@/components/reports/FigureFilters';
import { IndicatorCard } from '@/components/reports/IndicatorCard';
import { List, Screen, SectionHeading } from '@/components/ui';
import { useFigureFilters } from '@/hooks/useFigureFilters';
import { useFigures } from '@/hooks/useFigures';
import { useServerQuery } from '@/hooks/useServer';
import { INDICATOR_LEVELS } from '@/schemas/indicator';

const byLevel = (cards) =>
	INDICATOR_LEVELS.flatMap((level) => cards.filter((card) => card.level === level));

export default function DashboardsScreen() {
	const { t } = useTranslation();
	const figures = useFigures();
	const filters = useFigureFilters();
	const query = useServerQuery(
		['dashboard', filters.params],
		(client) => getDashboard(client, filters.params),
		{ gcTime: 0 },
	);
	const cards = query.data?.hasData ? byLevel(query.data.cards) : [];

	const renderCard = (card, index) => (
		<View className="gap-3">
			{card.level !== cards[index - 1]?.level && (
				<SectionHeading title={t(`reports.levels.${card.level}`)} />
			)}
			<IndicatorCard
				indicator={card}
				value={card.value}
				trend={card.trend}
				wholeProject={query.data?.wholeProject}
			/>
		</View>
	);

	return (
		<Screen
			title={t('reports.dashboards')}
			subtitle={figures.period(filters.period)}
			scroll={false}
		>
			<List
				query={query}
				items={cards}
				keyOf={({ code }) => code}
				renderItem={renderCard}
				header={<FigureFilters filters={filters} />}
				empty={{
					icon: 'chart-line',
					title: t('reports.noData'),
					message: t('reports.noDataMessage'),
				}}
			/>
		</Screen>
	);
}
