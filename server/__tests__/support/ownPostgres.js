import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { listen } from '../../listen.js';

const outputOf = (...[command, ...args]) =>
	execFileSync(command, args, { encoding: 'utf8' }).trim();

// PostgreSQL will not run as root.
const owner = process.getuid?.() === 0 && {
	uid: Number(outputOf('id', '-u', 'nobody')),
	gid: Number(outputOf('id', '-g', 'nobody')),
};

/** Runs one of PostgreSQL's programs, deaf to the PG* variables that name another server. */
export const runPostgresTool = (tool, args) =>
	promisify(execFile)(join(outputOf('pg_config', '--bindir'), tool), args, {
		...owner,
		cwd: tmpdir(),
		env: { PATH: process.env.PATH, LC_ALL: 'C' },
	});

/** A PostgreSQL for one test to crash: `{ urlOf(database), folder, start(), crash(), remove() }`. */
export async function startOwnPostgres() {
	const folder = await mkdtemp(join(tmpdir(), 'gramlekha-pg-'));
	if (owner) await chown(folder, owner.uid, owner.gid);
	const { port, close } = await listen(() => {}, { host: '127.0.0.1' });
	await close();

	const control = (...args) => runPostgresTool('pg_ctl', ['-D', folder, '-w', ...args]);
	const start = () =>
		control('-l', join(folder, 'log'), '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`, 'start');
	const crash = () => control('-m', 'immediate', 'stop');
	await runPostgresTool('initdb', [
		'-D',
		folder,
		'-U',
		'postgres',
		'-A',
		'trust',
		'-E',
		'UTF8',
		'--no-sync',
	]);
	await start();
	return {
		urlOf: (database) => `postgres://postgres@127.0.0.1:${port}/${database}`,
		folder,
		start,
		crash,
		remove: () => crash().finally(() => rm(folder, { recursive: true })),
	};
}
