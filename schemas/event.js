import * as field from './fields.js';

export const event = {
	name: 'event',
	fields: {
		type: field.option('eventTypes'),
		date: field.date(),
		place: field.shortText(),
		femaleCount: field.count(),
		maleCount: field.count(),
		summary: field.optional(field.longText()),
	},
};
