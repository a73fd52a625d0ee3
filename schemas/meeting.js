import * as field from './fields.js';

export const meeting = {
	name: 'meeting',
	fields: {
		date: field.date(),
		menCount: field.count(),
		womenCount: field.count(),
		issues: field.optional(field.longText()),
		actions: field.optional(field.longText()),
	},
};
