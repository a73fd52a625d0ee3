import { LIMITS } from '../constants/limits.js';
import * as field from './fields.js';

export const household = {
	name: 'household',
	fields: {
		headName: field.name(),
		category: field.option('categories'),
		phone: field.optional(field.phone()),
		landAcres: field.decimal(0, LIMITS.landAcres, 'land_range'),
		hamlet: field.optional(field.shortText()),
		lat: field.optional(field.latitude()),
		lng: field.optional(field.longitude()),
		registeredOn: field.date(),
	},
	checks: [
		{
			field: 'lat',
			code: 'invalid_location',
			holds: ({ lat, lng }) => (lat === null) === (lng === null),
		},
	],
};
