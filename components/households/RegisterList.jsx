import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { View } from 'react-native';

import { List, Screen, SearchBox, Text, VillageFilter } from '@/components/ui';

/**
 * The tab of households or of collectives: a `List` under a search box, a village filter and a
 * `tally`. `search` holds the box's props. A new record starts in the chosen village.
 */
export function RegisterList({ entity, title, search, villageId, tally, addLabel, ...list }) {
	const router = useRouter();
	const rows = useRef(null);

	function onSearch(text) {
		search.onChange(text);
		rows.current.scrollToTop();
	}
	const add = () =>
		router.navigate({ pathname: `/edit/${entity}`, params: villageId ? { villageId } : {} });

	return (
		<Screen title={title} scroll={false}>
			<List
				ref={rows}
				toolbar={<SearchBox {...search} onChange={onSearch} />}
				header={
					<View className="flex-row items-center gap-4">
						<Text aria-live="polite" variant="muted" className="min-w-[35%] pl-1">
							{list.items && tally(list.items.length)}
						</Text>
						<View className="flex-1">
							<VillageFilter
								value={villageId}
								onChange={(village) => router.setParams({ village })}
							/>
						</View>
					</View>
				}
				add={{ label: addLabel, onPress: add }}
				{...list}
			/>
		</Screen>
	);
}
