import { keepPreviousData } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ENTITY_ICONS } from '@/components/records';
import { ActivityCard } from '@/components/tools/ActivityCard';
import { List, Screen, VillageFilter } from '@/components/ui';
import { useStoreQuery } from '@/hooks/useRecords';
import { readNewest } from '@/lib/toolLists';
import { ACTIVITY_TOOLS, LISTED_TOOLS } from '@/lib/tools';

const AT_A_TIME = 12;

/** A query of a tool's newest records, and `showOlder()`, which reads on. */
function useNewest(tool, villageId) {
	const [wanted, setWanted] = useState(AT_A_TIME);
	const query = useStoreQuery(
		['newest', tool, villageId, wanted],
		[ACTIVITY_TOOLS[tool].entity],
		(store) => readNewest(store, tool, { villageId, wanted }),
		{ placeholderData: keepPreviousData },
	);
	const { records = [], more } = query.data ?? {};
	return { query, records, showOlder: () => more && setWanted(records.length + AT_A_TIME) };
}

function ToolList({ tool, village }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { entity, where } = ACTIVITY_TOOLS[tool];
	const { query, records, showOlder } = useNewest(tool, village);
	const newHref = { pathname: `/edit/${entity}`, params: { ...where, villageId: village } };
	return (
		<Screen title={t(`records.tool.${tool}`)} scroll={false}>
			<List
				query={query}
				items={records}
				renderItem={(record) => <ActivityCard entity={entity} record={record} />}
				onEndReached={showOlder}
				toolbar={
					<VillageFilter value={village} onChange={(id) => router.setParams({ village: id })} />
				}
				empty={{
					icon: ENTITY_ICONS[entity],
					title: t(`tools.${entity}.emptyTitle`),
					message: t(`tools.${entity}.emptyMessage`),
				}}
				add={{
					label: t(`tools.${entity}.add`),
					onPress: () => router.navigate(newHref),
				}}
			/>
		</Screen>
	);
}

export default function ToolScreen() {
	const { tool, village } = useLocalSearchParams();
	if (!LISTED_TOOLS.includes(tool)) return <Redirect href="/" />;
	return <ToolList key={tool} tool={tool} village={village} />;
}
