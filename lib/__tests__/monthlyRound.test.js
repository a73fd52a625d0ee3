import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aGroup, aHousehold, aMember, anEntry } from '../../dev/records.js';
import { firstStep } from '../firstStep.js';
import { jumpOf } from '../largeJumps.js';
import {
	allowedMonth,
	catchUpMonth,
	countTasks,
	historyOf,
	inWalkingOrder,
	nextDue,
	tasksOf,
} from '../monthlyRound.js';

const question = { code: 'kitchen_garden', type: 'yes_no', asked: true };
const rules = { today: '2026-07-03', activeFrom: '2025-04-20', questions: [question] };
const JUNE = '2026-06';
const HOUSEHOLDS = 'program_household';

const statesOf = (toolCode, subjects, entries = [], changes) =>
	tasksOf({ toolCode, month: JUNE, subjects, entries, rules: { ...rules, ...changes } }).map(
		({ state }) => state,
	);

test('a month is kept between the start of the project and today', () => {
	assert.deepEqual(
		['2026-06', '2026-08', '2025-03', '2026-13', undefined].map((month) =>
			allowedMonth(month, rules),
		),
		['2026-06', '2026-07', '2025-04', '2026-07', '2026-07'],
	);
});

test('last month is recalled in the first half of this one, if the project had begun', () => {
	assert.deepEqual(
		['2026-01-15', '2026-01-16', '2025-04-02'].map((today) => catchUpMonth({ ...rules, today })),
		['2025-12', null, null],
	);
});

test('a subject is due from the month in which it was registered or formed', () => {
	const days = ['2026-06-30', '2026-07-01'];
	const households = days.map((registeredOn) => aHousehold('v', { registeredOn }));
	const groups = days.map((formedOn) => aGroup('v', { formedOn }).collective);
	assert.deepEqual(statesOf(HOUSEHOLDS, households), ['due', 'notDue']);
	assert.deepEqual(statesOf('collective_progress', groups), ['due', 'notDue']);
});

test('only technicians and entrepreneurs are due, but an entry counts whoever has it', () => {
	const flags = [{ isTechnician: true }, { isEntrepreneur: true }, {}, {}];
	const members = flags.map((flag) => aMember(aHousehold('v'), flag));
	const entries = [anEntry('technician', members[3], JUNE)];
	assert.deepEqual(statesOf('technician', members, entries), ['due', 'due', 'done']);
});

test('a returned or rejected entry is due again', () => {
	const fates = [{ syncState: 'pending' }, { reviewState: 'returned' }, { syncState: 'rejected' }];
	const subjects = [
		...fates.map(() => aHousehold('v')),
		aHousehold('v', { registeredOn: rules.today }),
	];
	const entries = fates.map((fate, index) => anEntry(HOUSEHOLDS, subjects[index], JUNE, fate));
	const tasks = tasksOf({ toolCode: HOUSEHOLDS, month: JUNE, subjects, entries, rules });
	assert.deepEqual(countTasks(tasks), { done: 1, due: 2, total: 3 });
});

test('nobody is due while there is no question, or before the project starts', () => {
	for (const changes of [
		{ questions: [{ ...question, asked: false }] },
		{ activeFrom: '2026-08-01' },
	]) {
		assert.deepEqual(statesOf(HOUSEHOLDS, [aHousehold('v')], [], changes), ['notDue']);
	}
});

test('a history marks as gaps only the months since the subject joined', () => {
	const subject = aHousehold('v', { registeredOn: '2026-05-10' });
	const months = ['2026-03', '2026-04', '2026-05', JUNE];
	const entries = ['2026-03', JUNE].map((month) => anEntry(HOUSEHOLDS, subject, month));
	assert.deepEqual(
		historyOf({ toolCode: HOUSEHOLDS, subject, months, entries, rules }).map(({ state }) => state),
		['done', 'notDue', 'due', 'done'],
	);
});

const task = (villageId, headName, state = 'due', hamlet) => ({
	subject: aHousehold(villageId, { headName, hamlet }),
	state,
});

test('the walk goes by village, hamlet and name, with 2 before 10', () => {
	const walk = [
		task('z', 'Zara'),
		task('z', 'house 2', 'due', 'Nadi'),
		task('z', 'House 10', 'due', 'Nadi'),
		task('z', 'Asha', 'due', 'Nadi Par'),
		task('a', 'Asha'),
	];
	assert.deepEqual(inWalkingOrder([...walk].reverse(), [{ id: 'z' }, { id: 'a' }]), walk);
});

test('next is the following due subject, then one skipped in the village, then another village', () => {
	const walk = [
		task('a', 'Skipped'),
		task('a', 'Now'),
		task('a', 'Done', 'done'),
		task('a', 'After'),
		task('b', 'Far'),
	];
	const visited = [];
	for (let subject = walk[1].subject; subject; subject = nextDue(walk, subject)) {
		walk.find((one) => one.subject === subject).state = 'done';
		visited.push(subject.headName);
	}
	assert.deepEqual(visited, ['Now', 'After', 'Skipped', 'Far']);
});

test('a digit too many or too few is a jump, however it is typed, and ordinary change is not', () => {
	const cases = [
		['money', 12000, '120000', 'up'],
		['money', 12000, '१,२०,०००', 'up'],
		['money', 12000, 1200, 'down'],
		['money', 12000, '0', 'down'],
		['count', 4, '44', 'up'],
		['decimal', 1, '10', 'up'],
		['money', 12000, '13500', null],
		['money', 500, '1500', null],
		['money', 0, '50000', null],
		['count', 1, '4', null],
		['money', 12000, '', null],
		['money', 12000, null, null],
		['money', 12000, 'many', null],
		['money', undefined, '120000', null],
		['flag', true, false, null],
	];
	for (const [kind, earlier, typed, jump] of cases) {
		assert.equal(jumpOf({ kind }, earlier, typed), jump, `${earlier} to ${typed}`);
	}
});

test('Home names the one thing that stands between a new user and her month', () => {
	const village = [{ status: 'active' }];
	const stepOf = (role, allVillages, phone) =>
		firstStep(
			{ user: { role }, villages: allVillages, allVillages },
			{ hasSynced: true, ...phone },
		);
	assert.equal(stepOf('field', [], { hasSynced: false, isSyncing: true }), 'firstSync');
	assert.equal(stepOf('field', village, { hasSynced: false }), 'needsSignal');
	assert.equal(stepOf('field', [{ status: 'retired' }]), 'noVillage');
	assert.equal(stepOf('admin', []), 'addVillages');
	assert.equal(stepOf('field', village), 'addHousehold');
	assert.equal(stepOf('field', village, { hasHouseholds: true }), null);
});
