import * as auth from '@/api/auth';
import { createClient } from '@/api/client';
import * as stored from '@/context/storedSession';
import { openWorkspace } from '@/context/workspace';

/** Who is signed in on this phone, and the ways that this changes. */
export function createSession(device) {
	const clientWith = (getToken, onUnauthorized = () => {}) =>
		createClient({ baseUrl: device.apiUrl, getToken, onUnauthorized });
	const signedOut = {
		client: clientWith(() => null),
		workspace: null,
		email: null,
		expired: false,
	};
	const listeners = new Set();
	let state = { ...signedOut, ready: false };
	let current = null;

	function publish(change) {
		state = { ...state, ...change, ready: true };
		listeners.forEach((listener) => listener());
	}

	// Each user gets a client of her own, so a sync that outlives her sign-out never borrows a token.
	async function connect(signIn) {
		const client = clientWith(
			() => signIn.token,
			() => current === signIn && !state.expired && publish({ expired: true }),
		);
		const workspace = await openWorkspace(device, client, signIn);
		return { client, workspace, email: signIn.email, expired: false };
	}

	async function release({ user, token }) {
		// With no signal the server is not told, and the token lapses there when it has been idle.
		auth.signOut(clientWith(() => token)).catch(() => {});
		await stored.removeToken(device, user);
	}

	async function renew(signIn) {
		const { token, email } = signIn;
		await (email === current.email ? stored.writeToken : stored.writeSession)(device, signIn);
		Object.assign(current, { token, email });
		publish({ email, expired: false });
		state.workspace.sync.run();
		state.workspace.queryClient.invalidateQueries({ queryKey: ['server'] });
	}

	async function adopt(reply, email = state.email) {
		if (current?.user.id === reply.user.id) return renew({ ...reply, email });
		const [previous, next] = [current, { ...reply, email }];
		const connected = await connect(next);
		await stored.writeSession(device, next);
		current = next;
		publish(connected);
		if (previous) await release(previous);
	}

	async function signIn({ email, password }) {
		await adopt(await auth.signIn(signedOut.client, { email, password }), email);
	}

	/** Like `signIn`, but an account with several projects stays in this phone's. */
	async function signInAgain({ email, password }) {
		const reply = await auth.signIn(signedOut.client, { email, password });
		const projectId = current.project.id;
		if (reply.project.id === projectId || email !== current.email) return adopt(reply, email);
		const client = clientWith(() => reply.token);
		return adopt(await auth.switchProject(client, { projectId }));
	}

	async function signOut() {
		const leaving = current;
		await stored.removeSession(device);
		current = null;
		publish(signedOut);
		await release(leaving);
	}

	async function restore() {
		try {
			current = await stored.readSession(device);
			publish(current ? await connect(current) : signedOut);
		} catch (failure) {
			publish({ failure });
		}
	}

	return {
		restore,
		state: () => state,
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		actions: { signIn, signInAgain, signOut, adopt },
	};
}
