import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import {
	aChange,
	aGroup,
	aMeeting,
	anEntry,
	anEvent,
	aSession,
	aStory,
} from '../../dev/records.js';
import { shiftMonth } from '../../lib/dates.js';
import { TOOL_CODES } from '../../lib/tools.js';
import { assertRefused } from './support/refusals.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

const MAKERS = {
	collective_progress: ({ collective }, month) =>
		aChange('entry', anEntry('collective_progress', collective, month)),
	technician: ({ members }, month) => aChange('entry', anEntry('technician', members[0], month)),
	program_household: ({ household }, month) =>
		aChange('entry', anEntry('program_household', household, month)),
	attendance: ({ collective }) => aChange('session', aSession(collective)),
	enterprise_school: ({ collective }) =>
		aChange('session', aSession(collective, { kind: 'enterprise_school' })),
	meeting: ({ household }) => aChange('meeting', aMeeting(household.villageId)),
	event: ({ household }) => aChange('event', anEvent(household.villageId)),
	story: ({ household }) => aChange('story', aStory(household)),
};

const idsOf = (items) => items.map(({ record }) => record.id);
const page = (person, path, query) => person.ok('GET', `${path}?${new URLSearchParams(query)}`);

async function pagesOf(person, path, query) {
	const pages = [await page(person, path, query)];
	while (pages.at(-1).next) {
		pages.push(await page(person, path, { ...query, after: pages.at(-1).next }));
	}
	return pages.map(({ items }) => items);
}
const listed = async (...request) => idsOf((await pagesOf(...request)).flat());

/** A project of six villages, in which 160 records of every tool came in a seeded order. */
async function busyProject(seed, fields) {
	const villageNames = [1, 2, 3, 4, 5, 6].map((number) => `Village ${number}`);
	const project = await server.newProject({ activeFrom: '2010-01-01', villageNames });
	const groups = project.villages.map(({ id }) => aGroup(id));
	const picks = fc.tuple(fc.constantFrom(...groups), fc.constantFrom(...TOOL_CODES));
	const sent = fc.sample(picks, { seed, numRuns: 160 }).map(([group, tool], index) => {
		const change = MAKERS[tool](group, shiftMonth('2010-01', index));
		return { ...change, tool, record: { ...change.record, ...fields } };
	});
	await project.admin.push([...groups.flatMap(({ changes }) => changes), ...sent]);
	return { ...project, sent };
}

test('the queue gives full pages, oldest first, of the asked villages and tools', async () => {
	const { admin, supervisor, villages, sent } = await busyProject(5);
	const where = (holds) => idsOf(sent.filter(holds));
	const inVillage = (index) => where(({ record }) => record.villageId === villages[index].id);

	const pages = await pagesOf(admin, '/review', { village: '', entity: '', after: '' });
	assert.deepEqual(
		pages.map(({ length }) => length),
		[50, 50, 50, 10],
	);
	assert.deepEqual(idsOf(pages.flat()), idsOf(sent));
	assert.deepEqual(await listed(supervisor, '/review'), inVillage(0));
	assert.deepEqual(await listed(admin, '/review', { village: villages[3].id }), inVillage(3));
	assert.deepEqual(
		await listed(admin, '/review', { entity: 'entry' }),
		where(({ entity }) => entity === 'entry'),
	);
	for (const tool of TOOL_CODES) {
		const expected = where((change) => change.tool === tool);
		assert.deepEqual(await listed(admin, '/review', { tool }), expected, tool);
	}
	assert.deepEqual(await listed(admin, '/review', { entity: 'entry', tool: 'story' }), []);
});

test('approving a page neither skips nor repeats any of the next', async () => {
	const { admin, sent } = await busyProject(6);
	const first = await page(admin, '/review');
	await admin.ok('POST', '/review/approve', { records: first.items.map(({ record }) => record) });
	for (const query of [{}, { after: first.next }]) {
		assert.deepEqual(await listed(admin, '/review', query), idsOf(sent.slice(50)));
	}
});

test('an entry leaves the queue while its subject or household is retired', async () => {
	const { worker, supervisor, villages } = await server.newProject();
	const group = aGroup(villages[0].id);
	const entries = ['collective_progress', 'technician', 'program_household'].map((tool) =>
		MAKERS[tool](group, '2025-04'),
	);
	await worker.push([...group.changes, ...entries]);
	const [ofGroup, ofMember, ofHousehold] = idsOf(entries);
	const itemOf = (id) => supervisor.ok('GET', `/review/${id}`);

	for (const [subject, left] of [
		[group.collective, [ofMember, ofHousehold]],
		[group.members[0], [ofGroup, ofHousehold]],
		[group.household, [ofGroup]],
	]) {
		const retired = await supervisor.review('retire', (await itemOf(subject.id)).record);
		assert.deepEqual(await listed(supervisor, '/review'), left);
		assert.deepEqual(await listed(supervisor, '/retired'), [subject.id]);
		assert.equal((await itemOf(ofMember)).parentRetired, !left.includes(ofMember));
		await supervisor.review('restore', retired);
	}
	assert.deepEqual(await listed(supervisor, '/review'), idsOf(entries));
});

test('retired records are listed latest first, within her villages, and wait for no review', async () => {
	const { admin, supervisor, villages, sent } = await busyProject(7, { status: 'retired' });
	const where = (holds) => idsOf(sent.filter(holds)).reverse();
	assert.deepEqual(await listed(admin, '/retired'), where(Boolean));
	assert.deepEqual(
		await listed(supervisor, '/retired', { entity: 'entry' }),
		where(({ entity, record }) => entity === 'entry' && record.villageId === villages[0].id),
	);
	assert.deepEqual(await listed(admin, '/review'), []);
});

test('a filter that makes no sense is refused by name, and no village gives no records', async () => {
	const { supervisor, addPerson } = await server.newProject();
	for (const [field, code] of Object.entries({
		village: 'invalid_id',
		entity: 'unknown_option',
		tool: 'unknown_option',
		after: 'bad_page',
	})) {
		await assertRefused(supervisor.request('GET', `/review?${field}=household`), 400, code, field);
	}
	const newcomer = await addPerson({ role: 'supervisor', villageIds: [] });
	assert.deepEqual(await page(newcomer, '/review'), { items: [], next: null });
});
