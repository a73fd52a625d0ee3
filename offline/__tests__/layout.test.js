import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { ENTITY_NAMES } from '../../schemas/entities.js';
import { openOfflinePhone } from './support/offlinePhone.js';

// Phones in the field hold this layout, so never write the fixture again: add one for each version.
const FIXTURE = readFileSync(new URL('fixtures/layout1.json', import.meta.url), 'utf8');

function openFixture(text = FIXTURE) {
	const { userId, values } = JSON.parse(text);
	return openOfflinePhone({
		person: { user: { id: userId } },
		values: new Map(Object.entries(values)),
	});
}

describe('a phone stored in layout 1', () => {
	test('opens with its setup, records, indexes and draft', async () => {
		const { store } = await openFixture();
		const { user, villages } = store.setup();
		assert.deepEqual([user.name, villages[0].name], ['Anita Toppo', 'Rampur']);
		assert.equal(store.rules().questions[0].code, 'kitchen_garden');

		const counts = {};
		for (const entity of ENTITY_NAMES) {
			for (const record of await store.list(entity)) {
				assert.equal(await store.get(entity, record.id), record);
				counts[entity] = (counts[entity] ?? 0) + 1;
			}
		}
		assert.deepEqual(counts, {
			household: 2,
			member: 5,
			collective: 1,
			cohort: 1,
			entry: 3,
			session: 1,
			meeting: 2,
			event: 1,
			story: 1,
		});
		assert.deepEqual(store.months('entry'), ['2025-07', '2025-05', '2025-04']);
		assert.deepEqual([...(await store.latestMonths('collective_progress')).values()], ['2025-07']);
		assert.equal((await store.returned())[0].record.reviewComment, 'फिर से गिनें');
		assert.equal((await store.drafts())[0].values.headName, 'मीना');
	});

	test('carries on its sync from where it stood', async () => {
		const { store, sync, waiting, link } = await openFixture();
		assert.deepEqual(waiting(), ['conflict', 'land_range', 'pending', 'pending']);
		const [{ opened, record, server }] = store.unsent();
		assert.deepEqual([opened.landAcres, record.landAcres, server.landAcres], [2, 3, 5]);

		await sync();
		const pushes = link.callsOf('push').map(({ args }) => args[0]);
		assert.deepEqual(
			pushes.map(({ changes }) => changes[0].record.womenCount),
			[7, 8],
		);
		assert.ok(FIXTURE.includes(pushes[0].since) && FIXTURE.includes(pushes[0].changes[0].changeId));
		assert.equal(link.callsOf('uploadPhoto').length, 1);
		assert.deepEqual(waiting(), ['conflict', 'land_range']);
	});
});

test('a layout newer than the app is refused', async () => {
	const newer = FIXTURE.replace(String.raw`\"version\":1`, String.raw`\"version\":99`);
	await assert.rejects(openFixture(newer), { code: 'app_outdated' });
});
