import { useMemo, useState } from 'react';

import { useStoreQuery } from '@/hooks/useRecords';
import { groupBy } from '@/lib/collections';
import { hiddenMatches, householdEntryOf, sortHouseholds } from '@/lib/households';
import { forEachInChunks, yieldToEventLoop } from '@/lib/scheduling';
import { search } from '@/lib/search';

// The store returns the same object for an unchanged household, so a save reindexes only its own.
const entryCache = new WeakMap();

async function readRows(store, villageId) {
	const households = await store.list('household', { villageId });
	return {
		households: sortHouseholds(households, store.rules().today),
		latestMonths: await store.latestMonths('program_household'),
		unsent: store.unsent(),
	};
}

function hasCurrentEntry(household, members = []) {
	const names = entryCache.get(household)?.names;
	return (
		names?.length === members.length && members.every(({ name }, index) => name === names[index])
	);
}

async function readSearchEntries(store, villageId) {
	const households = await store.list('household', { villageId });
	const members = groupBy(await store.list('member', { villageId }), (one) => one.householdId);
	const staleHouseholds = households.filter(
		(household) => !hasCurrentEntry(household, members.get(household.id)),
	);
	await forEachInChunks(staleHouseholds, (household) =>
		entryCache.set(household, householdEntryOf(household, members.get(household.id))),
	);
	return new Map(households.map((household) => [household.id, entryCache.get(household)]));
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
		prepareSearch: () => yieldToEventLoop().then(() => setWanted(true)),
	};
}
