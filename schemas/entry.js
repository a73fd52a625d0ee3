import { v5, validate } from 'uuid';
import { z } from 'zod';

import { LIMITS } from '../constants/limits.js';
import * as field from './fields.js';

/** The monthly tools: whom an entry is about and what it holds. */
export const TOOLS = {
	collective_progress: {
		subject: 'collective',
		fields: () => ({
			meetingsHeld: field.count(),
			savingsTotal: field.money(),
			loansOutstanding: field.money(),
			grading: field.optional(field.option('grades')),
		}),
	},
	technician: {
		subject: 'member',
		fields: () => ({
			status: field.choice('technicianStatus', ['in_training', 'active', 'paused', 'stopped']),
			trade: field.option('trades'),
			incomeBand: field.option('incomeBands'),
			trainingsDone: field.count(),
		}),
	},
	program_household: {
		subject: 'household',
		fields: ({ questions }) =>
			Object.fromEntries(questions.map((question) => [question.code, answerField(question)])),
	},
};

const ANSWER_KINDS = {
	yes_no: field.flag,
	number: () => field.decimal(0, LIMITS.rupees, 'answer_range'),
	choice: ({ options }) => ({ kind: 'option', options, schema: () => field.oneOf(options) }),
};

/** The types that a household question can have. */
export const QUESTION_TYPES = Object.keys(ANSWER_KINDS);

// Each answer is optional, because an offline phone may not know the newest questions.
const answerField = (question) => ({
	...field.optional(ANSWER_KINDS[question.type](question)),
	label: question.label,
	hidden: !question.asked,
});

/**
 * The fields of a tool's `values`. A household question brings its own `label` and `options`,
 * and is `hidden` once the active template no longer asks it.
 */
export const valueFields = (toolCode, rules) => TOOLS[toolCode].fields(rules);

/** The id that every phone gives to the same tool, subject and month. */
export const entryId = (toolCode, subjectId, month) => v5(`${toolCode}:${month}`, subjectId);

const withoutBlanks = (values) =>
	Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));

const valuesSchema = (toolCode, rules) =>
	z
		.strictObject(field.shapeOf(valueFields(toolCode, rules), rules), {
			error: ({ code }) => (code === 'unrecognized_keys' ? 'unknown_question' : 'required'),
		})
		.transform(withoutBlanks)
		.refine((values) => rules.allowEmptyValues || Object.keys(values).length > 0, 'no_answers');

export const entry = {
	name: 'entry',
	parent: 'subjectId',
	monthOf: ({ month }) => month,
	fields: {
		toolCode: field.choice('toolCode', Object.keys(TOOLS)),
		subjectId: field.reference(({ toolCode }) => [TOOLS[toolCode].subject]),
		month: field.month(),
		values: { kind: 'values', schema: () => z.unknown() },
	},
	narrow: (schema, rules) =>
		z.discriminatedUnion(
			'toolCode',
			Object.keys(TOOLS).map((code) =>
				schema.extend({ toolCode: z.literal(code), values: valuesSchema(code, rules) }),
			),
			'unknown_option',
		),
	checks: [
		{
			field: 'id',
			code: 'entry_id',
			holds: ({ id, toolCode, subjectId, month }) =>
				validate(subjectId) && id === entryId(toolCode, subjectId, month),
		},
	],
};
