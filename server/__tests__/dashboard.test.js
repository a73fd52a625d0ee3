import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';

import {
	aCollective,
	aGroup,
	aHousehold,
	aMeeting,
	aMember,
	anEntry,
	aSession,
} from '../../dev/records.js';
import { PRESET_INDICATORS } from '../presets/indicators.js';
import {
	dashboardOf,
	reportOf,
	saveAll,
	saveApproved,
	templateIds,
	trendOf,
} from './support/figures.js';
import { createQuarter, QUARTER } from './support/quarter.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

const MONTHS = ['2025-04', '2025-05', '2025-06'];
const quarterOf = (caller, query) => dashboardOf(caller, { period: QUARTER, ...query });
const quarter = await createQuarter(server);
const firstVillage = await quarterOf(quarter.supervisor);

/** The whole quarter, then April, May and June, from the records in support/quarter.js. */
const EXPECTED = {
	households_registered: [3, 2, 2, 3],
	collectives_formed: [4, 3, 3, 4],
	women_in_collectives: [5, 4, 4, 5],
	collective_meetings: [4 + 3 + 2 + 1, 4 + 1, 2, 3],
	sessions_held: [3, 1, 1, 1],
	people_trained: [4, 2, 1, 3],
	session_attendances: [6, 2, 1, 3],
	enterprise_school_women: [2, 0, 0, 2],
	interface_meetings: [2, 1, null, 1],
	event_participants: [42, 42, null, null],
	case_stories: [1, 1, null, null],
	collectives_bank_linked: [25, 0, 100 / 3, 25],
	total_savings: [12_000.5 + 6000 + 2999.5, 12_999.5, 6000, 12_000.5],
	average_savings: [7000, 6499.75, 6000, 12_000.5],
	loans_outstanding: [750, 950, 0, 700],
	women_attendance_share: [37.5, 60, null, 30],
	active_entrepreneurs: [3, null, 1, 3],
	active_technicians: [1, null, 1, 1],
	kitchen_garden: [200 / 3, 0, 100, 50],
	enough_food: [50, null, 0, 100],
	woman_used_account: [0, null, null, 0],
	money_decisions: [100 / 3, null, 0, 50],
	household_income: [6500, 1, 4000, 9000],
	livestock_kept: [2.5, 50, 5, 0],
};

for (const { code, name } of PRESET_INDICATORS) {
	test(`"${name}" counts only approved, unretired records of her villages and period`, () => {
		const card = firstVillage.card[code];
		assert.deepEqual([card.value, ...trendOf(card)], EXPECTED[code]);
	});
}

test('the formula reference gives every preloaded definition', () => {
	const page = readFileSync(new URL('../../docs/indicators.md', import.meta.url), 'utf8');
	assert.deepEqual(
		PRESET_INDICATORS.filter(({ formula }) => !page.includes(`\`${formula}\``)),
		[],
	);
});

async function projectWithGroups(...fieldsOfEach) {
	const made = await server.newProject();
	const groups = fieldsOfEach.map((fields) => aGroup(made.villages[0].id, fields));
	await made.admin.push(groups.flatMap(({ changes }) => changes));
	return { ...made, groups };
}

const savings = ({ collective }, amounts) =>
	amounts.map((savingsTotal, index) => [
		'entry',
		anEntry('collective_progress', collective, MONTHS[index], { values: { savingsTotal } }),
	]);

test("savings are each group's newest balance, not the months added up", async () => {
	const { admin, groups } = await projectWithGroups({}, {});
	await saveApproved(admin, [
		...savings(groups[0], [10_000, 11_000, 12_000]),
		...savings(groups[1], [5000, 6000]),
	]);
	const { card } = await quarterOf(admin);
	assert.deepEqual([card.total_savings.value, card.average_savings.value], [18_000, 9000]);
});

test('a share is taken over everyone who came, not as a mean of meetings', async () => {
	const { admin, villages } = await server.newProject();
	await saveApproved(admin, [
		['meeting', aMeeting(villages[0].id, { menCount: 4, womenCount: 6 })],
		['meeting', aMeeting(villages[0].id, { menCount: 80, womenCount: 20, date: '2025-05-02' })],
	]);
	assert.equal((await quarterOf(admin)).card.women_attendance_share.value, 2600 / 110);
});

test('the same 12 women at three sessions are 12 people and 36 attendances', async () => {
	const { admin, villages } = await server.newProject();
	const household = aHousehold(villages[0].id);
	const women = Array.from({ length: 12 }, () => aMember(household));
	const group = aCollective(women);
	await saveAll(admin, [
		['household', household],
		...women.map((woman) => ['member', woman]),
		['collective', group],
	]);
	await saveApproved(
		admin,
		MONTHS.map((month) => ['session', aSession(group, { date: `${month}-20` })]),
	);
	const { card } = await quarterOf(admin);
	assert.deepEqual([card.people_trained.value, card.session_attendances.value], [12, 36]);
});

test('linking a group in June does not rewrite April and May', async () => {
	const linked = (bankLinkedOn) => ({ bankLinked: true, bankLinkedOn });
	const { admin, groups } = await projectWithGroups(
		linked('2025-04-20'),
		linked('2025-06-05'),
		{},
		{},
	);
	await saveApproved(
		admin,
		groups.flatMap((group) => savings(group, [1, 2, 3])),
	);
	const report = await reportOf(admin, {
		template: (await templateIds(admin)).month,
		period: QUARTER,
	});
	assert.deepEqual(trendOf((await quarterOf(admin)).card.collectives_bank_linked), [25, 25, 50]);
	assert.deepEqual(report.row.collectives_bank_linked.values, [25, 25, 50]);
});

test('a period has data from the moment of an approval until it is taken back', async () => {
	const { supervisor, villages } = await projectWithGroups({});
	const meeting = await supervisor.save('meeting', aMeeting(villages[0].id));
	const before = await quarterOf(supervisor);
	assert.deepEqual([before.hasData, before.card.households_registered.value], [false, 1]);
	const approved = await supervisor.review('approve', meeting);
	assert.equal((await quarterOf(supervisor)).hasData, true);
	await supervisor.review('return', approved, 'Count again.');
	assert.equal((await quarterOf(supervisor)).hasData, false);
});

test("a household's and its members' entries are left out only while it is retired", async () => {
	const { admin, villages } = await server.newProject();
	const household = await admin.save('household', aHousehold(villages[0].id));
	const member = await admin.save('member', aMember(household, { isEntrepreneur: true }));
	await saveApproved(admin, [
		['entry', anEntry('program_household', household, '2025-06')],
		['entry', anEntry('technician', member, '2025-06')],
	]);
	async function seen() {
		const { hasData, card } = await quarterOf(admin);
		return [hasData, card.kitchen_garden.value, card.active_entrepreneurs.value];
	}
	const retired = await admin.review('retire', household);
	assert.deepEqual(await seen(), [false, null, null]);
	await admin.review('restore', retired);
	assert.deepEqual(await seen(), [true, 100, 1]);
});

test('a guest from another village counts where the session was held', async () => {
	const { admin, supervisor, villages, groups } = await projectWithGroups({});
	const guests = aGroup(villages[1].id);
	await admin.push(guests.changes);
	const presentMemberIds = [groups[0].members[0].id, guests.members[0].id];
	await saveApproved(admin, [['session', aSession(groups[0].collective, { presentMemberIds })]]);
	assert.equal((await quarterOf(supervisor)).card.people_trained.value, 2);
});

test('an administrator sees every village, or the one that she picks', async () => {
	const whole = await quarterOf(quarter.admin);
	assert.deepEqual([whole.wholeProject, whole.card.total_savings.value], [true, 33_000]);
	assert.equal(firstVillage.wholeProject, false);
	assert.deepEqual(
		await quarterOf(quarter.admin, { village: quarter.villages[0].id }),
		firstVillage,
	);
});

test("a village that is not the caller's is not found, and no villages give no data", async () => {
	const stranger = (await server.newProject()).admin;
	for (const caller of [quarter.supervisor, stranger]) {
		const { status } = await caller.request('GET', `/dashboard?village=${quarter.villages[1].id}`);
		assert.equal(status, 404);
	}
	const { hasData, cards } = await quarterOf(await quarter.addPerson({ villageIds: [] }));
	assert.equal(hasData, false);
	assert.deepEqual(
		cards.filter(({ value }) => value !== null),
		[],
	);
});

test('progress is against the target, unrounded, and blank without a value or a target', async () => {
	const { admin, amend, villages } = await server.newProject();
	await saveApproved(admin, [['meeting', aMeeting(villages[0].id)]]);
	const { indicator } = (await admin.pull()).records;
	const change = (wanted, fields) =>
		amend('indicator', indicator.find(({ code }) => code === wanted).id, fields);
	await change('women_attendance_share', { target: 3.5 });
	await change('interface_meetings', { target: 0 });
	await change('total_savings', { target: 5000 });
	await change('case_stories', { status: 'retired' });
	const { card } = await quarterOf(admin);
	assert.equal(card.women_attendance_share.progress, 6000 / 3.5);
	assert.deepEqual([card.interface_meetings.progress, card.total_savings.progress], [null, null]);
	assert.equal(card.case_stories, undefined);
});

test("the default period is the last 12 months in the project's time zone", async (t) => {
	t.after(() => server.clock.set());
	server.clock.set('2026-03-31T18:45:00Z');
	assert.equal(
		(await dashboardOf(quarter.admin, { period: '', village: '' })).period,
		'2025-05..2026-04',
	);
});

test('a period that cannot be read, runs backwards or is too long is refused', async () => {
	const refusal = async (period) =>
		(await quarter.admin.request('GET', `/dashboard?period=${period}`)).body.error?.code;
	for (const period of [
		'2025-13',
		'2025-4',
		'2025-04..',
		'2025-04..2025-05..2025-06',
		'a&period=b',
	]) {
		assert.equal(await refusal(period), 'period_format', period);
	}
	assert.equal(await refusal('2025-06..2025-04'), 'period_order');
	assert.equal(await refusal('2016-01..2026-01'), 'period_too_long');
	for (const period of ['2016-01..2025-12', '1000-01', '9999-12'])
		assert.equal(await refusal(period), undefined);
});
