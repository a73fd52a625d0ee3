import { z } from 'zod';

import { expectShape } from './client.js';

const sessionSchema = z.object({
	token: z.string(),
	user: z.object({ id: z.string() }),
	project: z.object({ id: z.string() }),
});

async function openSession(client, path, body) {
	const { data } = await client.post(path, body);
	return expectShape(sessionSchema, data);
}

/** Gives `{ token, user, project }`. */
export const signIn = (client, credentials) => openSession(client, '/auth/sign-in', credentials);

/** Gives a session, as `signIn` does, in another project of the same account. */
export const switchProject = (client, { projectId }) =>
	openSession(client, '/auth/switch-project', { projectId });

/** Ends the client's token on the server. */
export async function signOut(client) {
	await client.post('/auth/sign-out');
}
