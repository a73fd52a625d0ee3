import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import * as make from '../../dev/records.js';
import { changedFields } from '../../schemas/entities.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);
server.clock.set('2026-06-15T06:00:00Z');
const { worker, villages } = await server.newProject();
const villageId = villages[0].id;
const { household, members, collective, changes } = make.aGroup(villageId);
await worker.push(changes);

const entry = (tool, subject) => (fields) =>
	make.anEntry(tool, subject, fields?.month ?? '2026-05', fields);
const BUILDERS = {
	household: (fields) => make.aHousehold(villageId, fields),
	member: (fields) => make.aMember(household, fields),
	collective: (fields) => make.aCollective(members, fields),
	cohort: (fields) => make.aCohort(members, fields),
	'entry for a group': entry('collective_progress', collective),
	'entry for a technician': entry('technician', members[0]),
	'entry for a household': entry('program_household', household),
	session: (fields) => make.aSession(collective, fields),
	meeting: (fields) => make.aMeeting(villageId, fields),
	event: (fields) => make.anEvent(villageId, fields),
	story: (fields) => make.aStory(household, fields),
};
const entityOf = (kind) => kind.split(' ')[0];
const storedCopy = async (record) =>
	(await worker.pullAll()).records[record.entity].find(({ id }) => id === record.id);

async function roundTrip(kind, fields) {
	const sent = await worker.save(entityOf(kind), BUILDERS[kind](fields));
	return { sent, stored: await storedCopy({ ...sent, entity: entityOf(kind) }) };
}

const BROKEN = [
	['household', { headName: 'S' }, 'headName', 'name_length'],
	['household', { headName: 'स'.repeat(81) }, 'headName', 'name_length'],
	['household', { headName: ' \u200b ' }, 'headName', 'required'],
	['household', { category: 'unlisted' }, 'category', 'unknown_option'],
	['household', { phone: '12345' }, 'phone', 'phone_format'],
	['household', { landAcres: -0.1 }, 'landAcres', 'land_range'],
	['household', { landAcres: 500.1 }, 'landAcres', 'land_range'],
	['household', { landAcres: '' }, 'landAcres', 'required'],
	['household', { landAcres: '1,5' }, 'landAcres', 'not_a_number'],
	['household', { lat: 23 }, 'lat', 'invalid_location'],
	['household', { registeredOn: '2026-06-16' }, 'registeredOn', 'date_in_future'],
	['household', { id: 'seven' }, 'id', 'invalid_id'],
	['member', { birthYear: 1919 }, 'birthYear', 'birth_year_range'],
	['member', { birthYear: 2027 }, 'birthYear', 'birth_year_range'],
	['member', { sex: 'x' }, 'sex', 'unknown_option'],
	['member', { householdId: randomUUID() }, 'householdId', 'missing_reference'],
	['collective', { memberIds: collective.memberIds.slice(1) }, 'memberIds', 'too_few_members'],
	['collective', { memberIds: Array(5).fill(members[0].id) }, 'memberIds', 'too_few_members'],
	[
		'collective',
		{ memberIds: Array.from({ length: 501 }, () => randomUUID()) },
		'memberIds',
		'too_many_members',
	],
	[
		'collective',
		{ memberIds: [...collective.memberIds, household.id] },
		'memberIds',
		'missing_reference',
	],
	['collective', { formedOn: '2025-02-29' }, 'formedOn', 'date_format'],
	['collective', { bankLinked: true }, 'bankLinkedOn', 'required'],
	['cohort', { memberIds: [] }, 'memberIds', 'no_members'],
	['entry for a group', { month: '2026-07' }, 'month', 'month_in_future'],
	['entry for a group', { month: '2025-03' }, 'month', 'month_before_start'],
	['entry for a group', { month: '2026-13' }, 'month', 'month_format'],
	['entry for a group', { id: randomUUID() }, 'id', 'entry_id'],
	['entry for a group', { values: { meetingsHeld: 1.5 } }, 'values.meetingsHeld', 'count_range'],
	['entry for a group', { values: { savingsTotal: null } }, 'values.savingsTotal', 'required'],
	[
		'entry for a group',
		{ values: { savingsTotal: 100_000_001 } },
		'values.savingsTotal',
		'money_range',
	],
	[
		'entry for a group',
		{ values: { savingsTotal: 1.005 } },
		'values.savingsTotal',
		'money_decimals',
	],
	['entry for a group', { reviewState: 'approved' }, 'reviewState', 'review_state'],
	['entry for a technician', { values: { trade: 'unlisted' } }, 'values.trade', 'unknown_option'],
	['entry for a household', { values: { unasked: true } }, 'values', 'unknown_question'],
	['session', { presentMemberIds: [] }, 'presentMemberIds', 'no_attendees'],
	['session', { groupId: household.id }, 'groupId', 'missing_reference'],
	['meeting', { menCount: 5001 }, 'menCount', 'count_range'],
	['meeting', { issues: 'x'.repeat(20_001) }, 'issues', 'text_too_long'],
	['event', { femaleCount: -1 }, 'femaleCount', 'count_range'],
	['event', { location: { lat: 91, lng: 0 } }, 'location.lat', 'invalid_location'],
	['story', { consent: false }, 'consent', 'consent_required'],
	['story', { photoPaths: ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg'] }, 'photoPaths', 'too_many_photos'],
	['story', { photoPaths: ['../a.jpg'] }, 'photoPaths.0', 'photo_name'],
];

for (const [kind, fields, field, code] of BROKEN) {
	test(`rejects ${kind} with ${code} on ${field}`, async () => {
		const [answer] = await worker.push([make.aChange(entityOf(kind), BUILDERS[kind](fields))]);
		assert.deepEqual(
			[answer.result, answer.reason?.code, answer.reason?.field],
			['rejected', code, field],
		);
		assert.match(answer.reason.message, /^[A-Z].*\.$/);
	});
}

for (const kind of Object.keys(BUILDERS)) {
	test(`a valid ${kind} comes back as it was sent`, async () => {
		const { sent, stored } = await roundTrip(kind);
		assert.deepEqual(changedFields(entityOf(kind), sent, stored), []);
		assert.equal(stored.updatedAt, sent.updatedAt);
	});
}

test('accepts values at the edge of each limit', async () => {
	const land = await roundTrip('household', { headName: 'स'.repeat(80), landAcres: 500 });
	const born = await roundTrip('member', { birthYear: 1920 });
	const values = { meetingsHeld: 5000, savingsTotal: 100_000_000, loansOutstanding: 0.07 };
	const money = await roundTrip('entry for a group', { month: '2025-04', values });
	assert.deepEqual(
		[land.stored.landAcres, born.stored.birthYear, money.stored.values],
		[500, 1920, values],
	);
});

test('accepts a program household entry with no answers', async () => {
	const fields = { month: '2025-09', values: { kitchen_garden: null } };
	assert.deepEqual((await roundTrip('entry for a household', fields)).stored.values, {});
});

test('accepts a hamlet of one character', async () => {
	assert.equal((await roundTrip('household', { hamlet: '4' })).stored.hamlet, '4');
});

test('stores numbers and phones the same however they were typed', async () => {
	const { stored } = await roundTrip('household', { landAcres: '२.५', phone: '+91 90000 00001' });
	assert.deepEqual([stored.landAcres, stored.phone], [2.5, '9000000001']);
});

test('text stays text, less what PostgreSQL cannot hold', async () => {
	const issues = `'); DROP TABLE meetings; -- <b>"पानी"</b> \\u0041 🌾\nsecond line`;
	const { stored } = await roundTrip('meeting', { issues: `${issues}\u0000\ud800` });
	assert.equal(stored.issues, issues);
});

test('at 00:15 on 1 April in India an April entry is accepted, and not at 23:45 before', async () => {
	const april = () => [make.aChange('entry', BUILDERS['entry for a group']({ month: '2026-04' }))];
	server.clock.set('2026-03-31T18:15:00Z');
	assert.equal((await worker.push(april()))[0].reason.code, 'month_in_future');
	server.clock.set('2026-03-31T18:45:00Z');
	assert.equal((await worker.push(april()))[0].result, 'synced');
});
