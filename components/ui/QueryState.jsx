import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFormat } from '@/hooks/useFormat';

/** Why a query failed, with a retry: a banner beside data that is still shown, else a full page. */
export function QueryProblem({ query }) {
	const { t } = useTranslation();
	const format = useFormat();
	const Notice = query.data === undefined ? EmptyState : Banner;
	const retry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
	const news =
		query.error.code === 'unreachable'
			? {
					tone: 'warning',
					icon: 'wifi-off',
					title: t('common.offline.title'),
					message: t('common.offline.message'),
				}
			: {
					tone: 'danger',
					icon: 'alert-circle-outline',
					title: t('common.loadFailed'),
					message: format.error(query.error),
				};
	return (
		<Notice
			{...news}
			action={{ label: t('common.retry'), busy: query.isFetching, onPress: retry }}
		/>
	);
}

/** Says that a record is not on this phone. */
function Missing() {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="file-search-outline"
			title={t('common.missing.title')}
			message={t('common.missing.message')}
		/>
	);
}

/**
 * Draws `children(data)` once a query has data. Until then it shows a skeleton, an error with a
 * retry or "needs a connection"; for null data it says that the record was not found.
 */
export function QueryState({ query, children }) {
	return (
		<>
			{query.isPending && <Skeleton />}
			{query.isError && <QueryProblem query={query} />}
			{query.data === null && <Missing />}
			{query.data != null && children(query.data)}
		</>
	);
}
