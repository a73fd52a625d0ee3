import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useWorkspace } from '@/context/WorkspaceProvider';
import { ACTIVITY_NAMES } from '@/schemas/entities';

// Longer than a form stays open, so the list under it keeps its place.
const KEEP_HIDDEN_MS = 30 * 60 * 1000;

/**
 * A query of the phone's store, read again when one of its `topics` changes. A screen that is
 * hidden waits until it shows again, so it costs a save nothing.
 */
export function useStoreQuery(key, topics, read, options) {
	const { store } = useWorkspace();
	return useQuery({
		queryKey: ['store', ...key],
		queryFn: () => read(store),
		meta: { topics },
		subscribed: useIsFocused(),
		staleTime: Infinity,
		gcTime: KEEP_HIDDEN_MS,
		structuralSharing: false,
		...options,
	});
}

/** The unretired records of a type. `filter` is `{ villageId?, month?, months?, where? }`. */
export const useRecords = (entity, filter = {}, options) =>
	useStoreQuery(['list', entity, filter], [entity], (store) => store.list(entity, filter), options);

/** One record, retired or not, or null. `hint` is `{ villageId?, month? }` and saves reading history. */
export const useRecord = (entity, id, hint) =>
	useStoreQuery(['record', entity, id, hint], [entity], (store) =>
		id ? store.get(entity, id, hint) : null,
	);

/** The `{ entity, record }` pairs that a reviewer has sent back. */
export const useReturned = () =>
	useStoreQuery(['returned'], ACTIVITY_NAMES, (store) => store.returned());

/** The unfinished forms, as `{ id, entity, values, opened }`. */
export const useDrafts = () => useStoreQuery(['drafts'], ['drafts'], (store) => store.drafts());
