import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RegisterCard } from '@/components/households/RegisterCard';
import { RegisterList } from '@/components/households/RegisterList';
import { ENTITY_ICONS } from '@/components/records';
import { useHouseholdList } from '@/hooks/useHouseholdList';
import { familySyncState } from '@/lib/households';

/** The households of the village in the route, or of all. */
export function HouseholdList() {
	const { t } = useTranslation();
	const { village } = useLocalSearchParams();
	const [typed, setTyped] = useState('');
	const list = useHouseholdList(village, typed);
	const noteOf = (matched) => matched && t('households.list.matched', { matched });
	return (
		<RegisterList
			entity="household"
			search={{ label: t('households.list.search'), value: typed, onChange: setTyped }}
			villageId={village}
			tally={(count) => t('households.list.count', { count })}
			addLabel={t('households.new')}
			query={list.query}
			items={list.households}
			searching={list.searching}
			onLoad={list.prepareSearch}
			renderItem={(household) => (
				<RegisterCard
					entity="household"
					record={household}
					syncState={familySyncState(household, list.unsent)}
					month={list.latestMonths.get(household.id)}
					note={noteOf(list.matchesOf(household).join(', '))}
				/>
			)}
			empty={{
				icon: ENTITY_ICONS.household,
				title: t('households.list.emptyTitle'),
				message: t('households.list.emptyMessage'),
			}}
		/>
	);
}
