import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

import * as make from '../../dev/records.js';
import { exportProject } from '../export/exportProject.js';
import { insertPhoto } from '../queries/photos.js';
import { startTestServer } from './support/testServer.js';
import { csvRows, unzip, zipToBuffer } from './support/zips.js';

const server = await startTestServer();
after(server.stop);

const STALLED_QUERIES = `
	SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'ClientWrite'`;

const download = async (admin, query = '') => unzip(await admin.ok('GET', `/export.zip${query}`));
const columnsIn = (file, ...names) => csvRows(file).map((row) => names.map((name) => row[name]));

async function addStory(person, household, bytes) {
	const story = await person.save('story', make.aStory(household, { photoPaths: ['shop.jpg'] }));
	await insertPhoto(server.pool, story.id, { name: 'shop.jpg', contentType: 'image/jpeg', bytes });
	return story;
}

describe('the export of a project with every kind of record', () => {
	const photo = randomBytes(500);
	let project, group, story, files;
	const cells = (name, ...columns) => columnsIn(files[`${name}.csv`], ...columns);

	before(async () => {
		const other = await server.newProject({ villageNames: ['Elsewhere'] });
		const stranger = make.aHousehold(other.villages[0].id, { headName: 'Elsewhere' });
		await addStory(other.worker, await other.worker.save('household', stranger), photo);

		project = await server.newProject();
		const { worker, supervisor, villages } = project;
		group = make.aGroup(villages[0].id);
		const { household, members, collective } = group;
		await worker.push(group.changes);
		await worker.push([make.aChange('household', { ...household, landAcres: 7 })]);
		const cohort = await worker.save('cohort', make.aCohort(members.slice(0, 2)));
		await worker.save('session', make.aSession(cohort, { kind: 'enterprise_school' }));
		await worker.save('event', make.anEvent(villages[0].id));
		await worker.save(
			'meeting',
			make.aMeeting(villages[0].id, { issues: '=1+1\nपानी', location: { lat: -1.5, lng: 84 } }),
		);
		story = await addStory(worker, household, photo);
		await worker.save('entry', make.anEntry('technician', members[1], '2025-05'));
		await worker.save('entry', make.anEntry('program_household', household, '2025-05'));

		const progress = (month, savingsTotal) =>
			make.anEntry('collective_progress', collective, month, { values: { savingsTotal } });
		const retire = async (entity, record) =>
			supervisor.review('retire', await worker.save(entity, record));
		const { updatedAt } = await retire('entry', progress('2025-05', 100));
		await worker.save('entry', { ...progress('2025-05', 200.5), updatedAt });
		await supervisor.review('restore', await retire('entry', progress('2025-06', 300)));
		await retire('household', make.aHousehold(villages[0].id, { headName: 'कमला बाई' }));
		files = await download(project.admin);
	});

	test('lists retired records, with names beside ids', () => {
		assert.deepEqual(cells('households', 'headName', 'status', 'villageName', 'createdByName'), [
			['Sita Devi', 'active', 'Rampur', 'Anita Toppo'],
			['कमला बाई', 'retired', 'Rampur', 'Anita Toppo'],
		]);
		assert.deepEqual(cells('members', 'householdId', 'householdName')[4], [
			group.household.id,
			'Sita Devi',
		]);
		assert.deepEqual(cells('sessions', 'groupName'), [['First batch']]);
		assert.deepEqual(cells('stories', 'linkedName', 'photoPaths'), [['Sita Devi', 'shop.jpg']]);
		assert.deepEqual(cells('events', 'date', 'location.lat'), [['2025-04-15', '']]);
	});

	test('gives attendance and memberships as rows', () => {
		assert.deepEqual(cells('attendance', 'memberName').flat(), ['Sita Devi', 'Gita Devi']);
		assert.deepEqual(cells('cohort_members', 'cohortName').flat(), ['First batch', 'First batch']);
		assert.deepEqual(
			cells('collective_members', 'memberId').flat().sort(),
			group.collective.memberIds.toSorted(),
		);
	});

	test('gives answers as columns', () => {
		assert.deepEqual(
			cells('entries_program_household', 'values.kitchen_garden', 'values.enough_food'),
			[['true', '']],
		);
		assert.deepEqual(cells('entries_technician', 'subjectName', 'values.trade'), [
			['Gita Devi', 'tailoring'],
		]);
	});

	test('keeps the retired entry of a month that was entered again', () => {
		assert.deepEqual(
			cells(
				'entries_collective_progress',
				'month',
				'values.savingsTotal',
				'status',
				'replaced',
			).sort(),
			[
				['2025-05', '100', 'retired', 'true'],
				['2025-05', '200.5', 'active', 'false'],
				['2025-06', '300', 'active', 'false'],
			],
		);
	});

	test('holds the audit log and the copy that lost a conflict', () => {
		assert.deepEqual(cells('audit_log', 'action', 'recordName', 'userName').at(-1), [
			'retire',
			'कमला बाई',
			'Rekha Minz',
		]);
		assert.equal(JSON.parse(cells('conflict_copies', 'record')[0]).landAcres, 7);
	});

	test('keeps text from running as a formula, and numbers as they are', () => {
		assert.deepEqual(cells('meetings', 'issues', 'location.lat'), [["'=1+1\nपानी", '-1.5']]);
	});

	test('holds no secret and nothing of another project', async () => {
		const { rows } = await server.pool.query(
			"SELECT password_hash AS secret FROM accounts UNION SELECT encode(hash, 'hex') FROM tokens",
		);
		const everything = Object.values(files).join();
		assert.ok(everything.includes(project.worker.email));
		for (const text of [...rows.map(({ secret }) => secret), project.admin.token, 'Elsewhere']) {
			assert.ok(!everything.includes(text), text);
		}
	});

	test('has photos only on request', async () => {
		const withPhotos = await download(project.admin, '?photos=true');
		assert.deepEqual(withPhotos, { ...files, [`photos/${story.id}/shop.jpg`]: photo });
		assert.ok(Object.keys(files).every((name) => name.endsWith('.csv')));
	});
});

test('no cell of any file starts a formula, whatever was typed', async () => {
	const { admin, villages, addPerson } = await server.newProject({ villageNames: ['=Village'] });
	const worker = await addPerson({ name: '@Worker' });
	const { household, collective, members, changes } = make.aGroup(villages[0].id, {
		name: '+Group',
	});
	Object.assign(household, { headName: '-Head', hamlet: '＝Hamlet' });
	members[0].name = '=Member';
	await worker.push(changes);
	await worker.save('story', make.aStory(household, { title: '=Title', body: '=Body' }));
	await worker.save('session', make.aSession(collective, { topic: '=Topic' }));
	const entry = await worker.save('entry', make.anEntry('technician', members[0], '2025-05'));
	await admin.review('return', entry, '=Comment');

	const cells = Object.values(await download(admin))
		.flatMap(csvRows)
		.flatMap(Object.values);
	assert.deepEqual(
		cells.filter((cell) => /^[=+\-@＝]/.test(cell)),
		[],
	);
	assert.ok(cells.includes("'=Comment"));
});

test('a record saved during an export is in none of its files', async () => {
	const { project, worker, villages } = await server.newProject();
	async function* savingMeanwhile(files) {
		for await (const file of files) {
			yield file;
			if (file.name === 'households.csv') await worker.push(make.aGroup(villages[0].id).changes);
		}
	}
	const files = await unzip(
		await exportProject(server.deps, project, {}, (all) => zipToBuffer(savingMeanwhile(all))),
	);
	assert.equal((await worker.pullAll()).records.member.length, 5);
	assert.doesNotMatch(Object.values(files).join(), /Sita Devi/);
});

test(
	'stalled exports leave the pool to phones, and free it when their readers go',
	{ timeout: 60_000 },
	async ({ signal }) => {
		const { admin, worker, villages } = await server.newProject();
		const household = await worker.save('household', make.aHousehold(villages[0].id));
		// More than the network's buffers can hold, so each export stops in the middle of a table.
		const noise = () => randomBytes(14_000).toString('base64');
		const longMeeting = () =>
			make.aChange('meeting', make.aMeeting(villages[0].id, { issues: noise(), actions: noise() }));
		for (let batch = 0; batch < 7; batch++)
			await worker.push(Array.from({ length: 100 }, longMeeting));

		async function stall() {
			const headers = { authorization: `Bearer ${admin.token}` };
			return (
				await once(http.get(`${server.url}/export.zip?photos=true`, { headers }), 'response')
			)[0];
		}
		const replies = await Promise.all(Array.from({ length: 12 }, stall));
		assert.deepEqual(replies.map(({ statusCode }) => statusCode).sort(), [
			200,
			200,
			200,
			...Array(9).fill(429),
		]);
		while ((await server.pool.query(STALLED_QUERIES)).rowCount < 3)
			await pause(20, null, { signal });
		await worker.save('member', make.aMember(household));

		for (const reply of replies) reply.destroy();
		while (server.pool.idleCount < server.pool.totalCount) await pause(20, null, { signal });
		assert.equal(csvRows((await download(admin))['members.csv']).length, 1);
	},
);
