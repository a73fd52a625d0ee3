import { useRouter } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { RecordTags, StateTag } from '@/components/records';
import { Card, Icon, Text } from '@/components/ui';
import { entrySummary } from '@/lib/entryText';
import { editHref } from '@/lib/routes';

/** A subject on the worklist of a `round`, with a summary of its entry. A tap opens the form. */
export const TaskCard = memo(function TaskCard({ task, round, hasDraft, words }) {
	const router = useRouter();
	const { subject, label, detail, entry } = task;
	const draftTag = hasDraft && <StateTag state="local" />;

	function openForm() {
		const { pathname, params } = editHref('entry', { ...round, subjectId: subject.id });
		router.navigate({ pathname, params: { ...params, village: round.villageId } });
	}

	return (
		<Card onPress={openForm} className="flex-row items-center gap-2 pr-2">
			<View className="flex-1 gap-0.5">
				<Text variant="heading">{label}</Text>
				<Text variant="muted" className="-mt-0.5">
					{detail}
				</Text>
				{entry && <Text>{entrySummary(entry, words)}</Text>}
				{entry ? (
					<RecordTags entity="entry" record={entry}>
						{draftTag}
					</RecordTags>
				) : (
					draftTag
				)}
			</View>
			<Icon name="chevron-right" />
		</Card>
	);
});
