import { randomUUID } from 'node:crypto';

import { groupBy } from '../lib/collections.js';
import { rulesFor } from '../schemas/rules.js';
import { PRESET_INDICATORS } from '../server/presets/indicators.js';
import { PRESET_SETTINGS } from '../server/presets/settings.js';
import { PRESET_TEMPLATES } from '../server/presets/templates.js';
import { writeCursor } from '../server/services/cursor.js';
import { decideChanges } from '../server/services/decide.js';
import { parseChanges } from '../server/services/parseChanges.js';
import { readPullQuery } from '../server/services/pullQuery.js';
import { nextVersion } from '../server/services/versions.js';

function createSetup(now) {
	const rows = (entity, list) =>
		list.map((fields) => nextVersion(entity, null, fields, now).record);
	const village = rows(
		'village',
		['Rampur', 'Sonpur'].map((name) => ({ name, block: 'Sadar', district: 'Gumla' })),
	);
	const template = rows('template', PRESET_TEMPLATES);
	const settings = { ...PRESET_SETTINGS, activeTemplateId: template[0].id };
	return {
		project: rows('project', [{ name: 'Test project', activeFrom: '2025-04-01', settings }]),
		village,
		template,
		indicator: rows('indicator', PRESET_INDICATORS),
		user: [
			{ id: randomUUID(), name: 'Anita Toppo', role: 'field', villageIds: [village[0].id] },
			{ id: randomUUID(), name: 'Rekha Minz', role: 'supervisor', villageIds: [village[0].id] },
			{ id: randomUUID(), name: 'Farah Ansari', role: 'admin', villageIds: [] },
		],
	};
}

/** A project kept in a Map. The server's own functions parse and decide what is pushed. */
export function createMemoryProject(clock) {
	const setup = createSetup(clock.now());
	const [project] = setup.project;
	const [worker, supervisor, admin] = setup.user.map((user) => ({
		user,
		email: `${user.role}@example.org`,
		password: randomUUID(),
	}));
	const mark = randomUUID();
	const stored = new Map();
	const accepted = new Map();
	let seq = 0;

	const villagesOf = ({ role, villageIds }) =>
		setup.village.filter(({ id }) => role === 'admin' || villageIds.includes(id));
	const scopeOf = (user) => villagesOf(user).map(({ id }) => id);

	function push(user, { changes, since }) {
		const now = clock.now();
		const rules = rulesFor({
			project,
			indicators: setup.indicator,
			templates: setup.template,
			now,
		});
		const { results, versions } = decideChanges(
			parseChanges(changes, rules),
			{ accepted, records: [...stored.values()] },
			{ userId: user.id, villageIds: scopeOf(user), now },
		);
		for (const { entity, record, changeId, movedFrom } of versions) {
			const formerVillageIds = [...(stored.get(record.id)?.formerVillageIds ?? []), movedFrom];
			stored.set(record.id, { entity, record, formerVillageIds, seq: ++seq });
			if (changeId) accepted.set(changeId, { id: record.id, updatedAt: record.updatedAt });
		}
		return { results, cursor: since || undefined };
	}

	function pull(user, query) {
		const { cursor, limit, villageIds, scope } = readPullQuery(query, scopeOf(user));
		const resumes = cursor?.scope === scope;
		const inScope = (villageId) => villageIds.includes(villageId);
		const changed = [...stored.values()].filter((row) => !resumes || row.seq > cursor.after);
		const due = changed
			.filter(({ record }) => inScope(record.villageId))
			.sort((a, b) => a.seq - b.seq);
		const page = due.splice(0, limit);

		const records = resumes ? {} : { ...setup, village: villagesOf(user) };
		for (const [entity, rows] of groupBy(page, (row) => row.entity)) {
			records[entity] = rows.map(({ record }) => record);
		}
		const remaining = due.length;
		const after = remaining > 0 ? page.at(-1).seq : seq;
		return {
			records,
			removed: changed
				.filter((row) => !inScope(row.record.villageId) && row.formerVillageIds.some(inScope))
				.map(({ record }) => record.id),
			cursor: writeCursor({ after, setupAfter: seq, remaining, scope, mark }),
			more: remaining > 0,
			remaining,
			restart: cursor && !resumes ? 'scope' : undefined,
			serverTime: new Date(clock.now()).toISOString(),
		};
	}

	return { project, villages: setup.village, people: { worker, supervisor, admin }, push, pull };
}
