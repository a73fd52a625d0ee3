import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/context/DeviceProvider';

const WorkspaceContext = createContext(null);

function refreshOnChange({ store, queryClient }) {
	return store.subscribe(async (topics) => {
		const affected = { predicate: ({ meta }) => meta?.topics.some((topic) => topics.has(topic)) };
		// A read that began before the change must not pass for fresh.
		await queryClient.cancelQueries(affected);
		queryClient.invalidateQueries(affected);
	});
}

function keepSyncing({ sync, queryClient }, network) {
	sync.start();
	const stopWatching = network.subscribe((isOnline) => {
		sync.setOnline(isOnline);
		if (isOnline) queryClient.invalidateQueries({ predicate: ({ state }) => state.error !== null });
	});
	const foreground = AppState.addEventListener('change', (state) => {
		if (state === 'active') sync.run();
	});
	return () => {
		foreground.remove();
		stopWatching();
		sync.stop();
	};
}

/** Runs one user's sync, and keeps what her screens show in step with her store. */
export function WorkspaceProvider({ workspace, children }) {
	const { network } = useDevice();
	useEffect(() => refreshOnChange(workspace), [workspace]);
	useEffect(() => keepSyncing(workspace, network), [workspace, network]);
	return (
		<WorkspaceContext value={workspace}>
			<QueryClientProvider client={workspace.queryClient}>{children}</QueryClientProvider>
		</WorkspaceContext>
	);
}

/** The signed-in user's `{ store, sync }`. */
export const useWorkspace = () => useContext(WorkspaceContext);
