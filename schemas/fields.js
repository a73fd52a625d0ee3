/**
 * The kinds of field that records are made of. A field is `{ kind, schema(rules), ... }`:
 * `kind` tells screens, SQL and exports how to treat it, and `schema` turns what was typed
 * into a clean value or an issue whose message is an error code.
 */
import { z } from 'zod';

import { LIMITS } from '../constants/limits.js';
import { unique } from '../lib/collections.js';
import { isDate, isMonth, monthOfDate } from '../lib/dates.js';
import { readNumber, readPhone } from '../lib/numbers.js';
import { tidyLine, tidyText } from '../lib/text.js';

/** Zod options that report `required` for a blank and the given code for a wrong type. */
export const orRequired = (code) => ({
	error: (issue) => (issue.input == null || issue.input === '' ? 'required' : code),
});

const LETTER_OR_DIGIT = /[\w\u0900-\u097f]/;

function isBlank(value) {
	if (typeof value !== 'string') return value == null;
	// The first test is a fast path: most values need no `tidyLine`.
	return !LETTER_OR_DIGIT.test(value) && tidyLine(value) === '';
}

const typed = (read, schema) =>
	z.preprocess((value) => {
		if (typeof value !== 'string') return value;
		return isBlank(value) ? null : read(value);
	}, schema);

const string = () => z.string(orRequired('invalid_value'));

/** An id, in lower case as PostgreSQL returns it. */
export const idSchema = z.guid(orRequired('invalid_id')).toLowerCase();

/** Lets a field be left blank, which is stored as null. */
export const optional = (field) => ({
	...field,
	optional: true,
	schema: (rules) =>
		z
			.preprocess((value) => (isBlank(value) ? null : value), field.schema(rules).nullable())
			.default(null),
});

export const name = () => {
	const { min, max } = LIMITS.nameLength;
	const fits = ({ length }) => length >= min && length <= max;
	return {
		kind: 'text',
		schema: () =>
			typed(
				tidyLine,
				string().refine((text) => fits([...text]), 'name_length'),
			),
	};
};

export const shortText = () => ({
	kind: 'text',
	schema: () => typed(tidyLine, string().max(LIMITS.shortTextLength, 'line_too_long')),
});

export const longText = () => ({
	kind: 'longText',
	schema: () => typed(tidyText, string().max(LIMITS.longTextLength, 'text_too_long')),
});

export const phone = () => ({
	kind: 'phone',
	schema: () => z.string('phone_format').transform(readPhone).pipe(z.string('phone_format')),
});

const numberWhere = (holds, code) =>
	typed(readNumber, z.number(orRequired('not_a_number')).refine(holds, code));

const wholeBetween = (min, max, code) =>
	numberWhere((value) => Number.isInteger(value) && value >= min && value <= max, code);

export const decimal = (min, max, code) => ({
	kind: 'decimal',
	schema: () => numberWhere((value) => value >= min && value <= max, code),
});

export const count = () => ({
	kind: 'count',
	schema: () => wholeBetween(0, LIMITS.count, 'count_range'),
});

export const birthYear = () => ({
	kind: 'year',
	schema: ({ today }) =>
		wholeBetween(LIMITS.firstYear, Number(today.slice(0, 4)), 'birth_year_range'),
});

export const money = () => ({
	kind: 'money',
	schema: () =>
		decimal(0, LIMITS.rupees, 'money_range')
			.schema()
			.refine((value) => Number(value.toFixed(2)) === value, 'money_decimals'),
});

export const flag = () => ({ kind: 'flag', schema: () => z.boolean(orRequired('invalid_value')) });

/** One of a fixed set of codes, named in `records.choices.<set>`. */
export const choice = (set, choices) => ({
	kind: 'choice',
	set,
	choices,
	schema: () => z.enum(choices, orRequired('unknown_option')),
});

/** Accepts the code of any of the options, hidden ones too. */
export const oneOf = (options) =>
	z.enum(
		options.map(({ code }) => code),
		orRequired('unknown_option'),
	);

/** One option of a pick list in the project's settings. */
export const option = (list) => ({
	kind: 'option',
	list,
	schema: ({ lists }) => oneOf(lists[list]),
});

/** Any day on the calendar. */
export const dateSchema = string().refine(
	(text) => isDate(text) && text >= String(LIMITS.firstYear),
	{ error: 'date_format', abort: true },
);

/** A day that is not in the future. */
export const date = () => ({
	kind: 'date',
	schema: ({ today }) => dateSchema.refine((text) => text <= today, 'date_in_future'),
});

export const month = () => ({
	kind: 'month',
	schema: ({ today, activeFrom }) =>
		string()
			.refine(isMonth, { error: 'month_format', abort: true })
			.refine((text) => text <= monthOfDate(today), 'month_in_future')
			.refine((text) => text >= monthOfDate(activeFrom), 'month_before_start'),
});

/** The id of another record. `to(record)` lists the entities that it may belong to. */
export const reference = (to) => ({ kind: 'reference', to, schema: () => idSchema });

export const memberList = (min, code) => ({
	kind: 'memberList',
	to: () => ['member'],
	schema: () =>
		z
			.array(idSchema, code)
			.max(LIMITS.memberList, 'too_many_members')
			.transform(unique)
			.refine((ids) => ids.length >= min, code),
});

export const latitude = () => decimal(-90, 90, 'invalid_location');
export const longitude = () => decimal(-180, 180, 'invalid_location');

export const location = () => ({
	kind: 'location',
	schema: () =>
		z.object(
			{
				lat: latitude().schema(),
				lng: longitude().schema(),
				accuracy: z.number('invalid_location').min(0, 'invalid_location').nullish(),
			},
			'invalid_location',
		),
});

export const photos = () => ({
	kind: 'photos',
	schema: () =>
		z
			.array(string().regex(/^[\w-]{1,64}\.(jpe?g|png|webp)$/, 'photo_name'), 'invalid_value')
			.max(LIMITS.storyPhotos, 'too_many_photos')
			.transform(unique)
			.default([]),
});

/** The zod shape of a set of fields. */
export const shapeOf = (fields, rules) =>
	Object.fromEntries(Object.entries(fields).map(([key, field]) => [key, field.schema(rules)]));
