import { useSyncExternalStore } from 'react';

import { useWorkspace } from '@/context/WorkspaceProvider';

/** `{ user, project, villages, allVillages, users, indicators, templates }` as last pulled. */
export function useSetup() {
	const { store } = useWorkspace();
	return useSyncExternalStore(store.subscribe, store.setup);
}

/** `{ today, activeFrom, lists, questions }`: what the schemas need to know. */
export function useRules() {
	const { store } = useWorkspace();
	return useSyncExternalStore(store.subscribe, store.rules);
}
