import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aCohort, aGroup, aSession } from '../../dev/records.js';
import { openOfflinePhone, RAMPUR, SONPUR } from '../../offline/__tests__/support/offlinePhone.js';
import { readChoices } from '../referenceChoices.js';
import { readNewest } from '../toolLists.js';

const { collective, members } = aGroup(RAMPUR);

test("a tool's list reads whole months, newest first, only until it has enough", async () => {
	const phone = await openOfflinePhone();
	const on = (date, kind = 'attendance') => aSession(collective, { date, kind, topic: date });
	const school = on('2025-09-01', 'enterprise_school');
	await phone.receive({
		session: [
			school,
			...['2025-04-02', '2025-06-02', '2025-06-20', '2025-08-01'].map((d) => on(d)),
		],
	});
	await phone.add('session', { ...on('2025-08-01'), topic: 'just saved' });
	async function read(wanted) {
		const { records, more } = await readNewest(phone.store, 'attendance', { wanted });
		return [records.map(({ topic }) => topic), more];
	}

	const newest = ['just saved', '2025-08-01', '2025-06-20', '2025-06-02'];
	assert.deepEqual(await read(3), [newest, true]);
	assert.deepEqual(await read(9), [[...newest, '2025-04-02'], false]);
});

test("a form offers its village's groups by name, and a retired one only if it is chosen", async () => {
	const phone = await openOfflinePhone();
	const retired = aCohort(members, { name: 'Batch 1', status: 'retired' });
	await phone.receive({
		collective: [collective, aGroup(SONPUR).collective],
		cohort: [retired, ...['Batch 10', 'Batch 9'].map((name) => aCohort(members, { name }))],
	});
	async function offered(chosen) {
		const place = { villageId: RAMPUR, chosen };
		const choices = await readChoices(phone.store, ['cohort', 'collective'], place);
		return choices.map(({ record }) => record.name);
	}

	assert.deepEqual(await offered(collective.id), ['Batch 9', 'Batch 10', collective.name]);
	assert.deepEqual(await offered(retired.id), ['Batch 1', 'Batch 9', 'Batch 10', collective.name]);
});
