export default {
	formula_too_long: 'A formula can have at most 1,000 characters.',
	formula_syntax: 'The formula cannot be read at character {{place}}: “{{near}}”.',
	formula_unfinished:
		'The formula ends too soon, at character {{place}}. A bracket, quote or value is missing.',
	formula_unknown_function: '“{{word}}” is not a function that fits here. Use one of: {{known}}.',
	formula_unknown_source: '“{{word}}” is not a source that fits here. Use one of: {{known}}.',
	formula_unknown_field: '“{{word}}” is not a field of this source. Use one of: {{known}}.',
	formula_unknown_option: '“{{word}}” is not an option of this field. Use one of: {{known}}.',
	formula_unknown_sign: 'A formula cannot use “{{word}}”. Use one of: {{known}}',
	formula_loose_word: '“{{word}}” cannot stand alone. Sources and fields go inside: {{known}}.',
	formula_nested: '“{{word}}” at character {{place}} cannot stand inside another count or sum.',
	formula_too_few_parts:
		'Something is missing in the brackets of “{{word}}” at character {{place}}. Parts needed: {{limit}}.',
	formula_too_many_parts:
		'There is too much in the brackets of “{{word}}” at character {{place}}. Parts allowed: {{limit}}.',
	formula_needs_number: 'A number is needed at character {{place}}: “{{near}}”.',
	formula_needs_condition: 'A yes-or-no condition is needed at character {{place}}: “{{near}}”.',
	formula_mismatch: 'Values of different kinds are compared at character {{place}}: “{{near}}”.',
	period_format: 'Write a period as 2026-04..2026-06, or as one month.',
	period_order: 'The first month cannot come after the last.',
	period_too_long: 'A period can have at most 120 months.',
};
