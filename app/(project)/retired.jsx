import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getRetired } from '@/api/review';
import { ItemSummary } from '@/components/review/ItemSummary';
import { ListFilters } from '@/components/review/ListFilters';
import { Card, List, Screen, Tag } from '@/components/ui';
import { useReviewList } from '@/hooks/useReview';
import { useWords } from '@/hooks/useWords';
import { ENTITY_NAMES } from '@/schemas/entities';

function RetiredCard({ item }) {
	const router = useRouter();
	const { entity, record, names } = item;
	const words = useWords(entity, [], names);
	const date = words.format.date(record.updatedAt);
	return (
		<Card onPress={() => router.navigate(`/review/${record.id}`)}>
			<ItemSummary item={item} words={words} />
			<Tag icon="archive-outline" label={words.t('review.retired.on', { date })} />
		</Card>
	);
}

export default function RetiredScreen() {
	const { t } = useTranslation();
	const { village, entity } = useLocalSearchParams();
	const retired = useReviewList('retired', getRetired, { village, entity });
	return (
		<Screen title={t('more.retired')} subtitle={t('review.retired.about')} scroll={false}>
			<List
				query={retired}
				keyOf={({ record }) => record.id}
				renderItem={(item) => <RetiredCard item={item} />}
				header={
					<ListFilters
						name="entity"
						label={t('records.field.type')}
						allLabel={t('review.retired.allTypes')}
						options={ENTITY_NAMES.map((value) => ({ value, label: t(`records.entity.${value}`) }))}
					/>
				}
				empty={{
					icon: 'archive-outline',
					title: t('review.retired.emptyTitle'),
					message: t(village || entity ? 'review.empty.filtered' : 'review.retired.emptyMessage'),
				}}
			/>
		</Screen>
	);
}
