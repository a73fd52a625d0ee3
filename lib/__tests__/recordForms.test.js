import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createMemoryProject } from '../../dev/memoryProject.js';
import { createMemoryStorage } from '../../dev/memoryStorage.js';
import { aCollective, aHousehold, aMember } from '../../dev/records.js';
import { openStore } from '../../offline/store.js';
import { entryId } from '../../schemas/entry.js';
import { checkChanges } from '../formChanges.js';
import { openForm } from '../formOpening.js';

const { project, villages, people } = createMemoryProject(Date);
const villageId = villages[0].id;

async function aPhone() {
	const newId = randomUUID;
	const store = await openStore({
		storage: createMemoryStorage(),
		clock: Date,
		newId,
		user: people.worker.user,
		project,
	});
	return { store, newId, usualVillageId: () => villageId };
}

test('a new form is offered only a draft that has its fixed values', async () => {
	const phone = await aPhone();
	await phone.store.putDraft({
		id: 'd1',
		entity: 'session',
		values: { kind: 'attendance' },
		opened: null,
	});
	const offered = async (kind) =>
		(await openForm(phone, { entity: 'session', fixed: { kind } })).unfinished?.id;
	assert.equal(await offered('attendance'), 'd1');
	assert.equal(await offered('enterprise_school'), undefined);
});

test('a month opens its entry, and opens blank again once that is retired', async () => {
	const phone = await aPhone();
	const fixed = { toolCode: 'collective_progress', subjectId: randomUUID(), month: '2026-06' };
	const id = entryId(fixed.toolCode, fixed.subjectId, fixed.month);
	const open = () => openForm(phone, { entity: 'entry', id, fixed });
	const blank = await open();
	await phone.store.save([
		{ entity: 'entry', opened: null, record: { ...blank.values, values: { meetingsHeld: 4 } } },
	]);

	const saved = await open();
	assert.deepEqual(saved.values.values, { meetingsHeld: 4 });
	await phone.store.retire('entry', saved.opened);
	assert.deepEqual(await open(), blank);
});

test('an id that is neither a record nor a draft opens nothing', async () => {
	assert.equal(await openForm(await aPhone(), { entity: 'household', id: randomUUID() }), null);
});

test("a related record's problems are placed where the form shows them", async () => {
	const { store } = await aPhone();
	const household = aHousehold(villageId, { landAcres: '501' });
	const member = aMember(household, { birthYear: '1800' });
	const { problems } = checkChanges(
		[
			{ entity: 'household', record: household },
			{ entity: 'member', record: member, path: 'members.0' },
			{ entity: 'collective', record: aCollective([member]), errorField: 'collectiveIds' },
		],
		store.rules(),
	);
	assert.deepEqual(problems, [
		{ code: 'land_range', field: 'landAcres' },
		{ code: 'birth_year_range', field: 'members.0.birthYear' },
		{ code: 'too_few_members', field: 'collectiveIds' },
	]);
});
