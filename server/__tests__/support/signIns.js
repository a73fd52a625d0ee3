import { randomUUID } from 'node:crypto';

import { callerAt } from './caller.js';

const callerFrom = (server, { token, ...signIn }) => ({
	...signIn,
	...callerAt(server.url, token),
});

/** A new sign-in for a person, as a caller with `user` and `project`. */
export const signInAs = async (server, { email, password }) =>
	callerFrom(server, await server.nobody.ok('POST', '/auth/sign-in', { email, password }));

/** The same account as a caller in another of its projects. */
export const switchTo = async (server, caller, { id }) =>
	callerFrom(server, await caller.ok('POST', '/auth/switch-project', { projectId: id }));

export const canSignIn = async (server, { email, password }) =>
	(await server.nobody.request('POST', '/auth/sign-in', { email, password })).status === 200;

export const isSignedIn = async (caller) =>
	(await caller.request('GET', '/sync/pull')).status === 200;

/** The body of a request that adds a user. */
export const aUser = (fields) => ({
	name: 'Meena Lakra',
	email: `${randomUUID()}@example.org`,
	role: 'field',
	villageIds: [],
	...fields,
});

/** Clones an administrator's project. */
export const cloneOf = (admin) =>
	admin.ok('POST', `/admin/projects/${admin.project.id}/clone`, {
		name: 'Second phase',
		activeFrom: '2026-04-01',
	});
