import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { aHousehold, aMember } from '../../dev/records.js';
import { startTestServer } from './support/testServer.js';
import { HEADER, importAs, importForm, sample, workbookOf } from './support/uploads.js';

const server = await startTestServer();
after(server.stop);

const CLEAN = sample('households-clean.csv');

const listOf = (...rows) => [HEADER, ...rows].join('\n');
const counts = ({ imported, skipped, errors }) => [imported, skipped.length, errors.length];
const reasons = (listed) => listed.map(({ row, code, params }) => [row, code, params?.row]);

/** Each member with her household and village, as a phone gets them, without ids. */
async function peopleOf(admin) {
	const { village, household, member = [] } = (await admin.pullAll()).records;
	member.sort((a, b) => a.birthYear - b.birthYear);
	return member.map((person) => {
		const home = household.find(({ id }) => id === person.householdId);
		const { id, householdId, villageId, createdBy, updatedBy, updatedAt, ...rest } = {
			...home,
			...person,
		};
		return { ...rest, village: village.find((place) => place.id === villageId).name };
	});
}

test('villages and then households are imported, audited, and skipped the second time', async () => {
	const { admin } = await server.newProject({ villageNames: [] });
	assert.deepEqual(
		counts(await importAs(admin, sample('villages.csv'), { kind: 'villages' })),
		[2, 0, 0],
	);
	assert.deepEqual(counts(await importAs(admin, CLEAN)), [10, 0, 0]);
	assert.deepEqual(counts(await importAs(admin, CLEAN)), [0, 10, 0]);

	const { household, member } = (await admin.pullAll()).records;
	const acres = household.reduce((sum, { landAcres }) => sum + landAcres, 0);
	assert.deepEqual([household.length, member.length, acres], [6, 10, 8.5]);
	const { entries } = await admin.history(member[0]);
	assert.deepEqual(
		entries.map(({ action, userId }) => [action, userId]),
		[['create', admin.user.id]],
	);
});

test('the same list gives the same records however it was saved', async () => {
	async function recordsFrom(name) {
		const { admin } = await server.newProject();
		await importAs(admin, sample(`households-${name}`), { registeredOn: '2025-04-01' });
		return peopleOf(admin);
	}
	const expected = await recordsFrom('clean.csv');
	assert.equal(expected[9].registeredOn, '2025-04-01');
	for (const name of [
		'semicolons.csv',
		'unicode-text.txt',
		'hindi.csv',
		'office.xlsx',
		'office.xls',
	]) {
		assert.deepEqual(await recordsFrom(name), expected, name);
	}
});

test('a bad row is listed and left out, and the corrected file adds only that row', async () => {
	const { admin } = await server.newProject();
	const { imported, errors } = await importAs(admin, sample('households-one-bad-row.csv'));
	assert.equal(imported, 9);
	assert.deepEqual(errors, [
		{
			row: 8,
			field: 'birthYear',
			column: 'Birth year',
			value: '1800',
			code: 'birth_year_range',
			message: 'Birth year must be between 1920 and this year.',
		},
	]);
	assert.deepEqual(counts(await importAs(admin, CLEAN)), [1, 9, 0]);
});

test('a preview writes nothing and says who would join an existing household', async () => {
	const { admin, villages } = await server.newProject();
	const home = await admin.save('household', aHousehold(villages[0].id, { phone: '9000000001' }));
	await admin.save('member', aMember(home));
	const { cursor } = await admin.pullAll();

	const answer = await importAs(admin, sample('households-office.xlsx'), { commit: false });
	const { sheets, newHouseholds, addedToExisting, rows } = answer.preview;
	assert.deepEqual([answer.total, ...counts(answer), newHouseholds], [10, 9, 1, 0, 5]);
	assert.deepEqual(addedToExisting, { count: 2, rows: [5, 6] });
	assert.deepEqual([rows[0].name, rows[0].joinsExisting], ['Mohan Ram', true]);
	assert.deepEqual(sheets[0].columns.slice(0, 2), [
		{ heading: 'Sl. No.', field: null },
		{ heading: 'Name of Household Head', field: 'headName' },
	]);
	assert.deepEqual((await admin.pullAll({ since: cursor })).records, {});
});

test('rows that contradict or repeat each other name the other row', async () => {
	const { admin } = await server.newProject();
	const { imported, skipped, errors, preview } = await importAs(
		admin,
		listOf(
			'Rampur,Sita Devi,sc,,1.5,,f,1960,',
			'Rampur,SITA  DEVI,st,,1.5,Mohan Ram,m,1958,husband',
			'Rampur,Sita Devi,sc,,2,Raju Ram,m,1985,son',
			'Rampur,Sita Devi,sc,,1.50,Sita Devi,f,1960,self',
			'Rampur,Sita Devi,sc,,1.5,Sita Devi,f,1990,daughter-in-law',
			'Rampur,Sita Devi,sc,,1.5,,f,1975,',
			'Rampur,Sita Devi,sc,9000000009,1.5,Gita Kumari,f,1992,daughter',
		),
	);
	assert.equal(imported, 3);
	assert.deepEqual(reasons(skipped), [[5, 'row_repeated', 2]]);
	assert.deepEqual(reasons(errors), [
		[3, 'household_differs', 2],
		[4, 'household_differs', 2],
		[7, 'head_differs', 2],
	]);
	assert.deepEqual(preview.withoutHead, { count: 1, rows: [8] });
});

test('an import changes no stored record and brings back no retired one', async () => {
	const { admin, villages } = await server.newProject();
	const home = await admin.save(
		'household',
		aHousehold(villages[0].id, { headName: "Mary D'Souza" }),
	);
	await admin.save('member', aMember(home));
	await admin.save('household', aHousehold(villages[1].id, { status: 'retired' }));
	const { cursor } = await admin.pullAll();

	const { skipped } = await importAs(
		admin,
		`\ufeff${listOf(
			'Rampur,Mary D’Souza,obc,,9,,f,1980,',
			'Rampur,Mary D’Souza,obc,,9,Peter,m,2010,son',
			'Sonpur,Sita Devi,sc,,2,,f,1985,',
		)}`,
	);
	assert.deepEqual(
		skipped.map(({ code }) => code),
		['person_known_otherwise', 'household_is_retired'],
	);
	const { member, ...others } = (await admin.pullAll({ since: cursor })).records;
	assert.deepEqual(
		member.map(({ name, householdId }) => [name, householdId]),
		[['Peter', home.id]],
	);
	assert.deepEqual(others, {});
});

test('a village is a duplicate only in the same block, and rows name their sheet', async () => {
	const { admin } = await server.newProject();
	const header = ['Name', 'Block', 'District'];
	const book = workbookOf({
		North: [header, ['RAMPUR', 'Sadar', 'Gumla'], ['Rampur', 'Raidih', 'Gumla']],
		South: [header, ['Rampur', 'Raidih', 'Gumla'], ['Bardih', '', 'Gumla']],
	});
	const { imported, skipped, errors } = await importAs(admin, book, { kind: 'villages' });
	assert.equal(imported, 1);
	assert.deepEqual(reasons(skipped), [
		[2, 'village_known', undefined],
		[2, 'row_repeated', '3 (North)'],
	]);
	assert.deepEqual(
		errors.map(({ sheet, row, field }) => [sheet, row, field]),
		[['South', 3, 'block']],
	);
});

test('confirming twice at once imports each row once', async () => {
	const { admin } = await server.newProject();
	const answers = await Promise.all([importAs(admin, CLEAN), importAs(admin, CLEAN)]);
	assert.deepEqual(answers.map(({ imported }) => imported).sort(), [0, 10]);
});

test('a failure on the last row leaves nothing imported', async (t) => {
	const { admin } = await server.newProject();
	await server.pool.query("ALTER TABLE members ADD CHECK (name <> 'Head 1199')");
	server.deps.log.level = 'silent';
	t.after(() => (server.deps.log.level = 'error'));
	const rows = Array.from({ length: 1200 }, (_, index) => `Rampur,Head ${index},sc,,1,,f,1985,`);
	const reply = await admin.request(
		'POST',
		'/admin/import',
		importForm(listOf(...rows), { commit: true }),
	);
	assert.equal(reply.status, 500);
	assert.deepEqual(await peopleOf(admin), []);
});

test('each blank template imports once filled, with every column read', async () => {
	const rows = {
		villages: 'Bardih,Sadar,Gumla',
		households:
			'Bardih,Upar Tola,Sita Devi,SC,9000000001,1.5,Sita Devi,F,1985,Self,yes,no,25/04/2025',
	};
	for (const language of ['en', 'hi']) {
		const { admin } = await server.newProject();
		for (const [kind, row] of Object.entries(rows)) {
			const blank = await admin.ok(
				'GET',
				`/admin/import/template.csv?kind=${kind}&language=${language}`,
			);
			const answer = await importAs(admin, blank + row, { kind });
			assert.deepEqual(counts(answer), [1, 0, 0]);
			assert.ok(answer.preview.sheets[0].columns.every(({ field }) => field));
		}
	}
});
