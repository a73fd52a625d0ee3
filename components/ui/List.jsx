import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell } from '@/components/ui/ListCell';
import { QueryProblem } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWorkspace } from '@/context/WorkspaceProvider';

const NO_ANCHORING = { disabled: true };

const idOf = ({ id }) => id;
const Gap = () => <View className="h-2" />;

function usePullToRefresh(query) {
	const { sync } = useWorkspace();
	const [refreshing, setRefreshing] = useState(false);
	async function onRefresh() {
		setRefreshing(true);
		await Promise.allSettled([sync.run(), query?.refetch()]);
		setRefreshing(false);
	}
	return { refreshing, onRefresh };
}

function Placeholder({ query, searching, empty }) {
	const { t } = useTranslation();
	if (query?.isPending) return <Skeleton />;
	if (query?.isError) return null;
	if (!searching) return <EmptyState {...empty} />;
	return (
		<EmptyState icon="magnify" title={t('common.noMatches')} message={t('common.searchAgain')} />
	);
}

function NextPage({ query }) {
	return (
		<View className="pt-2">
			{query?.isFetchingNextPage && <Skeleton rows={1} />}
			{query?.isFetchNextPageError && <QueryProblem query={query} />}
		</View>
	);
}

/**
 * The one virtualised list. It draws `renderItem(item)` for `items` (by default the query's data),
 * and takes its skeleton, error, retry and paging from `query`. Pulling it down syncs and reloads.
 * - `toolbar` stays above it (search, filters) and `header` scrolls with it.
 * - `empty` is the `{ icon, title, message }` invitation; while `searching` it says "nothing found".
 * - `add` is the `{ label, onPress }` main action.
 *
 * Rows are reused as they scroll, so they must keep no state of their own. Never change `items` in
 * a React transition: FlashList mutates its layouts during render, which must not be interrupted.
 */
export function List({
	query,
	items = query?.data ?? [],
	renderItem,
	keyOf = idOf,
	toolbar,
	header,
	empty,
	searching,
	add,
	...props
}) {
	const failed = query?.isError && !query.isFetchNextPageError;
	function loadMore() {
		if (query?.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
	}
	return (
		<View className="flex-1">
			{toolbar && <View className="gap-2 px-4 pb-2 pt-1">{toolbar}</View>}
			<FlashList
				{...usePullToRefresh(query)}
				data={items}
				keyExtractor={keyOf}
				renderItem={({ item, index }) => renderItem(item, index)}
				CellRendererComponent={ListCell}
				ItemSeparatorComponent={Gap}
				ListHeaderComponent={
					header || failed ? (
						<View className="gap-3 pb-3">
							{header}
							{failed && <QueryProblem query={query} />}
						</View>
					) : null
				}
				ListEmptyComponent={<Placeholder query={query} searching={searching} empty={empty} />}
				ListFooterComponent={<NextPage query={query} />}
				onEndReached={loadMore}
				maintainVisibleContentPosition={NO_ANCHORING}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={{
					paddingHorizontal: 16,
					paddingTop: 4,
					paddingBottom: add ? 80 : 16,
				}}
				{...props}
			/>
			{add && (
				<Button
					icon="plus"
					className="absolute bottom-4 right-4 min-h-14 max-w-[90%] pr-5"
					{...add}
				/>
			)}
		</View>
	);
}
