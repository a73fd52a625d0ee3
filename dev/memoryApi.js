import { randomUUID } from 'node:crypto';

import express from 'express';

import { LIMITS } from '../constants/limits.js';
import { signInSchema } from '../schemas/account.js';
import { parseInput, unauthorized } from '../server/errors.js';
import { listen } from '../server/listen.js';
import { tokenOf } from '../server/middleware/bearer.js';
import { jsonBody } from '../server/middleware/bodies.js';
import { answerFailure } from '../server/middleware/failures.js';
import { createMemoryProject } from './memoryProject.js';

/**
 * Sign-in and sync over HTTP with no database, for tests of the app. It has one `project` with
 * two `villages`; `worker` and `supervisor` have the first, and each person is
 * `{ user, email, password }`.
 */
export async function startMemoryApi({ clock = Date } = {}) {
	const { push, pull, people, ...setup } = createMemoryProject(clock);
	const usersByToken = new Map();
	let requestsToIgnore = 0;

	const app = express()
		.use((req, _res, next) => {
			req.log = console;
			if (requestsToIgnore === 0) next();
			else requestsToIgnore -= 1;
		}, jsonBody(LIMITS.pushBytes))
		.post('/auth/sign-in', (req, res) => {
			const { email, password } = parseInput(signInSchema, req.body);
			const person = Object.values(people).find((known) => known.email === email);
			if (person?.password !== password) throw unauthorized('wrong_password');
			const token = randomUUID();
			usersByToken.set(token, person.user);
			res.json({ token, user: person.user, project: setup.project });
		})
		.use((req, _res, next) => {
			req.user = usersByToken.get(tokenOf(req));
			next(req.user ? undefined : unauthorized('signed_out'));
		})
		.post('/auth/sign-out', (req, res) => {
			usersByToken.delete(tokenOf(req));
			res.json({});
		})
		.post('/sync/push', (req, res) => res.json(push(req.user, req.body)))
		.get('/sync/pull', (req, res) => res.json(pull(req.user, req.query)))
		.use(answerFailure);

	const server = await listen(app, { host: '127.0.0.1' });
	return {
		...setup,
		...people,
		url: `http://127.0.0.1:${server.port}`,
		/** Pushes changes as a user would from another phone, and returns the results. */
		pushAs: (user, changes) => push(user, { changes }).results,
		/** Leaves the next requests unanswered, so that they time out. */
		timeOutNext: (count = 1) => (requestsToIgnore = count),
		/** Ends every sign-in, so that requests get a 401. */
		expireTokens: () => usersByToken.clear(),
		stop: () => server.close(),
	};
}
