import { keepPreviousData } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryForm } from '@/components/entries/EntryForm';
import { Sheet } from '@/components/forms';
import { EmptyState, QueryState } from '@/components/ui';
import { useStoreQuery } from '@/hooks/useRecords';
import { ownName } from '@/lib/recordText';
import { readVisit } from '@/lib/roundReads';

// Read once for each opening, so that a sync never takes a form from under her hands.
const ONCE = { gcTime: 0, subscribed: true, placeholderData: keepPreviousData };

export default function EntrySheet() {
	const { t } = useTranslation();
	const { tool, subjectId, month, village } = useLocalSearchParams();
	const wanted = { toolCode: tool, subjectId, month };
	const query = useStoreQuery(['visit', wanted], [], (store) => readVisit(store, wanted), ONCE);
	const visit = query.data;
	if (visit && !visit.retired) {
		return <EntryForm key={visit.subject.id + visit.month} {...visit} onlyVillageId={village} />;
	}
	return (
		<Sheet title={t('records.entity.entry')}>
			<View className="flex-1 px-4">
				<QueryState query={query}>
					{({ retired }) => (
						<EmptyState
							icon="archive-outline"
							title={t('entries.retiredSubject', { name: ownName(retired) })}
							message={t('forms.locked.retired')}
						/>
					)}
				</QueryState>
			</View>
		</Sheet>
	);
}
