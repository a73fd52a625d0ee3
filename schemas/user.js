import { z } from 'zod';

import { unique } from '../lib/collections.js';
import { emailSchema, newPasswordSchema, ROLES } from './account.js';
import * as field from './fields.js';

/** A user as an administrator describes her. A blank password sets none. */
export const userSchema = z.object(
	{
		name: field.name().schema(),
		email: emailSchema,
		role: field.choice('role', ROLES).schema(),
		villageIds: z.array(field.idSchema, 'invalid_value').transform(unique).default([]),
		password: z
			.preprocess((typed) => (typed === '' ? null : typed), newPasswordSchema.nullable())
			.default(null),
	},
	'invalid_value',
);
