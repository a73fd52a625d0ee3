import { useLocalSearchParams, useNavigation } from 'expo-router';

import { useStoreQuery } from '@/hooks/useRecords';
import { useRules } from '@/hooks/useSetup';
import { allowedMonth } from '@/lib/monthlyRound';
import { TOOLS } from '@/schemas/entry';

const TOPICS = ['entry', 'setup', ...Object.values(TOOLS).map(({ subject }) => subject)];

/** A query of the store that is read again when an entry, a subject or the set-up changes. */
export const useRoundQuery = (key, read, options) => useStoreQuery(key, TOPICS, read, options);

/** `[month, setMonth]`, kept in the route. It is always one that can have entries. */
export function useMonthParam() {
	const navigation = useNavigation();
	const month = allowedMonth(useLocalSearchParams().month, useRules());
	return [month, (next) => navigation.setParams({ month: next })];
}
