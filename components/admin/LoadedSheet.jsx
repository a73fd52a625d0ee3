import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/forms';
import { QueryState } from '@/components/ui';
import { useAdminRows } from '@/hooks/useAdmin';

const WAITING = { isPending: true };

/** Draws `children(...data)`, a form's sheet, once each query has a fresh answer to start from. */
export function LoadedSheet({ title, queries, children }) {
	// A query reports changes only to the properties that were read, so read both of every one.
	const [late] = queries.filter(({ isFetchedAfterMount, data }) => !isFetchedAfterMount || !data);
	if (!late) return children(...queries.map(({ data }) => data));
	const refetch = () => queries.forEach((query) => query.refetch());
	return (
		<Sheet title={title}>
			<View className="flex-1 px-4">
				<QueryState query={late.data ? WAITING : { ...late, refetch }} />
			</View>
		</Sheet>
	);
}

/**
 * Draws `sheet` with the props `{ title, row, rows, choices }`. `row` is the one of a `collection`
 * that the route's id names, if any, and `choices` is the data of a second query.
 */
export function RowSheet({ collection, choicesQuery, sheet: Content }) {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams();
	const title = t(`admin.${collection}.${id ? 'edit' : 'add'}`);
	const queries = [useAdminRows(collection), choicesQuery].filter(Boolean);
	return (
		<LoadedSheet title={title} queries={queries}>
			{(rows, choices) => (
				<Content {...{ title, rows, choices }} row={rows.find((row) => row.id === id)} />
			)}
		</LoadedSheet>
	);
}
