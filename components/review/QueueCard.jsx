import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { Figures } from '@/components/review/Figures';
import { ItemSummary } from '@/components/review/ItemSummary';
import { Card, IconButton, Tag, Text } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { narrativeOf } from '@/lib/activityText';
import { recordTitle } from '@/lib/recordText';
import { isComplete, warningsOf } from '@/lib/reviewing';

/** A waiting record with enough of its values to judge it, and a box that ticks it for approval. */
export function QueueCard({ item, ticked, onTick }) {
	const router = useRouter();
	const { entity, record, names } = item;
	const words = useWords(entity, [], names);
	const narrative = narrativeOf(record);
	return (
		<View>
			<Card onPress={() => router.navigate(`/review/${record.id}`)}>
				<ItemSummary item={item} words={words} />
				{entity === 'entry' && <Figures brief item={item} words={words} />}
				{narrative !== '' && <Text numberOfLines={2}>{narrative}</Text>}
				{warningsOf(item, words.rules).map((warning) => (
					<Tag key={warning} tone="warning" label={words.t(`review.warning.${warning}`)} />
				))}
			</Card>
			{isComplete(item) && (
				<View className="absolute right-1 top-1">
					<IconButton
						role="checkbox"
						aria-checked={ticked}
						label={recordTitle(entity, record, words)}
						icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
						color={ticked ? 'tint' : 'muted'}
						onPress={onTick}
					/>
				</View>
			)}
		</View>
	);
}
