import pg from 'pg';

import { startDevServer } from '../../../dev/server.js';

/** Copies a test server's database as it is now and serves the copy until the test ends. */
export async function serveBackup(t, { databaseUrl }) {
	const urlOf = (name) => Object.assign(new URL(databaseUrl), { pathname: name }).href;
	const name = new URL(databaseUrl).pathname.slice(1);
	const owner = new pg.Client(urlOf('postgres'));
	await owner.connect();
	await owner.query(
		'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
		[name],
	);
	await owner.query(`CREATE DATABASE ${name}_backup TEMPLATE ${name}`);
	const backup = await startDevServer({ databaseUrl: urlOf(`${name}_backup`) });
	t.after(async () => {
		await backup.stop();
		await owner.query(`DROP DATABASE ${name}_backup WITH (FORCE)`);
		await owner.end();
	});
	return backup;
}
