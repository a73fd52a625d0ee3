import cors from 'cors';
import pino from 'pino';

import { createApp } from '../server/app.js';
import { createPool, migrate } from '../server/database.js';
import { listen } from '../server/listen.js';

const printingMailer = {
	send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
};

/**
 * Migrates a database and serves the real API over plain HTTP, open to a browser on another
 * port. Returns `{ url, deps, stop() }`; `deps` is what the server's own functions take.
 */
export async function startDevServer({
	databaseUrl,
	host = '127.0.0.1',
	port,
	clock = Date,
	mailer = printingMailer,
	log = pino({ level: 'error' }),
}) {
	const deps = { pool: createPool(databaseUrl, log), clock, mailer, log };
	await migrate(deps.pool, log);
	const server = await listen(createApp(deps, cors({ maxAge: 7200 })), { host, port });

	async function stop() {
		await server.close();
		await deps.pool.end();
	}
	return { url: `http://${host}:${server.port}`, deps, stop };
}
