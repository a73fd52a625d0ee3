import { useLocalSearchParams, useRouter } from 'expo-router';

import { useRules } from '@/hooks/useSetup';
import { monthOfDate } from '@/lib/dates';
import { DEFAULT_PERIOD, namedPeriod, PERIOD_NAMES, writePeriod } from '@/lib/periods';
import { periodSchema } from '@/schemas/period';

function readPeriod(param, thisMonth) {
	const range = periodSchema.safeParse(param).data;
	if (range) return range;
	const name = PERIOD_NAMES.includes(param) ? param : DEFAULT_PERIOD;
	return { name, ...namedPeriod(name, thisMonth) };
}

/**
 * The route's `period` (a name or a range) and `village`. `params` is the two as the API takes
 * them, and `change(fields)` writes to the route.
 */
export function useFigureFilters() {
	const router = useRouter();
	const route = useLocalSearchParams();
	const thisMonth = monthOfDate(useRules().today);
	const period = readPeriod(route.period, thisMonth);
	return {
		period,
		thisMonth,
		params: { period: writePeriod(period), village: route.village },
		change: (fields) => router.setParams({ page: undefined, ...fields }),
	};
}
