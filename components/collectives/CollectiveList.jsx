import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RegisterCard } from '@/components/households/RegisterCard';
import { RegisterList } from '@/components/households/RegisterList';
import { ENTITY_ICONS } from '@/components/records';
import { useFormat } from '@/hooks/useFormat';
import { useStoreQuery } from '@/hooks/useRecords';
import { useSearch } from '@/hooks/useSearch';
import { joinParts } from '@/lib/format';
import { isTooFew } from '@/lib/memberships';
import { readCollectives } from '@/lib/rosters';

const NONE = [];

async function readRows(store, villageId) {
	const latestMonths = await store.latestMonths('collective_progress');
	return (await readCollectives(store, villageId)).map((row) => {
		const { id, name } = row.collective;
		return { ...row, id, label: name, month: latestMonths.get(id) };
	});
}

/** The collectives of the village in the route, or of all. */
export function CollectiveList() {
	const { t } = useTranslation();
	const format = useFormat();
	const { village } = useLocalSearchParams();
	const [typed, setTyped] = useState('');
	const query = useStoreQuery(
		['collectives', village],
		['collective', 'member', 'entry'],
		(store) => readRows(store, village),
	);
	const rows = useSearch(query.data ?? NONE, typed);
	return (
		<RegisterList
			entity="collective"
			search={{ label: t('collectives.list.search'), value: typed, onChange: setTyped }}
			villageId={village}
			tally={(count) => t('collectives.list.count', { count })}
			addLabel={t('collectives.new')}
			query={query}
			items={query.data && rows}
			searching={typed.trim() !== ''}
			renderItem={({ collective, activeCount, month }) => (
				<RegisterCard
					entity="collective"
					record={collective}
					month={month}
					note={joinParts(
						format.choice('collectiveType', collective.type),
						t('collectives.memberCount', { count: activeCount }),
					)}
					warning={isTooFew(activeCount) && t('collectives.tooFew.title')}
				/>
			)}
			empty={{
				icon: ENTITY_ICONS.collective,
				title: t('collectives.list.emptyTitle'),
				message: t('collectives.list.emptyMessage'),
			}}
		/>
	);
}
