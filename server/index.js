import pino from 'pino';

import { createApp } from './app.js';
import { createPool, migrate } from './database.js';
import { listen } from './listen.js';
import { createSmtpMailer } from './mailer.js';
import { httpsOnly } from './middleware/access.js';
import { readSettings } from './settings.js';

const SHUTDOWN_GRACE_MS = 20_000;
const log = pino();

async function serve(settings) {
	const pool = createPool(settings.databaseUrl, log);
	await migrate(pool, log);

	const mailer = settings.smtp && createSmtpMailer(settings.smtp);
	if (!mailer) log.warn('mail is not set up: set SMTP_URL and MAIL_FROM to send password codes');

	const app = createApp({ pool, clock: Date, log, mailer }, httpsOnly);
	const server = await listen(app.set('trust proxy', settings.trustProxy), settings);
	const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
	log.info({ port: server.port }, 'listening');

	log.info({ signal: await stopSignal }, 'stopping');
	await server.close(SHUTDOWN_GRACE_MS);
	await pool.end();
}

try {
	await serve(readSettings(process.env));
} catch (error) {
	log.fatal({ code: error.code }, error.message);
	process.exit(1);
}
