import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFigures } from '@/hooks/useFigures';
import { pageOfColumns } from '@/lib/reportPages';

const GUTTERS = 64;

const longestFigure = (rows, figures) =>
	rows
		.flatMap(({ values, unit }) => values.map((value) => figures.value(value, unit)))
		.reduce((most, { length }) => Math.max(most, length), 0);

/** The columns of a report that are in view, as in `pageOfColumns`, and `turnTo(page)`. */
export function useColumnPage(report) {
	const router = useRouter();
	const figures = useFigures();
	const { page } = useLocalSearchParams();
	const { width, fontScale } = useWindowDimensions();
	const longest = useMemo(() => longestFigure(report?.rows ?? [], figures), [report, figures]);
	return {
		...pageOfColumns({
			count: report?.columns.length ?? 0,
			longest,
			width: (width - GUTTERS) / fontScale,
			page,
		}),
		turnTo: (next) => router.setParams({ page: next }),
	};
}
