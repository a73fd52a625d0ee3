import { View } from 'react-native';

import { RecordTags, StateTag } from '@/components/records';
import { Card, Icon, Text } from '@/components/ui';
import { entrySummary } from '@/lib/entryText';

/** A subject on a worklist, with its entry in short if it has one. */
export function TaskCard({ task: { label, detail, entry }, hasDraft, words, onPress }) {
	const draftTag = hasDraft && <StateTag state="local" />;
	return (
		<Card onPress={onPress} className="flex-row items-center gap-2 pr-2">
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
}
