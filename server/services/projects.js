import { randomUUID } from 'node:crypto';

import { inTransaction } from '../database.js';
import { clash } from '../errors.js';
import { PRESET_INDICATORS } from '../presets/indicators.js';
import { PRESET_SETTINGS } from '../presets/settings.js';
import { PRESET_TEMPLATES } from '../presets/templates.js';
import { insertAccount } from '../queries/accounts.js';
import { createCounter } from '../queries/counters.js';
import { nextVersion } from './versions.js';
import { openWriter } from './writer.js';

/**
 * Writes a new project with its administrator, inside the caller's transaction.
 *
 * @param {object} plan `{ name, activeFrom, settings, indicators, templates }`. Indicators and
 *   templates get new ids. The active template is the one that the settings name, or the first.
 * @param {object} admin `{ accountId, name }`
 * @returns `{ project, user }`
 */
export async function foundProject(db, clock, plan, admin) {
	const author = { projectId: randomUUID(), userId: randomUUID() };
	await createCounter(db, author.projectId);
	const { write, now } = await openWriter(db, clock, author);
	const create = (entity, fields, id = randomUUID()) =>
		nextVersion(entity, null, { ...fields, id }, now);

	const { name, activeFrom } = plan;
	const indicators = plan.indicators.map((fields, position) =>
		create('indicator', { position, ...fields }),
	);
	const templates = plan.templates.map((fields) => create('template', fields));
	const activeIndex = plan.templates.findIndex(({ id }) => id === plan.settings.activeTemplateId);
	const activeTemplateId = templates[Math.max(activeIndex, 0)].record.id;
	const settings = { ...plan.settings, activeTemplateId };
	const project = create('project', { name, activeFrom, settings }, author.projectId);
	const user = create('user', { ...admin, role: 'admin', villageIds: [] }, author.userId);

	await write([project, user, ...indicators, ...templates]);
	return { project: project.record, user: user.record };
}

/** Creates an account and returns its id. Without a hash, nobody can sign in to it yet. */
export async function createAccount(db, email, passwordHash) {
	const accountId = await insertAccount(db, email, passwordHash);
	if (!accountId) throw clash('email_taken', { field: 'email' });
	return accountId;
}

/** Creates a project with the presets, and the account of its first administrator. */
export const createProject = ({ pool, clock }, { name, activeFrom }, admin) =>
	inTransaction(pool, async (db) => {
		const accountId = await createAccount(db, admin.email, admin.passwordHash);
		const plan = {
			name,
			activeFrom,
			settings: PRESET_SETTINGS,
			indicators: PRESET_INDICATORS,
			templates: PRESET_TEMPLATES,
		};
		return foundProject(db, clock, plan, { accountId, name: admin.name });
	});
