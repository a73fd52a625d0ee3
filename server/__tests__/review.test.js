import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import {
	aChange,
	aGroup,
	aHousehold,
	aMeeting,
	aMember,
	anEntry,
	aSession,
	aStory,
} from '../../dev/records.js';
import { assertRefused } from './support/refusals.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

const { admin, supervisor, worker, villages, addPerson } = await server.newProject();
const [hers, elsewhere] = villages.map(({ id }) => id);

const attempt = (person, action, { id, updatedAt }, comment) =>
	person.request('POST', `/records/${id}/${action}`, { updatedAt, comment });
const approveAll = async (person, records) =>
	(await person.ok('POST', '/review/approve', { records })).results;
const itemOf = (person, { id }) => person.ok('GET', `/review/${id}`);
const auditOf = async (record) =>
	(await admin.history(record)).entries.map(({ action, userName }) => `${action} ${userName}`);

test('a field worker can neither review a record nor push it as approved', async () => {
	const meeting = await worker.save('meeting', aMeeting(hers));
	for (const action of ['approve', 'return', 'retire', 'restore']) {
		await assertRefused(attempt(worker, action, meeting, 'No'), 403, 'forbidden');
	}
	const many = worker.request('POST', '/review/approve', { records: [meeting] });
	await assertRefused(many, 403, 'forbidden');

	const answers = await worker.push(
		[meeting, aMeeting(hers)].map((one) => aChange('meeting', { ...one, reviewState: 'approved' })),
	);
	assert.deepEqual(
		answers.map(({ reason }) => reason.code),
		['review_state', 'review_state'],
	);
	assert.deepEqual(await auditOf(meeting), ['create Anita Toppo']);
});

test('a supervisor neither sees nor acts on a record outside her villages', async () => {
	const meeting = await admin.save('meeting', aMeeting(elsewhere));
	for (const action of ['approve', 'return', 'retire', 'restore']) {
		await assertRefused(attempt(supervisor, action, meeting, 'No'), 404, 'not_found');
	}
	for (const path of [
		`/review/${meeting.id}`,
		`/records/${meeting.id}/history`,
		`/review?village=${elsewhere}`,
		`/retired?village=${elsewhere}`,
	]) {
		await assertRefused(supervisor.request('GET', path), 404, 'not_found');
	}
	assert.equal((await approveAll(supervisor, [meeting]))[0].reason.code, 'not_found');
	assert.equal((await admin.review('approve', meeting)).reviewState, 'approved');
});

test('every approval, return, retirement and restoring is in the audit log', async () => {
	let meeting = await worker.save('meeting', aMeeting(hers));
	meeting = await supervisor.review('approve', meeting);
	meeting = await admin.review('return', meeting, ' Count again. ');
	meeting = await worker.save('meeting', { ...meeting, menCount: 5, reviewState: 'submitted' });
	[meeting] = await approveAll(supervisor, [meeting]);
	meeting = await supervisor.review('restore', await supervisor.review('retire', meeting));

	assert.deepEqual(await auditOf(meeting), [
		'create Anita Toppo',
		'approve Rekha Minz',
		'return Farah Ansari',
		'update Anita Toppo',
		'approve Rekha Minz',
		'retire Rekha Minz',
		'restore Rekha Minz',
	]);
	assert.equal((await worker.history(meeting)).entries[2].record.reviewComment, 'Count again.');
	assert.deepEqual([meeting.reviewState, meeting.updatedBy], ['approved', worker.user.id]);
});

test('an action needs the current version, a fitting state, and for a return a comment', async () => {
	const seen = await worker.save('meeting', aMeeting(hers));
	const current = await worker.save('meeting', { ...seen, menCount: 40 });
	await assertRefused(attempt(supervisor, 'approve', seen), 409, 'stale_version');
	await assertRefused(attempt(supervisor, 'return', current, ' \n'), 400, 'required', 'comment');
	await assertRefused(attempt(supervisor, 'restore', current), 409, 'wrong_state');

	const returned = await supervisor.review('return', current, 'Too many men.');
	const household = await worker.save('household', aHousehold(hers));
	for (const record of [returned, household]) {
		await assertRefused(attempt(supervisor, 'approve', record), 409, 'wrong_state');
	}
});

test('approving many refuses only those that changed, lack photos or do not exist', async () => {
	const household = await worker.save('household', aHousehold(hers));
	const good = await worker.save('meeting', aMeeting(hers));
	const stale = await worker.save('meeting', aMeeting(hers));
	await worker.save('meeting', { ...stale, menCount: 40 });
	const story = await worker.save('story', aStory(household, { photoPaths: ['well.jpg'] }));

	const records = [stale, good, story, good, { ...good, id: randomUUID() }];
	assert.deepEqual(
		(await approveAll(supervisor, records)).map(({ result, reason }) => reason?.code ?? result),
		['stale_version', 'approved', 'photos_missing', 'not_found'],
	);
	assert.deepEqual(await auditOf(good), ['create Anita Toppo', 'approve Rekha Minz']);
	const tooMany = { records: Array(501).fill(good) };
	await assertRefused(admin.request('POST', '/review/approve', tooMany), 400, 'too_many_changes');
});

test('two reviewers who approve the same record at once approve it once', async () => {
	const meeting = await worker.save('meeting', aMeeting(hers));
	const answers = await Promise.all([supervisor, admin].map((one) => approveAll(one, [meeting])));
	assert.deepEqual(answers.map(([{ result }]) => result).sort(), ['approved', 'refused']);
	assert.equal((await auditOf(meeting)).length, 2);
});

test('an entry comes with its names, the entry before it and the copies that disagree', async () => {
	const { collective, changes } = aGroup(hers);
	const entryFor = (month, savingsTotal, fields) =>
		anEntry('collective_progress', collective, month, { ...fields, values: { savingsTotal } });
	await worker.push(changes);
	await worker.save('entry', entryFor('2025-04', 1000));
	await worker.save('entry', entryFor('2025-05', 2000, { status: 'retired' }));
	await worker.save('entry', entryFor('2025-07', 4000));
	const june = await worker.save('entry', entryFor('2025-06', 3000));
	await (await addPerson()).push([aChange('entry', entryFor('2025-06', 3500))]);

	const { names, previous, conflicts } = await itemOf(admin, june);
	assert.deepEqual(Object.values(names).sort(), ['Anita Toppo', 'Rampur', collective.name]);
	assert.deepEqual([previous.month, previous.values.savingsTotal], ['2025-04', 1000]);
	assert.deepEqual(
		conflicts.map(({ userName, record }) => [userName, record.values.savingsTotal]),
		[['Meena Lakra', 3500]],
	);

	await worker.save('entry', { ...june, ...entryFor('2025-06', 3500) });
	assert.deepEqual((await itemOf(admin, june)).conflicts, []);
	assert.equal((await worker.history(june)).conflicts.length, 1);
});

test('an attendee is named even if retired, but not to someone who lacks her village', async () => {
	const { collective, members, changes } = aGroup(hers);
	await worker.push(changes);
	await supervisor.review('retire', (await itemOf(supervisor, members[1])).record);
	const home = await admin.save('household', aHousehold(elsewhere, { headName: 'Guest Devi' }));
	const guest = await admin.save('member', aMember(home));
	const presentMemberIds = [members[1].id, guest.id];
	const session = await admin.save('session', aSession(collective, { presentMemberIds }));

	const attendees = ({ names }) => presentMemberIds.map((id) => names[id]);
	assert.deepEqual(attendees(await itemOf(admin, session)), ['Gita Devi', 'Guest Devi']);
	assert.deepEqual(attendees(await itemOf(supervisor, session)), ['Gita Devi', undefined]);
	assert.deepEqual(attendees(await worker.history(session)), ['Gita Devi', undefined]);
});
