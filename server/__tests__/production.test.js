import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import selfsigned from 'selfsigned';

import { aChange, aHousehold } from '../../dev/records.js';
import { listen } from '../listen.js';
import { changeProject } from '../services/writer.js';
import { callerAt } from './support/caller.js';
import { startServerProcess } from './support/serverProcess.js';
import { startTestServer } from './support/testServer.js';
import { until } from './support/until.js';

const server = await startTestServer();
after(server.stop);

const { cert, private: key } = await selfsigned.generate(
	[{ name: 'commonName', value: '127.0.0.1' }],
	{
		algorithm: 'sha256',
		extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
	},
);

async function start(t, env) {
	const running = await startServerProcess(server.databaseUrl, env);
	t.after(() => running.stop());
	return running;
}

async function healthOverTls(port) {
	const request = https.get(`https://127.0.0.1:${port}/health`, { ca: cert, agent: false });
	const [reply] = await once(request, 'response');
	return reply.resume().statusCode;
}

test('will not start with neither a certificate nor a proxy', async () => {
	await assert.rejects(
		startServerProcess(server.databaseUrl, { TRUST_PROXY: '' }),
		/TLS_CERT_FILE.*TRUST_PROXY/,
	);
});

test('serves TLS itself', async (t) => {
	const folder = await mkdtemp(join(tmpdir(), 'gramlekha-tls-'));
	t.after(() => rm(folder, { recursive: true }));
	const env = {
		TLS_CERT_FILE: join(folder, 'cert'),
		TLS_KEY_FILE: join(folder, 'key'),
		TRUST_PROXY: '',
	};
	await Promise.all([writeFile(env.TLS_CERT_FILE, cert), writeFile(env.TLS_KEY_FILE, key)]);
	assert.equal(await healthOverTls((await start(t, env)).port), 200);
});

test('behind a proxy it answers what came over HTTPS and refuses the rest', async (t) => {
	const { url } = await start(t);
	const forward = (req, res) =>
		http.get(url + req.url, { headers: { 'x-forwarded-proto': 'https' } }, (reply) =>
			reply.pipe(res.writeHead(reply.statusCode)),
		);
	const proxy = await listen(forward, { host: '127.0.0.1', tls: { cert, key } });
	t.after(() => proxy.close());

	assert.equal(await healthOverTls(proxy.port), 200);
	const plain = await fetch(`${url}/health`);
	assert.deepEqual([plain.status, (await plain.json()).error.code], [403, 'https_required']);
});

test('logs each request as JSON with no password, token or record', async (t) => {
	const { worker, villages } = await server.newProject();
	const running = await start(t);
	const { email, password } = worker;
	const { token } = await callerAt(running.url).ok('POST', '/auth/sign-in', { email, password });
	await callerAt(running.url, token).save('household', aHousehold(villages[0].id));
	await running.stop();

	const requests = running.logLines.map((line) => JSON.parse(line)).filter(({ req }) => req);
	assert.deepEqual(
		requests.map(({ req, userId }) => [req.path, userId]),
		[
			['/auth/sign-in', undefined],
			['/sync/push', worker.user.id],
		],
	);
	for (const secret of [password, token, 'Sita Devi'])
		assert.ok(!running.logLines.join().includes(secret));
});

test('on SIGTERM it finishes the push under way and exits cleanly', async (t) => {
	const { worker, villages } = await server.newProject();
	const running = await start(t);
	const waitsForLock =
		"SELECT FROM pg_stat_activity WHERE wait_event_type = 'Lock' AND datname = current_database()";

	const { pushing, stopping } = await changeProject(server.deps, worker, async () => {
		const pushing = callerAt(running.url, worker.token).push([
			aChange('household', aHousehold(villages[0].id)),
		]);
		await until(async () => (await server.pool.query(waitsForLock)).rowCount > 0);
		const stopping = running.stop();
		await until(() => running.logLines.join().includes('stopping'));
		return { pushing, stopping };
	});
	assert.deepEqual([(await pushing)[0].result, await stopping], ['synced', 0]);
});

test('create-project makes a project whose administrator can sign in, once for an address', async () => {
	const script = fileURLToPath(new URL('../createProject.js', import.meta.url));
	const env = {
		...process.env,
		DATABASE_URL: server.databaseUrl,
		ADMIN_PASSWORD: 'a long password',
	};
	const run = (activeFrom) =>
		promisify(execFile)(
			process.execPath,
			[
				script,
				'--name',
				'Sakhi',
				'--active-from',
				activeFrom,
				'--admin-name',
				'Farah',
				'--admin-email',
				'Farah@example.org',
			],
			{ env },
		);

	await assert.rejects(run('1/4/2025'), ({ stderr }) =>
		stderr.startsWith('--active-from: This is not a valid date'),
	);
	await run('2025-04-01');
	await assert.rejects(run('2025-04-01'), /already in use/);

	const { user, project } = await server.nobody.ok('POST', '/auth/sign-in', {
		email: 'farah@example.org',
		password: env.ADMIN_PASSWORD,
	});
	assert.deepEqual([user.role, project.name, project.activeFrom], ['admin', 'Sakhi', '2025-04-01']);
});
