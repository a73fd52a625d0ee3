import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getQueue } from '@/api/review';
import { ApproveBar } from '@/components/review/ApproveBar';
import { ListFilters } from '@/components/review/ListFilters';
import { QueueCard } from '@/components/review/QueueCard';
import { List, Screen } from '@/components/ui';
import { useReviewList } from '@/hooks/useReview';
import { isComplete, versionOf } from '@/lib/reviewing';
import { TOOL_CODES } from '@/lib/tools';

/** The ticked ones among the items in view. A record that changes or leaves loses its tick. */
function useTicks(items) {
	const [versions, setVersions] = useState(new Set());
	const has = (item) => versions.has(versionOf(item));
	const ticked = items.filter(has);
	const set = (chosen) => setVersions(new Set(chosen.map(versionOf)));
	const toggle = (item) =>
		set(has(item) ? ticked.filter((one) => one !== item) : [...ticked, item]);
	return { ticked, has, set, toggle };
}

export default function ReviewScreen() {
	const { t } = useTranslation();
	const { village, tool } = useLocalSearchParams();
	const queue = useReviewList('queue', getQueue, { village, tool });
	const items = queue.data ?? [];
	const ticks = useTicks(items);
	const list = useRef(null);
	// What she has not read moves up as the approved records leave.
	const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
	const ready = items.filter(isComplete);
	const tickAll =
		ticks.ticked.length < ready.length
			? { label: t('review.selectAll'), onPress: () => ticks.set(ready) }
			: { label: t('review.selectNone'), onPress: () => ticks.set([]) };
	const waiting = t(queue.hasNextPage ? 'review.waitingMore' : 'review.waiting', {
		count: items.length,
	});

	return (
		<Screen
			title={t('common.tabs.review')}
			subtitle={items.length > 0 && waiting}
			action={ready.length > 0 && tickAll}
			footer={ticks.ticked.length > 0 && <ApproveBar items={ticks.ticked} onAgreed={toTop} />}
			scroll={false}
		>
			<List
				ref={list}
				query={queue}
				keyOf={({ record }) => record.id}
				getItemType={({ entity, record }) => record.toolCode ?? entity}
				renderItem={(item) => (
					<QueueCard item={item} ticked={ticks.has(item)} onTick={() => ticks.toggle(item)} />
				)}
				header={
					<ListFilters
						name="tool"
						label={t('records.field.toolCode')}
						allLabel={t('review.allTools')}
						options={TOOL_CODES.map((value) => ({ value, label: t(`records.tool.${value}`) }))}
					/>
				}
				empty={{
					icon: 'check-all',
					tone: 'success',
					title: t('review.empty.title'),
					message: t(village || tool ? 'review.empty.filtered' : 'review.empty.message'),
				}}
			/>
		</Screen>
	);
}
