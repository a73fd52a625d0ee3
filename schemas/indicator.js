import { z } from 'zod';

import { tidyText } from '../lib/text.js';
import { QUESTION_TYPES } from './entry.js';
import * as field from './fields.js';
import { labelSchema, optionsSchema } from './options.js';

export const INDICATOR_LEVELS = ['performance', 'intermediate_outcome'];
const MAX_TARGET = 10 ** 15 - 1;

const questionOfType = (type) =>
	z.object({
		type: z.literal(type),
		label: labelSchema,
		...(type === 'choice' && { options: optionsSchema }),
	});

/** The server checks what the formula says, since that depends on the project's questions. */
export const indicatorSchema = z.object(
	{
		code: z
			.string(field.orRequired('code_format'))
			.trim()
			.regex(/^[a-z]\w{0,59}$/i, 'code_format'),
		...field.shapeOf({
			name: field.name(),
			nameHi: field.optional(field.name()),
			level: field.choice('level', INDICATOR_LEVELS),
			target: field.optional(field.decimal(0, MAX_TARGET, 'target_range')),
		}),
		formula: z.string(field.orRequired('invalid_value')).overwrite(tidyText).min(1, 'required'),
		unit: field
			.optional(field.shortText())
			.schema()
			.transform((unit) => unit ?? ''),
		question: z
			.discriminatedUnion('type', QUESTION_TYPES.map(questionOfType), 'unknown_option')
			.nullable()
			.default(null),
	},
	'invalid_value',
);
