import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY = new URL('../../index.js', import.meta.url);

/**
 * Runs the production server, or another `script` that logs its port likewise, as its own
 * process on loopback. Rejects with what it logged if it does not start.
 */
export async function startServerProcess(databaseUrl, env = {}, script = PRODUCTION_ENTRY) {
	const child = spawn(process.execPath, [fileURLToPath(script)], {
		env: {
			...process.env,
			DATABASE_URL: databaseUrl,
			HOST: '127.0.0.1',
			PORT: '0',
			TRUST_PROXY: 'loopback',
			SMTP_URL: '',
			...env,
		},
		stdio: ['ignore', 'pipe', 'inherit'],
	});
	const closed = once(child, 'close');
	const logLines = [];
	const port = await new Promise((resolve, reject) => {
		createInterface(child.stdout).on('line', (line) => {
			logLines.push(line);
			if (line.includes('"listening"')) resolve(JSON.parse(line).port);
		});
		closed.then(() => reject(new Error(logLines.join('\n'))));
	});

	return {
		port,
		url: `${env.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`,
		logLines,
		/** The most memory that the process has held. Linux only. */
		peakMegabytes: () =>
			Math.round(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`))[1] / 1024),
		/** Sends a signal and resolves to the exit code. */
		async stop(signal = 'SIGTERM') {
			child.kill(signal);
			return (await closed)[0];
		},
	};
}
