import { z } from 'zod';

import { unique } from '../lib/collections.js';
import * as field from './fields.js';

export const GROUPINGS = ['month', 'village', 'collective_type'];

export const templateSchema = z.object(
	{
		...field.shapeOf({
			name: field.name(),
			nameHi: field.optional(field.name()),
			groupBy: field.choice('groupBy', GROUPINGS),
		}),
		indicatorCodes: z
			.array(z.string('unknown_indicator'), 'no_indicators')
			.min(1, 'no_indicators')
			.transform(unique),
	},
	'invalid_value',
);
