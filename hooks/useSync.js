import { useSyncExternalStore } from 'react';

import { useWorkspace } from '@/context/WorkspaceProvider';
import { useStoreQuery } from '@/hooks/useRecords';
import { ENTITY_NAMES } from '@/schemas/entities';

/** `{ running, phase, done, remaining, lastSyncedAt, problem, clockWrong }`, or what `pick` takes of it. */
export function useSyncStatus(pick = (status) => status) {
	const { sync } = useWorkspace();
	return useSyncExternalStore(sync.subscribe, () => pick(sync.status()));
}

/** How many records wait to be sent or settled; a household with its members is one. */
export function useUnsentCount() {
	const { store } = useWorkspace();
	return useSyncExternalStore(store.subscribe, store.unsentCount);
}

/** A query of the unsent changes, oldest first. */
export const useUnsent = () =>
	useStoreQuery(['unsent'], ['unsent', ...ENTITY_NAMES], (store) => store.unsent());
