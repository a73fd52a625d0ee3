import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useSession } from '@/context/SessionProvider';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';

/** A query of `read(client)`, asked again each time that its screen comes into view. */
export function useServerQuery(key, read, options) {
	const { client } = useSession();
	return useQuery({
		queryKey: ['server', ...key],
		queryFn: () => read(client),
		subscribed: useIsFocused(),
		...options,
	});
}

/**
 * A paged query for `List`, whose data is the items so far. `read(client, cursor)` gets a page,
 * `itemsOf(page)` its items and `nextOf(page)` the next cursor, or nothing on the last page.
 */
export function useServerPages(key, read, { itemsOf, nextOf, ...options }) {
	const { client } = useSession();
	return useInfiniteQuery({
		queryKey: ['server', ...key],
		queryFn: ({ pageParam }) => read(client, pageParam),
		initialPageParam: undefined,
		getNextPageParam: (page) => nextOf(page),
		select: ({ pages }) => pages.flatMap((page) => itemsOf(page)),
		subscribed: useIsFocused(),
		...options,
	});
}

/** A mutation of `write(client, input)`. Whatever its outcome, server queries are asked again. */
export function useServerMutation(write, options) {
	const { client } = useSession();
	const queryClient = useQueryClient();
	return useGuardedMutation({
		mutationFn: (input) => write(client, input),
		onSettled: () => {
			queryClient.invalidateQueries({ queryKey: ['server'] });
		},
		...options,
	});
}
