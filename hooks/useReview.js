import { useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { approveRecords, getReviewItem, reviewRecord } from '@/api/review';
import { toast } from '@/components/ui/Toast';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useFormat } from '@/hooks/useFormat';
import { useServerMutation, useServerPages, useServerQuery } from '@/hooks/useServer';
import { withoutRecords } from '@/lib/reviewing';

const LISTS = 'reviewLists';

/** The items so far of a reviewer's list, which `getPage(client, filters)` reads page by page. */
export function useReviewList(name, getPage, filters) {
	const query = useServerPages(
		[LISTS, name, filters],
		(client, after) => getPage(client, { ...filters, after }),
		{ itemsOf: ({ items }) => items, nextOf: ({ next }) => next },
	);
	// Settling all that was loaded must not pass for an empty list while more is on its way.
	const awaitsMore = query.data?.length === 0 && query.hasNextPage && !query.isError;
	return { ...query, isPending: query.isPending || awaitsMore };
}

/** One record as a reviewer sees it. No screen starts from what an earlier one loaded. */
export const useReviewItem = (id) =>
	useServerQuery(['reviewItem', id, useId()], (client) => getReviewItem(client, id));

/** `settle(records)` takes them off the lists at once, and brings this phone's copies up to date. */
function useSettle() {
	const queryClient = useQueryClient();
	const { sync } = useWorkspace();
	return (records) => {
		const trim = (list) => list && withoutRecords(list, records);
		queryClient.setQueriesData({ queryKey: ['server', LISTS] }, trim);
		sync.run();
	};
}

function useFailureToast() {
	const format = useFormat();
	return (error) => toast(format.error(error), 'danger');
}

/** A mutation of `{ action, record, comment? }` that says how it went. */
export function useReviewAction() {
	const { t } = useTranslation();
	const settle = useSettle();
	return useServerMutation(reviewRecord, {
		onError: useFailureToast(),
		onSuccess(record, { action }) {
			settle([record]);
			toast(t(`review.done.${action}`));
		},
	});
}

/** A mutation that approves some records, and says how many could not be. */
export function useApproveMany() {
	const { t } = useTranslation();
	const settle = useSettle();
	return useServerMutation(approveRecords, {
		onError: useFailureToast(),
		onSuccess(results) {
			const approved = results.filter(({ result }) => result === 'approved');
			const left = results.length - approved.length;
			const news = t('review.many.done', { count: approved.length });
			settle(approved);
			if (left === 0) toast(news);
			else toast(`${news} ${t('review.many.left', { count: left })}`, 'danger');
		},
	});
}
