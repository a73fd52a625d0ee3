/** Valid records as a phone sends them, for tests, benchmarks and the sample project. */
import { randomUUID } from 'node:crypto';

import { entryId } from '../schemas/entry.js';

const DAY = '2025-04-15';

const register = (villageId, fields) => ({
	id: randomUUID(),
	villageId,
	status: 'active',
	...fields,
});
const activity = (villageId, fields) =>
	register(villageId, { reviewState: 'submitted', ...fields });

export const aHousehold = (villageId, fields) =>
	register(villageId, {
		headName: 'Sita Devi',
		category: 'sc',
		landAcres: 2,
		registeredOn: DAY,
		...fields,
	});

export const aMember = (household, fields) =>
	register(household.villageId, {
		householdId: household.id,
		name: household.headName,
		sex: 'f',
		birthYear: 1985,
		relation: 'head',
		isTechnician: false,
		isEntrepreneur: false,
		registeredOn: household.registeredOn,
		...fields,
	});

const idsOf = (members) => members.map(({ id }) => id);

export const aCollective = (members, fields) =>
	register(members[0].villageId, {
		name: 'Ujala Mahila Samuh',
		type: 'shg',
		formedOn: DAY,
		bankLinked: false,
		memberIds: idsOf(members),
		...fields,
	});

export const aCohort = (members, fields) =>
	register(members[0].villageId, { name: 'First batch', memberIds: idsOf(members), ...fields });

const VALUES = {
	collective_progress: { meetingsHeld: 4, savingsTotal: 12000, loansOutstanding: 3000 },
	technician: { status: 'active', trade: 'tailoring', incomeBand: 'from_2000', trainingsDone: 1 },
	program_household: { kitchen_garden: true },
};

/** `fields.values` are laid over a valid set of the tool's values. */
export const anEntry = (toolCode, subject, month, fields) =>
	activity(subject.villageId, {
		id: entryId(toolCode, subject.id, month),
		toolCode,
		subjectId: subject.id,
		month,
		...fields,
		values: { ...VALUES[toolCode], ...fields?.values },
	});

export const aSession = (group, fields) =>
	activity(group.villageId, {
		kind: 'attendance',
		date: DAY,
		topic: 'Keeping the books',
		facilitator: 'Anita Toppo',
		groupId: group.id,
		presentMemberIds: group.memberIds,
		...fields,
	});

export const aMeeting = (villageId, fields) =>
	activity(villageId, {
		date: DAY,
		menCount: 4,
		womenCount: 6,
		issues: 'The hand pump is broken.',
		actions: 'Write to the panchayat.',
		...fields,
	});

export const anEvent = (villageId, fields) =>
	activity(villageId, {
		type: 'training',
		date: DAY,
		place: 'Panchayat hall',
		femaleCount: 30,
		maleCount: 10,
		summary: 'A day on goat care.',
		...fields,
	});

export const aStory = (household, fields) =>
	activity(household.villageId, {
		date: DAY,
		title: 'A shop of her own',
		body: 'She opened a shop with a loan from her group.',
		linkedType: 'household',
		linkedId: household.id,
		photoPaths: [],
		consent: true,
		...fields,
	});

/** One change of a push. Its base is the record's updatedAt, if it has one. */
export const aChange = (entity, record, fields) => ({
	changeId: randomUUID(),
	entity,
	baseUpdatedAt: record.updatedAt ?? null,
	record,
	...fields,
});

/** A household whose five members make up a collective, with the changes that push them all. */
export function aGroup(villageId, fields) {
	const household = aHousehold(villageId);
	const members = ['Sita Devi', 'Gita Devi', 'Rita Kumari', 'Mina Kumari', 'Lalita Devi'].map(
		(name, index) => aMember(household, { name, relation: index === 0 ? 'head' : 'sibling' }),
	);
	const collective = aCollective(members, fields);
	const changes = [
		aChange('household', household),
		...members.map((member) => aChange('member', member)),
		aChange('collective', collective),
	];
	return { household, members, collective, changes };
}
