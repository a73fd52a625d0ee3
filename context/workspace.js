import { QueryClient } from '@tanstack/react-query';

import { syncApi } from '@/api/sync';
import { openStore } from '@/offline/store';
import { createSync } from '@/offline/sync';

const clock = { now: () => Date.now() };

/** A cache that neither pauses offline nor retries: screens say what failed and offer the retry. */
export const createQueryClient = () =>
	new QueryClient({
		defaultOptions: {
			queries: { networkMode: 'always', retry: false },
			mutations: { networkMode: 'always' },
		},
	});

/** One user's store, sync engine and query cache. Nothing in it is shared with the next user. */
export async function openWorkspace({ storage, photos, newId }, client, { user, project }) {
	const store = await openStore({ storage, clock, newId, user, project });
	const sync = createSync({ store, api: syncApi(client, photos), clock });
	return { store, sync, queryClient: createQueryClient() };
}
