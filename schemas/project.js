import { z } from 'zod';

import * as field from './fields.js';
import { optionsSchema } from './options.js';

/** Abbreviations are refused: IST is India to one system and Israel to another. */
function isTimeZone(timeZone) {
	try {
		new Intl.DateTimeFormat('en-US', { timeZone });
		return timeZone.includes('/') || timeZone === 'UTC';
	} catch {
		return false;
	}
}

/** What a clone does not take from its original. */
export const projectSchema = z.object(
	{ name: field.name().schema(), activeFrom: field.dateSchema },
	'invalid_value',
);

const timeZoneSchema = z
	.string(field.orRequired('unknown_time_zone'))
	.trim()
	.refine(isTimeZone, 'unknown_time_zone');

const settingsSchema = z
	.strictObject(
		{
			timeZone: timeZoneSchema,
			activeTemplateId: field.idSchema,
			lists: z.record(z.string(), optionsSchema, 'invalid_value'),
		},
		'unknown_setting',
	)
	.partial();

/** A project's name and start, with only those settings and pick lists that are to change. */
export const projectChangeSchema = projectSchema.extend({ settings: settingsSchema });
