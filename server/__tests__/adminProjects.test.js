import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { aHousehold, anEntry } from '../../dev/records.js';
import { assertRefused } from './support/refusals.js';
import { cloneOf, signInAs, switchTo } from './support/signIns.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

const pathOf = ({ project }) => `/admin/projects/${project.id}`;
const change = (admin, fields) => admin.request('PATCH', pathOf(admin), fields);
const setCategories = (admin, categories) => change(admin, { settings: { lists: { categories } } });

test('a change of settings leaves the unnamed ones alone and reaches phones', async () => {
	const { admin, worker, project } = await server.newProject();
	const { cursor } = await worker.pullAll();
	await change(admin, { name: 'Sakhi', settings: { timeZone: 'Asia/Kathmandu' } });
	const [pulled] = (await worker.pull({ since: cursor })).records.project;
	assert.deepEqual([pulled.name, pulled.activeFrom], ['Sakhi', project.activeFrom]);
	assert.deepEqual(pulled.settings, { ...project.settings, timeZone: 'Asia/Kathmandu' });
});

test('a time zone must be real and unambiguous, and a setting must exist', async () => {
	const { admin } = await server.newProject();
	for (const timeZone of ['Asia/Ranchi', 'IST', '+05:30', 5]) {
		await assertRefused(
			change(admin, { settings: { timeZone } }),
			400,
			'unknown_time_zone',
			'settings.timeZone',
		);
	}
	const lists = { constructor: [{ label: { en: 'Rice' } }] };
	for (const settings of [{ colour: 'red' }, { lists }]) {
		await assertRefused(change(admin, { settings }), 400, 'unknown_setting');
	}
});

test('the start can move up to the month of the first entry, and not past it', async () => {
	const { admin, worker, villages } = await server.newProject();
	const household = await worker.save('household', aHousehold(villages[0].id));
	await worker.save('entry', anEntry('program_household', household, '2025-06'));
	await assertRefused(
		change(admin, { activeFrom: '2025-07-01' }),
		409,
		'start_after_entry',
		'activeFrom',
	);
	assert.equal((await change(admin, { activeFrom: '2025-06-30' })).body.activeFrom, '2025-06-30');
	await change(admin, { activeFrom: '2024-01-01' });
	await worker.save('entry', anEntry('program_household', household, '2024-01'));
});

test('a new option gets a code of its own, and a hidden one is still accepted', async () => {
	const { admin, worker, project, villages } = await server.newProject();
	const [first, ...rest] = project.settings.lists.categories;
	const added = [
		{ en: 'Nomadic tribe', hi: 'घुमंतू' },
		{ en: 'S.C' },
		{ en: 'SC' },
		{ en: 'आदिम' },
		{ en: 'अन्य' },
	];
	const { body } = await setCategories(admin, [
		{ ...first, hidden: true },
		...rest,
		...added.map((label) => ({ label })),
	]);

	const { categories, trades } = body.settings.lists;
	assert.deepEqual(
		categories.slice(5).map(({ code }) => code),
		['nomadic_tribe', 's_c', 'sc_2', 'option', 'option_2'],
	);
	assert.deepEqual([categories[0].hidden, categories[7].label], [true, { en: 'SC', hi: 'SC' }]);
	assert.deepEqual(trades, project.settings.lists.trades);
	for (const category of [first.code, 'nomadic_tribe']) {
		await worker.save('household', aHousehold(villages[0].id, { category }));
	}
});

test('a list cannot lose an option, repeat one or hide them all', async () => {
	const { admin, project } = await server.newProject();
	const { categories } = project.settings.lists;
	const refused = (options, code, field) =>
		assertRefused(setCategories(admin, options), 400, code, field);
	await refused(categories.slice(1), 'option_removed');
	await refused(
		[...categories, { label: { en: ' GENERAL ' } }],
		'option_repeated',
		'settings.lists.categories.5.label.en',
	);
	await refused([...categories, { code: 'sc', label: { en: 'New' } }], 'option_repeated');
	await refused([...categories, { label: { en: ' ' } }], 'required');
	await refused([...categories, null], 'invalid_value');
	await refused(
		categories.map((option) => ({ ...option, hidden: true })),
		'no_options',
	);
});

test('a clone has the indicators, templates and settings, and nothing else', async () => {
	const { admin, worker, villages } = await server.newProject();
	await worker.save('household', aHousehold(villages[0].id));
	const { indicators } = await admin.ok('GET', '/admin/indicators');
	await admin.ok('PATCH', `/admin/indicators/${indicators[0].id}`, {
		target: 40,
		status: 'retired',
	});
	const plan = { name: 'Donor report', groupBy: 'village', indicatorCodes: ['kitchen_garden'] };
	const template = await admin.ok('POST', '/admin/templates', plan);
	const { body: original } = await change(admin, {
		settings: { activeTemplateId: template.id, timeZone: 'UTC' },
	});

	const clone = await cloneOf(admin);
	const inClone = await switchTo(server, admin, clone);
	assert.deepEqual(
		[inClone.project.name, inClone.project.activeFrom],
		['Second phase', '2026-04-01'],
	);
	for (const name of ['indicators', 'templates']) {
		const contentsFor = async (caller) =>
			(await caller.ok('GET', `/admin/${name}`))[name].map(({ id, updatedAt, ...rest }) => rest);
		assert.deepEqual(await contentsFor(inClone), await contentsFor(admin));
	}
	const { records } = await inClone.pullAll();
	assert.deepEqual(Object.keys(records).sort(), ['indicator', 'project', 'template', 'user']);
	assert.deepEqual(records.user, [inClone.user]);
	const activeTemplateId = records.template.find(({ name }) => name === plan.name).id;
	assert.notEqual(activeTemplateId, template.id);
	assert.deepEqual(clone.settings, { ...original.settings, activeTemplateId });

	await change(inClone, { name: 'Renamed', settings: { timeZone: 'Asia/Dhaka' } });
	assert.deepEqual(await admin.ok('GET', pathOf(admin)), original);
});

test('only the administrator who cloned can switch, and she signs in where she last was', async () => {
	const { admin, project, addPerson } = await server.newProject();
	const clone = await cloneOf(admin);
	const { projects } = await admin.ok('GET', '/auth/projects');
	assert.deepEqual(
		projects.map(({ id }) => id),
		[project.id, clone.id],
	);
	const colleague = await addPerson({ role: 'admin' });
	await assertRefused(
		colleague.request('POST', '/auth/switch-project', { projectId: clone.id }),
		404,
		'not_found',
	);

	assert.equal((await signInAs(server, admin)).project.id, project.id);
	await switchTo(server, admin, clone);
	assert.equal((await signInAs(server, admin)).project.id, clone.id);
});
