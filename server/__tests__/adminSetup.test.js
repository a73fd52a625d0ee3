import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { aHousehold, anEntry } from '../../dev/records.js';
import { listAuditEntries } from '../queries/audit.js';
import { assertRefused } from './support/refusals.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

const VILLAGE = { name: 'Bara Toli 2', block: 'Sisai', district: 'Gumla' };
const FUEL = {
	code: 'cooking_fuel',
	name: 'Households cooking on gas',
	nameHi: 'गैस पर खाना बनाने वाले परिवार',
	level: 'intermediate_outcome',
	formula: "count(latest(program_household), cooking_fuel == 'gas')",
	unit: 'households',
	target: '1,200',
	question: {
		type: 'choice',
		label: { en: 'What do they cook on?', hi: 'खाना किस पर बनता है?' },
		options: [{ label: { en: 'Gas', hi: 'गैस' } }, { label: { en: 'Fire wood', hi: 'लकड़ी' } }],
	},
};

test('a village is added, renamed, retired and restored, each with an audit entry', async () => {
	const { admin } = await server.newProject();
	const { id } = await admin.ok('POST', '/admin/villages', VILLAGE);
	for (const fields of [{ name: 'Bara Toli' }, { status: 'retired' }, { status: 'active' }]) {
		await admin.ok('PATCH', `/admin/villages/${id}`, fields);
	}
	const [{ updatedAt, ...listed }] = (await admin.ok('GET', '/admin/villages')).villages;
	assert.deepEqual(listed, { ...VILLAGE, id, name: 'Bara Toli', status: 'active' });
	const audit = await listAuditEntries(server.pool, id);
	assert.deepEqual(
		audit.map(({ action }) => action),
		['create', 'update', 'retire', 'restore'],
	);
});

test('one block has a village once, however it is spelt or how often it is sent', async () => {
	const { admin } = await server.newProject();
	const add = (fields) => admin.request('POST', '/admin/villages', { ...VILLAGE, ...fields });
	const replies = await Promise.all([add(), add(), add({ name: ' baratoli २', block: 'SISAI' })]);
	assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);

	const path = `/admin/villages/${(await add({ block: 'Basia' })).body.id}`;
	await assertRefused(
		admin.request('PATCH', path, { block: 'Sisai' }),
		409,
		'village_taken',
		'name',
	);
	await admin.ok('PATCH', path, { status: 'retired' });
	await assertRefused(add({ block: 'Basia' }), 409, 'village_taken_retired');
});

test('a change that names no known field or no known row is refused', async () => {
	const { admin, villages } = await server.newProject();
	for (const body of [undefined, [], { active: false }, { id: villages[1].id }]) {
		await assertRefused(
			admin.request('PATCH', `/admin/villages/${villages[0].id}`, body),
			400,
			'nothing_to_change',
		);
	}
	await assertRefused(admin.request('PATCH', '/admin/villages/rampur', VILLAGE), 404, 'not_found');
});

test('every preloaded indicator, template and list can be saved as it is', async () => {
	const { admin, project } = await server.newProject();
	const collections = {
		...(await admin.ok('GET', '/admin/indicators')),
		...(await admin.ok('GET', '/admin/templates')),
		projects: [await admin.ok('GET', `/admin/projects/${project.id}`)],
	};
	for (const [name, rows] of Object.entries(collections)) {
		for (const row of rows) {
			const saved = await admin.ok('PATCH', `/admin/${name}/${row.id}`, row);
			assert.deepEqual({ ...saved, updatedAt: row.updatedAt }, row);
		}
	}
});

test('a new indicator comes last, and phones can answer its question', async () => {
	const { admin, worker, villages } = await server.newProject();
	const added = await admin.ok('POST', '/admin/indicators', FUEL);
	assert.equal(added.target, 1200);
	assert.deepEqual((await admin.ok('GET', '/admin/indicators')).indicators.at(-1), added);

	const household = await worker.save('household', aHousehold(villages[0].id));
	const values = { cooking_fuel: 'fire_wood' };
	await worker.save('entry', anEntry('program_household', household, '2025-05', { values }));
});

test('a code that is taken, reserved or malformed is refused, and so is a wrong formula', async () => {
	const { admin } = await server.newProject();
	const add = (fields) =>
		admin.request('POST', '/admin/indicators', {
			...FUEL,
			formula: 'count(households)',
			...fields,
		});
	await assertRefused(add({ code: 'kitchen_garden' }), 409, 'code_taken', 'code');
	for (const code of ['households', 'count', 'null', 'constructor']) {
		await assertRefused(add({ code }), 400, 'code_reserved', 'code');
	}
	for (const code of ['2nd', "a'b", '__proto__'])
		await assertRefused(add({ code }), 400, 'code_format');
	for (const formula of ['count(', 'count(cows)', 'sum(meetings, goats)', `${'1+'.repeat(500)}1`]) {
		const { status, body } = await add({ formula });
		assert.deepEqual([status, body.error?.field], [400, 'formula'], formula);
	}
});

test('an indicator keeps its code, its question and its choices, and all that goes unnamed', async () => {
	const { admin } = await server.newProject();
	const added = await admin.ok('POST', '/admin/indicators', FUEL);
	const change = (fields) => admin.request('PATCH', `/admin/indicators/${added.id}`, fields);
	const changeQuestion = (fields) => change({ question: { ...added.question, ...fields } });
	const [gas, wood] = added.question.options;

	await assertRefused(change({ code: 'fuel' }), 400, 'code_fixed', 'code');
	await assertRefused(change({ question: null }), 400, 'question_fixed');
	await assertRefused(changeQuestion({ type: 'number' }), 400, 'question_fixed');
	await assertRefused(
		changeQuestion({ options: [gas] }),
		400,
		'option_removed',
		'question.options',
	);

	const { body: renamed } = await change({ name: 'On gas' });
	assert.deepEqual(renamed, { ...added, name: 'On gas', updatedAt: renamed.updatedAt });
	const options = [{ ...wood, hidden: true }, gas];
	assert.deepEqual((await changeQuestion({ options })).body.question.options, options);
	assert.equal((await change({ target: null })).body.target, null);
});

test("a template lists only this project's indicators", async () => {
	const { admin } = await server.newProject();
	await (await server.newProject()).admin.ok('POST', '/admin/indicators', FUEL);
	const add = (indicatorCodes) =>
		admin.request('POST', '/admin/templates', {
			name: 'Donor report',
			groupBy: 'month',
			indicatorCodes,
		});
	await assertRefused(add([FUEL.code]), 400, 'unknown_indicator', 'indicatorCodes');
	await assertRefused(add([]), 400, 'no_indicators');
	assert.deepEqual(
		(await add(['enough_food', 'kitchen_garden', 'enough_food'])).body.indicatorCodes,
		['enough_food', 'kitchen_garden'],
	);
});

test('the active template is always an unretired one of this project', async () => {
	const { admin, project } = await server.newProject();
	const other = await server.newProject();
	const retire = (id) => admin.request('PATCH', `/admin/templates/${id}`, { status: 'retired' });
	const activate = (activeTemplateId) =>
		admin.request('PATCH', `/admin/projects/${project.id}`, { settings: { activeTemplateId } });
	const firstId = project.settings.activeTemplateId;
	await assertRefused(retire(firstId), 409, 'template_in_use');

	const plan = { name: 'Short visit', groupBy: 'village', indicatorCodes: ['enough_food'] };
	await activate((await admin.ok('POST', '/admin/templates', plan)).id);
	assert.equal((await retire(firstId)).body.status, 'retired');
	for (const id of [firstId, other.project.settings.activeTemplateId]) {
		await assertRefused(activate(id), 400, 'template_unavailable');
	}
});

test('a block and a district can be one character', async () => {
	const { admin } = await server.newProject();
	const village = await admin.ok('POST', '/admin/villages', {
		name: 'Bardih',
		block: 'B',
		district: 'D',
	});
	assert.deepEqual([village.block, village.district], ['B', 'D']);
});
