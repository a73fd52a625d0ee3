import { useRouter } from 'expo-router';

import { RecordCard } from '@/components/records';
import { Text } from '@/components/ui';
import { useRetireActions } from '@/hooks/useRetire';
import { useWords } from '@/hooks/useWords';
import { recordSummary, whereAndWhen } from '@/lib/activityText';
import { isEditable } from '@/lib/recordLife';
import { editHref } from '@/lib/routes';
import { recordHref } from '@/lib/tools';

/** A session, meeting, event or story in its tool's list. */
export function ActivityCard({ entity, record }) {
	const router = useRouter();
	const retireActions = useRetireActions();
	// Attendees are only counted here, so their names are not read.
	const words = useWords(entity, [{ ...record, presentMemberIds: [] }]);
	const edit = {
		label: words.t('common.edit'),
		icon: 'pencil-outline',
		onPress: () => router.navigate(editHref(entity, record)),
	};
	return (
		<RecordCard
			entity={entity}
			record={record}
			subtitle={whereAndWhen(entity, record, words)}
			onPress={() => router.navigate(recordHref(entity, record))}
			actions={[...(isEditable(entity, record) ? [edit] : []), ...retireActions(entity, record)]}
		>
			<Text>{recordSummary(entity, record, words)}</Text>
			{record.reviewState === 'returned' && (
				<Text variant="strong" numberOfLines={3}>
					{record.reviewComment}
				</Text>
			)}
		</RecordCard>
	);
}
