import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aGroup, aMeeting, aMember, anEntry } from '../../dev/records.js';
import { assertMatchesServer, withServer } from './support/field.js';
import { meanwhile } from './support/link.js';

const newField = withServer();

/** Two phones that hold the same household and its group. */
async function newColleagues() {
	const field = await newField();
	const { changes, ...group } = aGroup(field.rampur);
	await field.worker.push(changes);
	await field.phone.sync();
	const other = await field.phoneOf(await field.addPerson());
	const otherEdits = (...edit) => other.edit(...edit).then(other.sync);
	return { ...field, ...group, other, otherEdits };
}

test("two offline phones that enter a group's month make one row and one conflict", async () => {
	const { phone, other, collective, onServer } = await newColleagues();
	const entryOf = (savingsTotal) =>
		anEntry('collective_progress', collective, '2025-06', { values: { savingsTotal } });
	await other.add('entry', entryOf(100));
	const mine = await phone.add('entry', entryOf(200));
	await other.sync();
	await phone.sync();
	const savings = async () => (await onServer('entry')).map(({ values }) => values.savingsTotal);
	assert.deepEqual(await savings(), [100]);
	assert.deepEqual(phone.waiting(), ['conflict']);

	await phone.store.keepMine(mine.id);
	await phone.sync();
	assert.deepEqual(await savings(), [200]);
});

test("a colleague's edit that arrives while the form is open gives a conflict", async () => {
	const { phone, household, otherEdits, onServer } = await newColleagues();
	const save = await phone.openForm('household', household);
	await otherEdits('household', household, { landAcres: 5 });
	await phone.sync();
	await save({ landAcres: 3 });
	await phone.sync();
	assert.deepEqual(phone.waiting(), ['conflict']);
	assert.equal((await onServer('household'))[0].landAcres, 5);
});

test("an old draft meets a colleague's edit as a conflict, even behind a newer edit of her own", async () => {
	const { phone, household, otherEdits } = await newColleagues();
	const saveOldDraft = await phone.openForm('household', household);
	await otherEdits('household', household, { landAcres: 5 });
	await phone.sync();
	await phone.edit('household', household, { hamlet: 'Upar Toli' });
	await saveOldDraft({ landAcres: 3 });
	await phone.sync();
	const [{ syncState, record }] = phone.store.unsent();
	assert.deepEqual([syncState, record.hamlet, record.landAcres], ['conflict', 'Upar Toli', 3]);
});

test('when two workers each add a member and the second keeps hers, the group has both', async () => {
	const { phone, other, household, collective, onServer } = await newColleagues();
	const expected = new Set(collective.memberIds);
	for (const each of [other, phone]) {
		const { id } = await each.add('member', aMember(household));
		await each.edit('collective', collective, { memberIds: [...collective.memberIds, id] });
		await each.sync();
		expected.add(id);
	}
	await phone.store.keepMine(collective.id);
	await phone.sync();
	assert.deepEqual(new Set((await onServer('collective'))[0].memberIds), expected);
});

test("keeping hers undoes neither a colleague's other edit nor a retire", async () => {
	const { phone, household, otherEdits, onServer } = await newColleagues();
	await otherEdits('household', household, { hamlet: 'Upar Toli', status: 'retired' });
	await phone.edit('household', household, { landAcres: 3 });
	await phone.sync();
	await phone.store.keepMine(household.id);
	await phone.sync();
	const [{ hamlet, status, landAcres }] = await onServer('household');
	assert.deepEqual([hamlet, status, landAcres], ['Upar Toli', 'retired', 3]);
});

test("a waiting conflict shows the server's newest copy, and taking it matches the server", async () => {
	const { phone, household, otherEdits, worker } = await newColleagues();
	await otherEdits('household', household, { landAcres: 5 });
	await phone.edit('household', household, { landAcres: 3 });
	await phone.sync();
	await otherEdits('household', household, { landAcres: 7 });
	await phone.sync();
	const [{ record, server }] = phone.store.unsent();
	assert.deepEqual([record.landAcres, server.landAcres], [3, 7]);

	await phone.store.takeServer(household.id);
	assert.equal((await phone.read('household', household)).landAcres, 7);
	assert.deepEqual(phone.waiting(), []);
	await assertMatchesServer(phone, worker);
});

test('later edits join a conflict, and the server keeps each side that may lose', async () => {
	const { phone, household, otherEdits, server } = await newColleagues();
	await otherEdits('household', household, { landAcres: 9 });
	await phone.edit('household', household, { landAcres: 3 });
	phone.link.plan(
		'push',
		meanwhile(() => phone.edit('household', household, { landAcres: 4 })),
	);
	await phone.sync();
	await phone.edit('household', household, { landAcres: 5 });
	assert.deepEqual(phone.waiting(), ['conflict']);
	await phone.sync();

	assert.deepEqual(phone.waiting(), ['conflict']);
	const sql =
		"SELECT record -> 'landAcres' AS land FROM conflict_copies WHERE record_id = $1 ORDER BY 1";
	const { rows } = await server.pool.query(sql, [household.id]);
	assert.deepEqual(
		rows.map(({ land }) => land),
		[3, 4, 5],
	);
});

test('a correction to a record approved meanwhile goes through once it is returned', async () => {
	const { phone, rampur, supervisor, onServer } = await newField();
	const meeting = await phone.add('meeting', aMeeting(rampur));
	await phone.sync();
	const approved = await supervisor.review('approve', await phone.read('meeting', meeting));
	await phone.edit('meeting', meeting, { womenCount: 16 });
	await phone.sync();
	assert.equal(phone.store.unsent()[0].server.reviewState, 'approved');

	await supervisor.review('return', approved, 'Send your figure');
	await phone.sync();
	await phone.store.keepMine(meeting.id);
	await phone.sync();
	const [{ womenCount, reviewState }] = await onServer('meeting');
	assert.deepEqual([womenCount, reviewState], [16, 'submitted']);
});
