import { parseArgs } from 'node:util';

import askPassword from '@inquirer/password';
import pino from 'pino';
import { z } from 'zod';

import { emailSchema, newPasswordSchema } from '../schemas/account.js';
import { dateSchema, name } from '../schemas/fields.js';
import { createPool, migrate } from './database.js';
import { parseInput } from './errors.js';
import { hashPassword } from './services/passwords.js';
import { createProject } from './services/projects.js';
import { readDatabaseUrl } from './settings.js';

const USAGE =
	'npm run create-project -- --name NAME --active-from 2025-04-01 --admin-name NAME --admin-email EMAIL';

const flagsSchema = z.object({
	name: name().schema(),
	'active-from': dateSchema,
	'admin-name': name().schema(),
	'admin-email': emailSchema,
});

function readFlags() {
	const options = Object.keys(flagsSchema.shape).map((flag) => [flag, { type: 'string' }]);
	try {
		return parseInput(flagsSchema, parseArgs({ options: Object.fromEntries(options) }).values);
	} catch ({ problem, message }) {
		throw new Error(`${problem ? `--${problem.field}: ` : ''}${message}\nUsage: ${USAGE}`);
	}
}

function readPassword() {
	if (process.env.ADMIN_PASSWORD) return process.env.ADMIN_PASSWORD;
	if (!process.stdin.isTTY) throw new Error('Set ADMIN_PASSWORD, or run this in a terminal.');
	return askPassword({ message: "The administrator's password:", mask: true });
}

async function main() {
	const flags = readFlags();
	const log = pino({ level: 'warn' });
	const pool = createPool(readDatabaseUrl(process.env), log);
	const passwordHash = await hashPassword(parseInput(newPasswordSchema, await readPassword()));
	await migrate(pool, log);
	const { project } = await createProject(
		{ pool, clock: Date },
		{ name: flags.name, activeFrom: flags['active-from'] },
		{ name: flags['admin-name'], email: flags['admin-email'], passwordHash },
	);
	await pool.end();
	console.log(`Created ${project.name} (${project.id}). Sign in as ${flags['admin-email']}.`);
}

await main().catch((error) => {
	console.error(error.message || error.code);
	process.exit(1);
});
