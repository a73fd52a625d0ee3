/** `npm run dev`: the dev database, the real server and the app, until Ctrl-C. */
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { devDatabaseUrl, ensureDatabase } from './database.js';
import { DEV_ROOT, startExpo } from './expoCli.js';
import { freePort } from './ports.js';
import { seedOnce } from './seed/index.js';
import { DEV_LOGINS } from './seed/logins.js';
import { startDevServer } from './server.js';

const API_PORT = 3000;
const APP_PORT = 8081;

async function startApi({ lan }) {
	const databaseUrl = devDatabaseUrl();
	await ensureDatabase(databaseUrl);
	const port = Number(process.env.PORT) || (await freePort(API_PORT));
	const server = await startDevServer({ databaseUrl, port, host: lan ? '0.0.0.0' : '127.0.0.1' });
	if (await seedOnce(server.deps)) console.log('Created the sample project.');
	return { ...server, port };
}

const startBundler = ({ lan }, port, apiPort) =>
	startExpo(['start', lan ? '--lan' : '--localhost', '--port', String(port)], {
		root: DEV_ROOT,
		env: { EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
	});

/** Waits for the bundler, and gives the `host:port` that it tells a phone to use. */
async function bundlerAddress(port) {
	const headers = { 'expo-platform': 'android', accept: 'application/json' };
	for (;;) {
		const reply = await fetch(`http://127.0.0.1:${port}`, { headers }).catch(() => null);
		if (reply?.ok) return (await reply.json()).extra.expoClient.hostUri;
		await sleep(250, null, { ref: false });
	}
}

function announce({ lan }, address, api) {
	const logins = Object.entries(DEV_LOGINS).map(
		([role, { email, password }]) => `  ${role.padEnd(12)}${email.padEnd(26)}${password}`,
	);
	console.log(`\nGramlekha is running at http://${address}`);
	if (lan) console.log(`In Expo Go, open exp://${address}`);
	console.log(
		`The API is at ${api.url}\n\nSign in as:\n${logins.join('\n')}\n\nCtrl-C stops it.\n`,
	);
}

async function main() {
	const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
	const api = await startApi(options);
	const port = await freePort(APP_PORT);
	const bundler = startBundler(options, port, api.port);
	for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => bundler.kill());
	bundlerAddress(port).then((address) => announce(options, address, api));

	const [code] = await once(bundler, 'exit');
	await api.stop();
	process.exitCode = bundler.killed ? 0 : (code ?? 1);
}

main().catch((error) => {
	console.error(error.message);
	process.exit(1);
});
