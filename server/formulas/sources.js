import {
	collectiveFields,
	columnFields,
	entryFields,
	householdFields,
	idField,
	memberFields,
} from './fields.js';

// PostgreSQL drops a LEFT JOIN that no field reads, and few records are retired, so neither of
// these reads a whole register.
const joinHousehold = (id) => `LEFT JOIN households h ON h.id = ${id}`;
const unretired = (table, id) =>
	`NOT EXISTS (SELECT FROM ${table} gone WHERE gone.id = ${id} AND gone.status = 'retired')`;

const joinCollective = (id) => `LEFT JOIN collectives c ON c.id = ${id}`;
const joinMember = (id) => `JOIN members m ON m.id = ${id} ${joinHousehold('m.household_id')}`;
const MEMBER_COUNTS = ["m.status = 'active'", unretired('households', 'm.household_id')];

const sessionFields = () => ({
	sessionId: idField('r.id'),
	groupId: idField('r.group_id'),
	...columnFields('session', 'r', ['kind', 'topic', 'facilitator']),
});

const REGISTERS = {
	households: { table: 'households', since: 'r.registered_on', fields: () => householdFields('r') },
	members: {
		table: 'members',
		since: 'r.registered_on',
		joins: [joinHousehold('r.household_id')],
		conditions: [unretired('households', 'r.household_id')],
		fields: () => memberFields('r'),
	},
	collectives: {
		table: 'collectives',
		since: 'r.formed_on',
		collectiveType: 'r.type',
		fields: () => collectiveFields('r'),
	},
	memberships: {
		table: 'collectives',
		each: 'member_ids',
		since: 'greatest(r.formed_on, m.registered_on)',
		joins: [joinMember('r.member_id')],
		conditions: MEMBER_COUNTS,
		collectiveType: 'r.type',
		fields: () => ({ ...collectiveFields('r'), ...memberFields('m') }),
	},
};

const monthlyTool = (toolCode, subjectFields, source) => ({
	[toolCode]: {
		...source,
		table: 'entries',
		toolCode,
		fields: (questions) => ({ ...entryFields(toolCode, questions), ...subjectFields }),
	},
});

const ACTIVITIES = {
	meetings: {
		table: 'meetings',
		fields: () => columnFields('meeting', 'r', ['menCount', 'womenCount']),
	},
	events: {
		table: 'events',
		fields: () => columnFields('event', 'r', ['type', 'femaleCount', 'maleCount']),
	},
	stories: { table: 'stories', fields: () => columnFields('story', 'r', ['linkedType']) },
	sessions: {
		table: 'sessions',
		joins: [joinCollective('r.group_id')],
		collectiveType: 'c.type',
		fields: sessionFields,
	},
	attendance: {
		table: 'sessions',
		each: 'present_member_ids',
		joins: [joinCollective('r.group_id'), joinMember('r.member_id')],
		conditions: MEMBER_COUNTS,
		collectiveType: 'c.type',
		fields: () => ({ ...sessionFields(), ...memberFields('m') }),
	},
	...monthlyTool('collective_progress', collectiveFields('c'), {
		joins: [joinCollective('r.subject_id')],
		conditions: [unretired('collectives', 'r.subject_id')],
		collectiveType: 'c.type',
	}),
	...monthlyTool('technician', memberFields('m'), {
		joins: [joinMember('r.subject_id')],
		conditions: MEMBER_COUNTS,
	}),
	...monthlyTool('program_household', householdFields('h'), {
		joins: [joinHousehold('r.subject_id')],
		conditions: [unretired('households', 'r.subject_id')],
	}),
};

const complete = (name, source) => ({
	name,
	joins: [],
	conditions: [],
	...source,
	fields: (questions) =>
		new Map(Object.entries({ ...source.fields(questions), villageId: idField('r.village_id') })),
});

/**
 * All that a formula can read, by name. A source is the rows of a `table`, aliased `r`, with
 * `joins`, further `conditions` and `fields(questions)`. It may have:
 * - `since`: for a register, the date from which a row counts;
 * - `toolCode`: for a monthly tool;
 * - `each`: a member list, which gives one row for each `r.member_id`;
 * - `collectiveType`: what a report by collective type groups on.
 */
export const SOURCES = new Map(
	Object.entries({ ...REGISTERS, ...ACTIVITIES }).map(([name, source]) => [
		name,
		complete(name, source),
	]),
);

/** The sources that between them hold every activity once. */
export const ACTIVITY_SOURCES = [...SOURCES.values()].filter(({ since, each }) => !since && !each);
