import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';

import {
	aChange,
	aCohort,
	aGroup,
	aHousehold,
	aMeeting,
	aMember,
	anEntry,
} from '../../dev/records.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

let worker, supervisor, admin, amend, project, rampur, sonpur;
beforeEach(async () => {
	server.clock.set();
	const made = await server.newProject();
	({ worker, supervisor, admin, amend, project } = made);
	[rampur, sonpur] = made.villages.map(({ id }) => id);
});

const pushOne = async (caller, ...change) => (await caller.push([aChange(...change)]))[0];
const refusal = async (...args) => (await pushOne(...args)).reason?.code;
const actionsOf = async (record) =>
	(await admin.history(record)).entries.map(({ action }) => action);

test('a change sent twice at once makes one record and one audit entry', async () => {
	const change = aChange('household', aHousehold(rampur));
	const answers = (
		await Promise.all([worker.push([change, change]), worker.push([change])])
	).flat();
	assert.equal(answers[0].result, 'synced');
	assert.deepEqual(answers, Array(3).fill(answers[0]));
	assert.deepEqual(await actionsOf(change.record), ['create']);
});

test('malformed changes are rejected alone', async () => {
	const good = aChange('household', aHousehold(rampur));
	const results = await worker.push([
		null,
		7,
		{ ...good, entity: 'user' },
		{ ...good, record: null },
		{ ...good, baseUpdatedAt: 'soon' },
		good,
	]);
	assert.deepEqual(
		results.map(({ result }) => result),
		[...Array(5).fill('rejected'), 'synced'],
	);
});

test('the server sets authorship and time, whatever the phone sends', async () => {
	const claims = { createdBy: admin.user.id, updatedBy: admin.user.id, reviewComment: 'Fine' };
	const first = await worker.save('meeting', aMeeting(rampur, claims));
	server.clock.set(Date.now() - 60_000);
	await supervisor.save('meeting', { ...first, menCount: 5 });
	const [stored] = (await worker.pullAll()).records.meeting;
	assert.deepEqual(
		[stored.createdBy, stored.updatedBy, stored.reviewComment ?? null],
		[worker.user.id, supervisor.user.id, null],
	);
	assert.ok(stored.updatedAt > first.updatedAt);
});

test('a copy equal to the server’s is synced without a new version', async () => {
	const saved = await worker.save('household', aHousehold(rampur));
	const answer = await pushOne(worker, 'household', saved, { baseUpdatedAt: null });
	assert.deepEqual([answer.result, answer.updatedAt], ['synced', saved.updatedAt]);
	assert.deepEqual(await actionsOf(saved), ['create']);
});

test('the copy that meets a conflict is kept once in the record’s history', async () => {
	const saved = await worker.save('household', aHousehold(rampur));
	const losing = aChange('household', { ...saved, landAcres: 7 }, { baseUpdatedAt: null });
	await supervisor.push([losing]);
	await supervisor.push([losing]);
	const { conflicts } = await worker.history(saved);
	assert.deepEqual(
		conflicts.map(({ userName, record }) => [userName, record.landAcres]),
		[['Rekha Minz', 7]],
	);
});

test('a record of another village or project is out of scope, and no copy is shown', async () => {
	const other = await server.newProject();
	for (const theirs of [
		await admin.save('household', aHousehold(sonpur)),
		await other.worker.save('household', aHousehold(other.villages[0].id)),
	]) {
		const answer = await pushOne(
			worker,
			'household',
			{ ...theirs, villageId: rampur },
			{ baseUpdatedAt: null },
		);
		assert.deepEqual([answer.reason.code, answer.server], ['out_of_scope', undefined]);
	}
});

test('a member takes her household’s village and cannot join another project’s', async () => {
	const household = await admin.save('household', aHousehold(sonpur));
	const member = aMember(household, { villageId: rampur });
	assert.equal(await refusal(worker, 'member', member), 'out_of_scope');
	await admin.save('member', member);
	assert.equal((await admin.pullAll()).records.member[0].villageId, sonpur);

	const other = await server.newProject();
	const stranger = aMember(household, { villageId: other.villages[0].id });
	assert.equal(await refusal(other.worker, 'member', stranger), 'missing_reference');
});

test('a member list may name someone retired or in another village', async () => {
	const household = await admin.save('household', aHousehold(sonpur));
	const member = await admin.save('member', aMember(household, { status: 'retired' }));
	assert.equal(
		(await pushOne(worker, 'cohort', aCohort([member], { villageId: rampur }))).result,
		'synced',
	);
});

test('an id cannot serve two kinds of record, nor a member two households', async () => {
	const [first, second] = [
		await worker.save('household', aHousehold(rampur)),
		await worker.save('household', aHousehold(rampur)),
	];
	const member = await worker.save('member', aMember(first));
	assert.equal(await refusal(worker, 'meeting', aMeeting(rampur, { id: first.id })), 'id_taken');
	assert.equal(
		await refusal(worker, 'member', { ...member, householdId: second.id }),
		'household_fixed',
	);
});

test('members follow a corrected village and keep their updatedAt', async () => {
	const household = await admin.save('household', aHousehold(sonpur));
	const member = await admin.save('member', aMember(household));
	const { cursor } = await worker.pullAll();
	await admin.save('household', { ...household, villageId: rampur });
	const [arrived] = (await worker.pull({ since: cursor })).records.member;
	assert.deepEqual(
		[arrived.id, arrived.villageId, arrived.updatedAt],
		[member.id, rampur, member.updatedAt],
	);
});

test('a village is fixed once there is an entry or a member in a group', async () => {
	const grouped = aGroup(rampur);
	const [{ updatedAt }] = await admin.push(grouped.changes);
	const tracked = await admin.save('household', aHousehold(rampur));
	await admin.save('entry', anEntry('program_household', tracked, '2025-05'));
	const earning = await admin.save('household', aHousehold(rampur));
	await admin.save(
		'entry',
		anEntry('technician', await admin.save('member', aMember(earning)), '2025-05'),
	);

	for (const household of [{ ...grouped.household, updatedAt }, tracked, earning]) {
		assert.equal(
			await refusal(admin, 'household', { ...household, villageId: sonpur }),
			'village_locked',
		);
	}
});

test('retiring is audited, and a phone cannot undo it', async () => {
	const saved = await worker.save('household', aHousehold(rampur));
	const retired = await worker.save('household', { ...saved, status: 'retired' });
	assert.equal(
		await refusal(worker, 'household', { ...retired, status: 'active' }),
		'record_retired',
	);
	assert.deepEqual(await actionsOf(saved), ['create', 'retire']);
});

test('an approved record takes no edit or retire, and saving a returned one resubmits it', async () => {
	const sent = await worker.save('meeting', aMeeting(rampur));
	const approved = await supervisor.review('approve', sent);
	for (const edit of [{ menCount: 9 }, { status: 'retired' }]) {
		assert.equal(
			await refusal(worker, 'meeting', { ...sent, updatedAt: approved.updatedAt, ...edit }),
			'record_approved',
		);
	}
	const { updatedAt } = await supervisor.review('return', approved, 'Count again');
	await worker.save('meeting', { ...sent, updatedAt });
	assert.equal((await worker.pullAll()).records.meeting[0].reviewState, 'submitted');
});

test('a new entry for a retired month reuses its id and is submitted again', async () => {
	const household = await worker.save('household', aHousehold(rampur));
	const sent = await worker.save('entry', anEntry('program_household', household, '2025-05'));
	const { updatedAt } = await supervisor.review('retire', await supervisor.review('approve', sent));
	await worker.save('entry', { ...sent, updatedAt });
	const entries = (await worker.pullAll()).records.entry;
	assert.deepEqual(
		entries.map(({ status, reviewState }) => [status, reviewState]),
		[['active', 'submitted']],
	);
});

test('an answer to a question that has left the template is still accepted', async () => {
	await amend('template', project.settings.activeTemplateId, { indicatorCodes: ['enough_food'] });
	const household = await worker.save('household', aHousehold(rampur));
	const entry = anEntry('program_household', household, '2025-05', {
		values: { kitchen_garden: false },
	});
	assert.equal((await pushOne(worker, 'entry', entry)).result, 'synced');
});

test('a batch past a limit is refused by name', async () => {
	const send = (changes) => worker.request('POST', '/sync/push', { changes });
	const many = await send(Array.from({ length: 501 }, () => ({ changeId: randomUUID() })));
	const large = await send(['x'.repeat(5 * 1024 * 1024)]);
	assert.deepEqual([many.status, large.status], [413, 413]);
	assert.match(many.body.error.message, /500/);
	assert.match(large.body.error.message, /5 MB/);
});

test('the database refuses to erase collected data or change the audit log', async () => {
	for (const sql of [
		'DELETE FROM households',
		'TRUNCATE entries',
		'TRUNCATE projects CASCADE',
		'DELETE FROM story_photos',
		'DELETE FROM audit_log',
		"UPDATE audit_log SET action = 'update'",
	]) {
		await assert.rejects(server.pool.query(sql), /is refused/, sql);
	}
});
