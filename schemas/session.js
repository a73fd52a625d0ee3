import * as field from './fields.js';

export const session = {
	name: 'session',
	fields: {
		kind: field.choice('sessionKind', ['attendance', 'enterprise_school']),
		date: field.date(),
		topic: field.shortText(),
		facilitator: field.name(),
		groupId: field.reference(() => ['collective', 'cohort']),
		presentMemberIds: field.memberList(1, 'no_attendees'),
	},
};
