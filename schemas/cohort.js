import * as field from './fields.js';

export const cohort = {
	name: 'cohort',
	fields: {
		name: field.name(),
		memberIds: field.memberList(1, 'no_members'),
	},
};
