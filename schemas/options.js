/** The options of a pick list or of a question's choices. */
import { z } from 'zod';

import { codeFrom } from '../lib/codes.js';
import { searchKey } from '../lib/text.js';
import * as field from './fields.js';

const MAX_OPTIONS = 200;

/** A text in both languages. English stands in for missing Hindi. */
export const labelSchema = z
	.object(
		field.shapeOf({ en: field.shortText(), hi: field.optional(field.shortText()) }),
		field.orRequired('invalid_value'),
	)
	.transform(({ en, hi }) => ({ en, hi: hi ?? en }));

const optionSchema = z.object(
	{
		code: z
			.string('option_code')
			.regex(/^[a-z\d]\w{0,39}$/i, 'option_code')
			.nullish(),
		label: labelSchema,
		hidden: z.boolean('invalid_value').optional(),
	},
	'invalid_value',
);

const DISTINCT_PARTS = [
	[['code'], ({ code }) => code],
	[['label', 'en'], ({ label }) => searchKey(label.en)],
	[['label', 'hi'], ({ label }) => searchKey(label.hi)],
];

function reportRepeats(options, context) {
	for (const [path, keyOf] of DISTINCT_PARTS) {
		const index = options.map(keyOf).findIndex((key, at, keys) => key && keys.indexOf(key) < at);
		if (index < 0) continue;
		context.addIssue({ code: 'custom', message: 'option_repeated', path: [index, ...path] });
		return;
	}
}

/** A whole list, in its order. An option with no code is new, and the server gives it one. */
export const optionsSchema = z
	.array(optionSchema, 'no_options')
	.max(MAX_OPTIONS, 'too_many_options')
	.pipe(
		z
			.any()
			.refine((options) => options.some(({ hidden }) => !hidden), 'no_options')
			.superRefine(reportRepeats),
	);

/** The code of each option: its own, or for a new one a code made from its English label. */
export function optionCodes(options) {
	const codes = options.map(({ code }) => code);
	options.forEach(({ label }, index) => (codes[index] ??= codeFrom(label.en, codes, 'option')));
	return codes;
}
