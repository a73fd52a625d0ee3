/** `npm run dev`: the dev database, the real server and the app, until Ctrl-C. */
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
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

const localUrl = (port) => `http://127.0.0.1:${port}`;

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

/** Waits for the bundler and has it build the app, so that the printed address opens at once. */
async function buildApp(url) {
	let page;
	while (!(page = await fetch(url).catch(() => null))) await sleep(250, null, { ref: false });
	console.log('Building the app. The first time takes about a minute.');
	const [, script] = (await page.text()).match(/<script src="([^"]+)"/);
	await (await fetch(new URL(script, url))).arrayBuffer();
}

const lanAddresses = () =>
	Object.values(networkInterfaces())
		.flat()
		.filter(({ family, internal }) => family === 'IPv4' && !internal);

function announce({ lan }, port, apiPort) {
	const phones = lan ? lanAddresses() : [];
	const lines = [
		`Gramlekha is running at ${localUrl(port)}`,
		...phones.map(({ address }) => `In Expo Go, open exp://${address}:${port}`),
		`Its API is at ${localUrl(apiPort)}`,
		'',
		'Sign in as:',
		...Object.entries(DEV_LOGINS).map(
			([role, { email, password }]) => `  ${role.padEnd(12)}${email.padEnd(26)}${password}`,
		),
		'',
		'Ctrl-C stops everything.',
	];
	console.log(`\n${lines.join('\n')}\n`);
}

async function main() {
	const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
	const api = await startApi(options);
	const port = await freePort(APP_PORT);
	const bundler = startBundler(options, port, api.port);
	for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => bundler.kill());
	buildApp(localUrl(port)).then(
		() => announce(options, port, api.port),
		(error) => bundler.killed || console.error(`The app did not build: ${error.message}`),
	);

	const [code] = await once(bundler, 'exit');
	await api.stop();
	process.exitCode = bundler.killed ? 0 : (code ?? 1);
}

main().catch((error) => {
	console.error(error.message);
	process.exit(1);
});
