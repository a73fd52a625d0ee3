import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { aGroup, aMeeting } from '../../dev/records.js';
import { dashboardOf, reportOf, saveApproved, templateIds, trendOf } from './support/figures.js';
import { createQuarter, QUARTER } from './support/quarter.js';
import { startTestServer } from './support/testServer.js';
import { csvRows, unzip } from './support/zips.js';

const server = await startTestServer();
after(server.stop);

const { admin, supervisor, villages } = await createQuarter(server);
const templates = await templateIds(admin);
const dashboard = await dashboardOf(admin, { period: QUARTER });
const labelsOf = ({ columns }) => columns.map(({ label }) => label);

async function everythingBy(groupBy) {
	const indicatorCodes = dashboard.cards.map(({ code }) => code);
	const { id } = await admin.ok('POST', '/admin/templates', {
		name: groupBy,
		groupBy,
		indicatorCodes,
	});
	return { template: id, period: QUARTER };
}

const zipOf = async (caller, query) =>
	unzip(await caller.ok('GET', `/reports.zip?${new URLSearchParams(query)}`));

test('a report by month agrees with the dashboard in every cell and total', async () => {
	const { rows } = await reportOf(admin, { template: templates.month, period: QUARTER });
	assert.deepEqual(
		rows.map(({ code, total, values }) => [code, total, values]),
		dashboard.cards.map((card) => [card.code, card.value, trendOf(card)]),
	);
});

test('months without approved activity get no column and are named', async () => {
	const query = { template: templates.month, period: '2025-05..2025-08' };
	const report = await reportOf(admin, query);
	assert.deepEqual(labelsOf(report), ['May 2025', 'Jun 2025', 'Jul 2025']);
	assert.deepEqual(report.monthsLeftOut, ['2025-08']);
	const sonpur = await reportOf(admin, { ...query, village: villages[1].id });
	assert.deepEqual(sonpur.columns, [{ key: '2025-06', label: 'Jun 2025' }]);
	const empty = await reportOf(admin, { ...query, period: '2025-01' });
	assert.deepEqual([empty.hasData, empty.columns], [false, []]);
});

test("each village's column is that village's dashboard, and a supervisor gets only hers", async () => {
	const query = await everythingBy('village');
	const report = await reportOf(admin, query);
	assert.deepEqual(labelsOf(report), ['Rampur', 'Sonpur']);
	for (const [index, { key }] of report.columns.entries()) {
		const { cards } = await dashboardOf(admin, { period: QUARTER, village: key });
		assert.deepEqual(
			report.rows.map(({ values }) => values[index]),
			cards.map(({ value }) => value),
		);
	}
	assert.deepEqual(
		report.rows.map(({ total }) => total),
		dashboard.cards.map(({ value }) => value),
	);
	assert.deepEqual(labelsOf(await reportOf(supervisor, query)), ['Rampur']);
});

test('by collective type, an indicator that has no type is blank but keeps its total', async () => {
	const { columns, row } = await reportOf(supervisor, await everythingBy('collective_type'));
	const figures = (code) => [...row[code].values, row[code].total];
	assert.deepEqual(
		columns.map(({ key }) => key),
		['shg', 'cig', 'jlg'],
	);
	assert.deepEqual(figures('collectives_bank_linked'), [50, 0, null, 25]);
	assert.deepEqual(figures('total_savings'), [18_000.5, 2999.5, null, 21_000]);
	assert.deepEqual(figures('women_in_collectives'), [5, 4, null, 5]);
	assert.deepEqual(figures('sessions_held'), [1, 1, null, 3]);
	assert.deepEqual(figures('women_attendance_share'), [null, null, null, 37.5]);
});

test('activity of a tool that a template leaves out still means that the period has data', async () => {
	const made = await server.newProject();
	const query = { template: (await templateIds(made.admin)).collective_type, period: QUARTER };
	await made.admin.push(aGroup(made.villages[0].id).changes);
	assert.equal((await reportOf(made.admin, query)).hasData, false);
	await saveApproved(made.admin, [['meeting', aMeeting(made.villages[0].id)]]);
	assert.equal((await reportOf(made.admin, query)).hasData, true);
});

test('namesake villages are told apart, and a retired one stays while it has figures', async () => {
	const made = await server.newProject({ villageNames: ['Tola 10', 'Tola 2', 'Tola 2', 'Closed'] });
	const [tenth, second, , closed] = made.villages.map(({ id }) => id);
	await saveApproved(made.admin, [['meeting', aMeeting(tenth)]]);
	await made.amend('village', second, { block: 'Bharno' });
	for (const id of [tenth, closed]) await made.amend('village', id, { status: 'retired' });
	const template = (await templateIds(made.admin)).village;
	assert.deepEqual(labelsOf(await reportOf(made.admin, { template, period: QUARTER })), [
		'Tola 2 (Bharno, Gumla)',
		'Tola 2 (Sadar, Gumla)',
		'Tola 10',
	]);
});

test('the zip holds the table, a summary and the definitions, unrounded and with blanks empty', async () => {
	const files = await zipOf(supervisor, { template: templates.month, period: QUARTER });
	const rowOf = (name, code) => csvRows(files[name]).find(({ Code }) => Code === code);
	assert.deepEqual(Object.keys(files), ['table.csv', 'summary.csv', 'definitions.csv']);
	for (const bytes of Object.values(files)) assert.equal(bytes.toString('hex', 0, 3), 'efbbbf');
	assert.deepEqual(rowOf('table.csv', 'women_attendance_share'), {
		Code: 'women_attendance_share',
		Indicator: 'Women attendance share',
		Unit: '%',
		'Apr 2025': '60',
		'May 2025': '',
		'Jun 2025': '30',
	});
	const summary = rowOf('summary.csv', 'kitchen_garden');
	assert.deepEqual(
		[Number(summary['Whole period']), summary.From, summary.To, summary.Villages],
		[200 / 3, 'Apr 2025', 'Jun 2025', 'Rampur'],
	);
	const definition = rowOf('definitions.csv', 'total_savings');
	assert.equal(definition.Formula, 'sum(latest(collective_progress), savingsTotal)');
	assert.equal(definition['Indicator in Hindi'], 'कुल बचत');
});

test('no name or formula runs in a spreadsheet, and a negative figure stays a number', async () => {
	const made = await server.newProject({ villageNames: ['=1+1'] });
	await saveApproved(made.admin, [['meeting', aMeeting(made.villages[0].id)]]);
	await made.admin.ok('POST', '/admin/indicators', {
		code: 'gap',
		name: '@gap, "net"',
		level: 'performance',
		unit: '+/-',
		formula: '-sum(meetings, menCount)',
	});
	const { id } = await made.admin.ok('POST', '/admin/templates', {
		name: 'Gaps',
		groupBy: 'village',
		indicatorCodes: ['gap'],
	});
	const files = await zipOf(made.admin, { template: id, period: QUARTER });
	assert.deepEqual(csvRows(files['table.csv']), [
		{ Code: 'gap', Indicator: `'@gap, "net"`, Unit: "'+/-", "'=1+1": '-4' },
	]);
	assert.equal(csvRows(files['definitions.csv'])[0].Formula, "'-sum(meetings, menCount)");
});

test("a missing template is refused, and another project's is not found", async () => {
	const stranger = (await server.newProject()).admin;
	for (const path of ['/reports', '/reports.zip']) {
		assert.equal((await admin.request('GET', path)).body.error.field, 'template');
		assert.equal(
			(await stranger.request('GET', `${path}?template=${templates.month}`)).status,
			404,
		);
	}
});
