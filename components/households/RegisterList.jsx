import { useRouter } from 'expo-router';
import { memo, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { List, SearchBox, Text, VillageFilter } from '@/components/ui';

const FIRST_ROWS = 50;
// Every row that is drawn ahead is drawn again at each keystroke.
const DRAW_AHEAD = 100;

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
 * It is handed more `items` as she scrolls, since it works out a place for each that it holds.
 * A new record starts in the chosen village.
 */
export function RegisterList({ entity, items, search, villageId, tally, addLabel, ...list }) {
	const router = useRouter();
	const rows = useRef(null);
	const [limit, setLimit] = useState(FIRST_ROWS);
	const shown = useMemo(() => items?.slice(0, limit), [items, limit]);

	function onSearch(text) {
		search.onChange(text);
		setLimit(FIRST_ROWS);
		rows.current.scrollToTop();
	}

	// An old search would hide the new record.
	function add() {
		onSearch('');
		router.navigate({ pathname: `/edit/${entity}`, params: villageId ? { villageId } : {} });
	}

	return (
		<List
			ref={rows}
			items={shown}
			onEndReached={() => items?.length > limit && setLimit(2 * limit)}
			onEndReachedThreshold={4}
			drawDistance={DRAW_AHEAD}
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
