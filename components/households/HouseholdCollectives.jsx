import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowSection } from '@/components/households/RowSection';
import { ENTITY_ICONS } from '@/components/records';
import { Row } from '@/components/ui';
import { useStoreQuery } from '@/hooks/useRecords';
import { readFamily } from '@/lib/rosters';
import { sortByText } from '@/lib/sorting';

async function readMemberships(store, household) {
	const members = await readFamily(store, household);
	return sortByText(await store.list('collective'), ({ name }) => name)
		.map((collective) => ({
			collective,
			names: members.flatMap((one) => (collective.memberIds.includes(one.id) ? one.name : [])),
		}))
		.filter(({ names }) => names.length > 0);
}

/** The collectives that a household's members are in, each with their names. */
export function HouseholdCollectives({ household }) {
	const { t } = useTranslation();
	const router = useRouter();
	const query = useStoreQuery(
		['memberships', household.id, household.villageId],
		['member', 'collective'],
		(store) => readMemberships(store, household),
	);
	return (
		<RowSection
			title={t('common.tabs.collectives')}
			query={query}
			emptyText={t('households.profile.noCollectives')}
			renderRow={({ collective, names }) => (
				<Row
					key={collective.id}
					icon={ENTITY_ICONS.collective}
					title={collective.name}
					subtitle={names.join(', ')}
					onPress={() => router.navigate(`/collective/${collective.id}`)}
				/>
			)}
		/>
	);
}
