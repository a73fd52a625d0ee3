import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { aHousehold, aMember } from '../../dev/records.js';
import { birthYearFrom } from '../ages.js';
import { isSameName, likelyDuplicates } from '../duplicates.js';
import { familySyncState, hamletsOf, sortHouseholds } from '../households.js';
import { joinedIds, movedCollectives, movesTo } from '../memberships.js';
import { headRenaming, joiningMembers, likelySex } from '../memberValues.js';

const TODAY = '2027-01-07';
const VILLAGE = randomUUID();

const home = (headName, fields) => aHousehold(VILLAGE, { headName, ...fields });

test('an age becomes a birth year, and anything else is left for the schema', () => {
	const years = (...typed) => typed.map((text) => birthYearFrom(text, TODAY));
	assert.deepEqual(years('42', '४२', ' 0 ', '1.5'), [1985, 1985, 2027, 2026]);
	const others = ['1985', 1985, '198', '-3', 'forty', '', null];
	assert.deepEqual(years(...others), others);
});

test('a name is the same through spacing, a slip, another spelling or the other script', () => {
	for (const pair of [
		['Ram Lal', 'RAMLAL'],
		['Sunita Oraon', 'Sunita Oroon'],
		['Seeta Devi', 'Sita Debi'],
		['Phulmani Lakra', 'फूलमनी लकड़ा'],
		['Laxmi Singh', 'लक्ष्मी सिंह'],
		['Kamla Munda', 'कमला मुंडा'],
	]) {
		assert.ok(isSameName(...pair), pair.join());
	}
});

test('neighbours who share a surname, and numbered groups, are different', () => {
	for (const pair of [
		['Sita Devi', 'Gita Devi'],
		['सीता देवी', 'गीता देवी'],
		['Sita Devi', 'Sita Kumari'],
		['Sunita Prajapati', 'Sarita Prajapati'],
		['Anita Devi', 'Nita Devi'],
		['Mahila Samuh 1', 'Mahila Samuh २'],
	]) {
		assert.ok(!isSameName(...pair), pair.join());
	}
});

test('likely duplicates are in the same village, and a shared phone counts most', () => {
	const phone = '9000000001';
	const mine = home('Sita Devi', { phone });
	const others = [
		mine,
		home('Seeta Devi'),
		home('Mohan Ram', { phone }),
		home('Sita Devi', { phone }),
		home('Gita Devi'),
		aHousehold(randomUUID(), { phone }),
	];
	const reasons = likelyDuplicates(mine, others).map((found) => found.reasons);
	assert.deepEqual(reasons, [['phone', 'name'], ['phone'], ['name']]);
	assert.deepEqual(
		likelyDuplicates(home('Asha', { phone: null }), [home('Tara', { phone: null })]),
		[],
	);
});

test('an edit warns only of a likeness that it brings about', () => {
	const opened = home('Sita Devi');
	const namesakes = [home('Sita Devi', { phone: '9000000001' })];
	const count = (change) => likelyDuplicates({ ...opened, ...change }, namesakes, opened).length;
	assert.deepEqual([count({ landAcres: 3 }), count({ phone: '9000000001' })], [0, 1]);
});

test("today's households come first, and the rest by name", () => {
	const names = ['Tola 10', 'birsa', 'Tola २', 'Asha'];
	const sorted = sortHouseholds(
		[...names.map((name) => home(name)), home('Zoya', { registeredOn: TODAY })],
		TODAY,
	);
	assert.deepEqual(
		sorted.map(({ headName }) => headName),
		['Zoya', 'Asha', 'birsa', 'Tola २', 'Tola 10'],
	);
});

test('a household shows the most urgent state of itself and its members', () => {
	const household = home('Sita Devi', { syncState: 'synced' });
	const stranger = { record: aMember(home('Gita Devi')), syncState: 'conflict' };
	const stateWith = (...states) =>
		familySyncState(household, [
			stranger,
			...states.map((syncState) => ({ record: aMember(household), syncState })),
		]);
	assert.deepEqual(
		[stateWith(), stateWith('pending'), stateWith('pending', 'rejected')],
		['synced', 'pending', 'rejected'],
	);
});

test('each hamlet is offered once, the most used first', () => {
	const typed = ['Nadi Par', 'Upar Tola', null, 'upartola'];
	assert.deepEqual(hamletsOf(typed.map((hamlet) => ({ hamlet }))), ['Upar Tola', 'Nadi Par']);
});

test("a new household's head takes its name, and a blank member is left out", () => {
	const members = [{ isHead: true, birthYear: '40' }, { name: '' }, { name: 'Gita' }];
	const household = home('Sita Devi', { members });
	const joining = joiningMembers(household, TODAY);
	assert.deepEqual(
		joining.map(({ path, record }) => [path, record.name, record.relation, record.householdId]),
		[
			['members.0', 'Sita Devi', 'head', household.id],
			['members.2', 'Gita', undefined, household.id],
		],
	);
});

test('a new spelling of the head renames her as a member too, and a new head does not', () => {
	const opened = home('Sita Devi');
	const wanted = (headName, renameHead) =>
		headRenaming({ headName, renameHead }, opened, [aMember(opened)])?.isWanted;
	assert.deepEqual(
		[wanted('Seeta Devi'), wanted('Mohan Ram'), wanted('Sita Devi ')],
		[true, false, undefined],
	);
	assert.deepEqual([wanted('Seeta Devi', false), wanted('Mohan Ram', true)], [false, true]);
});

test("a sex is offered only for the head's spouse", () => {
	const withHead = (sex) => [{ isHead: true, sex }];
	assert.equal(likelySex('spouse', withHead('m')), 'f');
	assert.equal(likelySex('child', withHead('m')), undefined);
	assert.equal(likelySex('spouse', withHead('other')), undefined);
});

test("a member's moves change only those collectives, and keep who has joined them since", () => {
	const [left, joined, kept] = [['her', 'a'], ['b'], ['her']].map((memberIds, id) => ({
		id,
		memberIds,
	}));
	const all = [left, joined, kept];
	assert.equal(movesTo(all, 'her', [left.id, kept.id]), null);

	const moves = movesTo(all, 'her', [joined.id, kept.id]);
	assert.deepEqual(joinedIds(all, 'her', moves), [joined.id, kept.id]);
	const later = [left, { ...joined, memberIds: ['b', 'new'] }, kept];
	const lists = movedCollectives(later, 'her', moves).map(({ record }) => record.memberIds);
	assert.deepEqual(lists, [['a'], ['b', 'new', 'her']]);
});
