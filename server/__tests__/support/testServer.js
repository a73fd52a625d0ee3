import { createThrowawayDatabase } from '../../../dev/database.js';
import { startDevServer } from '../../../dev/server.js';
import { callerAt } from './caller.js';
import { createTestProject } from './testProject.js';

/** A running clock that a test can put at any instant. `set()` returns it to the real time. */
function movableClock() {
	let offset = 0;
	return {
		now: () => Date.now() + offset,
		set: (instant) => (offset = instant ? new Date(instant) - Date.now() : 0),
	};
}

/**
 * The real API on a throwaway database and a free port. Sent mail collects in `mails`, unless
 * the options, which go to `startDevServer`, name another mailer.
 */
export async function startTestServer(options) {
	const database = await createThrowawayDatabase();
	const mails = [];
	const server = await startDevServer({
		databaseUrl: database.url,
		clock: movableClock(),
		mailer: { send: async (mail) => mails.push(mail) },
		...options,
	});
	return {
		url: server.url,
		databaseUrl: database.url,
		deps: server.deps,
		pool: server.deps.pool,
		clock: server.deps.clock,
		mails,
		nobody: callerAt(server.url),
		newProject: (plan) => createTestProject(server, plan),
		stop: () => server.stop().then(database.drop),
	};
}
