import { LIMITS } from '../constants/limits.js';
import * as field from './fields.js';

export const collective = {
	name: 'collective',
	fields: {
		name: field.name(),
		type: field.choice('collectiveType', ['shg', 'cig', 'jlg']),
		formedOn: field.date(),
		bankLinked: field.flag(),
		bankLinkedOn: field.optional(field.date()),
		memberIds: field.memberList(LIMITS.collectiveMinimum, 'too_few_members'),
	},
	checks: [
		{
			field: 'bankLinkedOn',
			code: 'required',
			holds: ({ bankLinked, bankLinkedOn }) => !bankLinked || bankLinkedOn !== null,
		},
	],
	tidy: (record) => (record.bankLinked ? record : { ...record, bankLinkedOn: null }),
};
