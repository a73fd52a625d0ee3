import { useRouter } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { List, SearchBox, Text, VillageFilter } from '@/components/ui';
import { useIncrementalList } from '@/hooks/useIncrementalList';

const Villages = memo(function Villages({ villageId }) {
	const router = useRouter();
	return (
		<View className="flex-1">
			<VillageFilter value={villageId} onChange={(village) => router.setParams({ village })} />
		</View>
	);
});

/**
 * The households or the collectives: a `List` under a search box, a village filter and a `tally`.
 * A new record starts in the chosen village.
 */
export function RegisterList({ entity, items, search, villageId, tally, addLabel, ...list }) {
	const router = useRouter();
	const { listProps, resetScroll } = useIncrementalList(items);

	function onSearch(text) {
		search.onChange(text);
		resetScroll();
	}

	// An old search would hide the new record.
	function add() {
		onSearch('');
		router.navigate({ pathname: `/edit/${entity}`, params: villageId ? { villageId } : {} });
	}

	return (
		<List
			{...listProps}
			toolbar={<SearchBox label={search.label} value={search.value} onChange={onSearch} />}
			header={
				<View className="flex-row items-center gap-4">
					<Text aria-live="polite" variant="muted" className="min-w-[40%] pl-1">
						{items && tally(items.length)}
					</Text>
					<Villages villageId={villageId} />
				</View>
			}
			add={{ label: addLabel, onPress: add }}
			{...list}
		/>
	);
}
