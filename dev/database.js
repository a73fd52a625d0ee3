import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import { config } from 'dotenv';
import pg from 'pg';

config({ path: new URL('../.env', import.meta.url), quiet: true });

const NO_SUCH_DATABASE = '3D000';

/** The dev database: DATABASE_URL, or `gramlekha_dev` on the local server that PG* names. */
export function devDatabaseUrl() {
	const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
	return process.env.DATABASE_URL || `postgres:///gramlekha_dev?user=${user}`;
}

const withName = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;
const nameIn = (url) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

async function run(connectionString, sql) {
	const client = new pg.Client({ connectionString, connectionTimeoutMillis: 20_000 });
	try {
		await client.connect();
		await client.query(sql);
	} catch (cause) {
		throw new Error(
			`PostgreSQL is not running or refused (${cause.message || cause.code}). Start it, or set ` +
				'DATABASE_URL in .env to a user who may create databases, such as ' +
				'postgres://user:password@localhost:5432/gramlekha_dev',
			{ cause },
		);
	} finally {
		await client.end();
	}
}

const create = (url) =>
	run(
		withName(url, 'postgres'),
		`CREATE DATABASE ${nameIn(url)} TEMPLATE template0 ENCODING 'UTF8'`,
	);

/** Creates the database unless it exists. The error of a failure says what to set. */
export const ensureDatabase = (url) =>
	run(url, 'SELECT 1').catch((error) =>
		error.cause.code === NO_SUCH_DATABASE ? create(url) : Promise.reject(error),
	);

/** An empty database beside the dev one, as `{ url, drop() }`. */
export async function createThrowawayDatabase() {
	const url = withName(devDatabaseUrl(), `gramlekha_test_${randomUUID().slice(0, 8)}`);
	await create(url);
	const drop = () => run(withName(url, 'postgres'), `DROP DATABASE ${nameIn(url)} WITH (FORCE)`);
	return { url, drop };
}
