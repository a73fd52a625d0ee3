/** A small project whose figures for April to June 2025 can be worked out on paper. */
import {
	aCohort,
	aCollective,
	aGroup,
	aHousehold,
	aMeeting,
	aMember,
	anEntry,
	anEvent,
	aSession,
	aStory,
} from '../../../dev/records.js';
import { saveAll, saveApproved, saveReviewed } from './figures.js';

export const QUARTER = '2025-04..2025-06';

const all = (entity, records) => records.map((record) => [entity, record]);
const present = (...members) => members.map(({ id }) => id);

function registersOf(villageId) {
	const early = { registeredOn: '2025-01-10' };
	const homes = [
		aHousehold(villageId, { ...early, landAcres: 1 }),
		aHousehold(villageId, { ...early, landAcres: 1, category: 'st' }),
		aHousehold(villageId, { registeredOn: '2025-06-30', landAcres: 5.5 }),
		aHousehold(villageId, { registeredOn: '2025-07-01' }),
	];
	const goneHome = aHousehold(villageId, { ...early, status: 'retired' });
	const both = { isEntrepreneur: true, isTechnician: true };
	const people = {
		asha: aMember(homes[0], { isEntrepreneur: true }),
		bina: aMember(homes[0], { ...both, birthYear: 2000 }),
		chand: aMember(homes[0], { ...both, sex: 'm' }),
		devi: aMember(homes[1], both),
		esha: aMember(homes[1]),
		farida: aMember(homes[2]),
		retired: aMember(homes[1], { ...both, status: 'retired' }),
		ofGoneHome: aMember(goneHome, both),
	};
	const everyone = Object.values(people);
	const group = (members, fields) => aCollective(members, { formedOn: '2025-01-15', ...fields });
	const linked = (bankLinkedOn) => ({ bankLinked: true, bankLinkedOn });
	const five = everyone.slice(0, 5);
	const groups = [
		group(everyone, linked('2025-05-31')),
		group(five, linked('2025-07-01')),
		group(five, { type: 'cig' }),
		group(five, { type: 'cig', formedOn: '2025-06-01' }),
		group(five, { type: 'jlg', formedOn: '2025-07-01' }),
	];
	const goneGroup = group(five, { ...linked('2025-02-01'), status: 'retired' });
	return { villageId, homes, goneHome, people, groups, goneGroup, cohort: aCohort(everyone) };
}

function entriesOf({ homes, goneHome, people, groups, goneGroup }) {
	const progress = (group, month, meetingsHeld, savingsTotal, loansOutstanding) =>
		anEntry('collective_progress', group, month, {
			values: { meetingsHeld, savingsTotal, loansOutstanding },
		});
	const work = (name, month, status) =>
		anEntry('technician', people[name], month, { values: { status } });
	const visit = (home, month, values) => anEntry('program_household', home, month, { values });
	return [
		progress(groups[0], '2025-04', 4, 10_000, 900),
		progress(groups[0], '2025-06', 3, 12_000.5, 700),
		progress(groups[1], '2025-05', 2, 6000, 0),
		progress(groups[2], '2025-04', 1, 2999.5, 50),
		progress(goneGroup, '2025-06', 99, 99_000, 99_000),
		...['asha', 'bina', 'chand', 'retired', 'ofGoneHome'].map((name) =>
			work(name, '2025-06', 'active'),
		),
		work('devi', '2025-05', 'active'),
		work('devi', '2025-06', 'paused'),
		visit(homes[0], '2025-04', { kitchen_garden: false, household_income: 1, livestock_kept: 50 }),
		visit(homes[0], '2025-06', {
			enough_food: true,
			woman_used_account: false,
			money_decisions: 'both',
			household_income: 9000,
		}),
		visit(homes[1], '2025-05', {
			enough_food: false,
			money_decisions: 'man',
			household_income: 4000,
			livestock_kept: 5,
		}),
		visit(homes[2], '2025-06', {
			kitchen_garden: false,
			money_decisions: 'man',
			livestock_kept: 0,
		}),
		visit(goneHome, '2025-06', { enough_food: true, household_income: 99_000 }),
	];
}

function gatheringsOf({ villageId, homes, people, groups, cohort }) {
	const { asha, bina, chand, devi, retired, ofGoneHome } = people;
	return [
		...all('session', [
			aSession(groups[0], { date: '2025-04-01', presentMemberIds: present(asha, bina, retired) }),
			aSession(groups[2], { date: '2025-05-10', presentMemberIds: present(asha) }),
			aSession(cohort, {
				kind: 'enterprise_school',
				date: '2025-06-30',
				presentMemberIds: present(asha, chand, devi, ofGoneHome),
			}),
		]),
		['meeting', aMeeting(villageId, { date: '2025-04-30', menCount: 4, womenCount: 6 })],
		['meeting', aMeeting(villageId, { date: '2025-06-01', menCount: 21, womenCount: 9 })],
		['event', anEvent(villageId, { femaleCount: 30, maleCount: 12 })],
		['story', aStory(homes[0])],
	];
}

/** One activity of every tool, any of which would change a figure if it counted. */
function oneOfEach({ home, member, group }, date) {
	const month = date.slice(0, 7);
	return [
		...all('entry', [
			anEntry('collective_progress', group, month),
			anEntry('technician', member, month),
			anEntry('program_household', home, month),
		]),
		['session', aSession(group, { date, kind: 'enterprise_school' })],
		['meeting', aMeeting(home.villageId, { date })],
		['event', anEvent(home.villageId, { date })],
		['story', aStory(home, { date })],
	];
}

async function addUncounted(admin, { homes, people, groups }) {
	const about = (home, name, group) => ({
		home: homes[home],
		member: people[name],
		group: groups[group],
	});
	await saveAll(admin, oneOfEach(about(1, 'esha', 1), '2025-06-15'));
	await saveReviewed(admin, ['approve', 'return'], oneOfEach(about(3, 'asha', 2), '2025-05-15'));
	await saveReviewed(admin, ['approve', 'retire'], oneOfEach(about(3, 'asha', 3), '2025-04-15'));
	await saveApproved(admin, oneOfEach(about(3, 'devi', 3), '2025-03-31'));
	await saveApproved(admin, oneOfEach(about(0, 'devi', 0), '2025-07-01'));
}

async function addOtherVillage(admin, villageId) {
	const { household, members, collective, changes } = aGroup(villageId);
	members[0].isEntrepreneur = true;
	await admin.push(changes);
	await saveApproved(
		admin,
		oneOfEach({ home: household, member: members[0], group: collective }, '2025-06-15'),
	);
}

/**
 * A test project with the quarter's records in its first village, among submitted, returned and
 * retired ones, ones just outside the quarter, and a second village's.
 */
export async function createQuarter(server) {
	const made = await server.newProject({ activeFrom: '2025-01-01' });
	const { admin, villages } = made;
	const registers = registersOf(villages[0].id);
	await saveAll(admin, [
		...all('household', [...registers.homes, registers.goneHome]),
		...all('member', Object.values(registers.people)),
		...all('collective', [...registers.groups, registers.goneGroup]),
		['cohort', registers.cohort],
	]);
	await saveApproved(admin, [...all('entry', entriesOf(registers)), ...gatheringsOf(registers)]);
	await addUncounted(admin, registers);
	await addOtherVillage(admin, villages[1].id);
	return made;
}
