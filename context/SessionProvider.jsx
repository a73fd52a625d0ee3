import { QueryClientProvider } from '@tanstack/react-query';
import {
	createContext,
	useContext,
	useEffect,
	useMemo,
	useState,
	useSyncExternalStore,
} from 'react';

import { useDevice } from '@/context/DeviceProvider';
import { createSession } from '@/context/session';
import { createQueryClient } from '@/context/workspace';

const SessionContext = createContext(null);

/** Reopens the last sign-in from the phone alone, and draws its children once that is known. */
export function SessionProvider({ children }) {
	const device = useDevice();
	const [session] = useState(() => createSession(device));
	const [signedOutCache] = useState(createQueryClient);
	const state = useSyncExternalStore(session.subscribe, session.state);
	const value = useMemo(() => ({ ...state, ...session.actions }), [state, session]);

	useEffect(() => {
		session.restore();
	}, [session]);

	if (state.failure) throw state.failure;
	if (!state.ready) return null;
	return (
		<SessionContext value={value}>
			<QueryClientProvider client={signedOutCache}>{children}</QueryClientProvider>
		</SessionContext>
	);
}

/**
 * `{ client, workspace, email, expired, signIn, signInAgain, signOut, adopt }`. Signed out,
 * `workspace` is null and `client` sends no token. `adopt(reply, email?)` takes up any reply in
 * the shape of a sign-in: another project, or a new token for the same user.
 */
export const useSession = () => useContext(SessionContext);
