import { useMemo, useState } from 'react';

import { useStoreQuery } from '@/hooks/useRecords';
import { groupBy } from '@/lib/collections';
import { hiddenMatches, householdEntryOf, sortHouseholds } from '@/lib/households';
import { search } from '@/lib/search';

const HOUSEHOLDS_PER_TURN = 200;

const letScreenRespond = () => new Promise((resolve) => setTimeout(resolve));

async function readRows(store, villageId) {
	const households = await store.list('household', { villageId });
	return {
		households: sortHouseholds(households, store.rules().today),
		latestMonths: await store.latestMonths('program_household'),
		unsent: store.unsent(),
	};
}

async function readSearchEntries(store, villageId) {
	const households = await store.list('household', { villageId });
	const members = groupBy(await store.list('member', { villageId }), (one) => one.householdId);
	const entries = new Map();
	for (const household of households) {
		if (entries.size % HOUSEHOLDS_PER_TURN === 0) await letScreenRespond();
		entries.set(household.id, householdEntryOf(household, members.get(household.id)));
	}
	return entries;
}

/**
 * The households of a village, or of all, that match the typed text. Members are read only for
 * searching, and not before `prepareSearch` is called or a letter typed, so the list opens first.
 */
export function useHouseholdList(villageId, typed) {
	const searching = typed.trim() !== '';
	const [isWanted, setWanted] = useState(false);
	const rows = useStoreQuery(['households', villageId], ['household', 'entry', 'unsent'], (store) =>
		readRows(store, villageId),
	);
	const entries = useStoreQuery(
		['householdSearch', villageId],
		['household', 'member'],
		(store) => readSearchEntries(store, villageId),
		{ enabled: isWanted || searching },
	);
	const all = rows.data?.households;
	const searched = searching ? entries.data : null;
	const households = useMemo(
		() => (searching ? all && searched && search(all, ({ id }) => searched.get(id), typed) : all),
		[all, searched, searching, typed],
	);
	return {
		...rows.data,
		households,
		searching,
		query: searching && all ? entries : rows,
		matchesOf: (one) => (searching ? hiddenMatches(one, searched.get(one.id), typed) : []),
		prepareSearch: () => setWanted(true),
	};
}
