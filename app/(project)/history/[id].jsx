import { useLocalSearchParams } from 'expo-router';

import { getHistory } from '@/api/review';
import { STATE_LOOKS } from '@/components/records';
import { Changes } from '@/components/review/Changes';
import { Card, List, Screen, Tag, Text } from '@/components/ui';
import { useServerQuery } from '@/hooks/useServer';
import { useWords } from '@/hooks/useWords';
import { recordTitle } from '@/lib/recordText';
import { timelineOf } from '@/lib/reviewing';

const LOOKS = {
	create: { tone: 'info', icon: 'plus' },
	update: { tone: 'info', icon: 'pencil-outline' },
	approve: STATE_LOOKS.approved,
	return: STATE_LOOKS.returned,
	retire: STATE_LOOKS.retired,
	restore: { tone: 'info', icon: 'restore' },
	conflict: { tone: 'warning', icon: 'call-split' },
};

function HistoryCard({ entity, event: { action, userName, at, record, before }, words }) {
	return (
		<Card>
			<Tag {...LOOKS[action]} label={words.t(`review.history.${action}`)} />
			<Text variant="strong">{userName}</Text>
			<Text variant="muted" className="-mt-1">
				{words.format.dateTime(at)}
			</Text>
			{action === 'return' && <Text>{record.reviewComment}</Text>}
			{before && (
				<Changes {...{ entity, before, words }} after={record} isCopy={action === 'conflict'} />
			)}
		</Card>
	);
}

export default function HistoryScreen() {
	const { id } = useLocalSearchParams();
	const query = useServerQuery(['history', id], (client) => getHistory(client, id));
	const { entity, record, names } = query.data ?? {};
	const words = useWords(entity, [], names);
	return (
		<Screen
			title={words.t('review.history.title')}
			subtitle={record && recordTitle(entity, record, words)}
			scroll={false}
		>
			<List
				query={query}
				items={query.data ? timelineOf(query.data) : []}
				renderItem={(event) => <HistoryCard entity={entity} event={event} words={words} />}
				empty={{ icon: 'history', title: words.t('review.history.empty') }}
			/>
		</Screen>
	);
}
