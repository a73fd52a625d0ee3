/**
 * The operations of the formula language. Each `takes` operands of one type, `gives` a type
 * and has its `sql`. Those with `compute` can also combine finished aggregates.
 */
const arithmetic = (sql, compute) => ({ takes: 'number', gives: 'number', sql, compute });
const logic = (sql) => ({ takes: 'condition', gives: 'condition', sql });
const infix = (sign) => (a, b) => `(${a} ${sign} ${b})`;
const order = (sign) => ({ takes: 'number', gives: 'condition', sql: infix(sign) });

// As numeric, a product cannot overflow and a quotient keeps its fraction.
const exact = (sign) => (a, b) => infix(sign)(`${a}::numeric`, b);
const unlessBlank =
	(compute) =>
	(...values) =>
		values.includes(null) ? null : compute(...values);

const equality = (sign, blankTest) => ({
	gives: 'condition',
	sql: infix(sign),
	withNull: { gives: 'condition', sql: (a) => `(${a} ${blankTest})` },
});
const EQUAL = equality('=', 'IS NULL');
const UNEQUAL = equality('<>', 'IS NOT NULL');

const byName = (table) => new Map(Object.entries(table));

export const BINARY = byName({
	'+': arithmetic(
		exact('+'),
		unlessBlank((a, b) => a + b),
	),
	'-': arithmetic(
		exact('-'),
		unlessBlank((a, b) => a - b),
	),
	'*': arithmetic(
		exact('*'),
		unlessBlank((a, b) => a * b),
	),
	'/': arithmetic(
		(a, b) => exact('/')(a, `nullif(${b}, 0)`),
		unlessBlank((a, b) => a / b),
	),
	'<': order('<'),
	'<=': order('<='),
	'>': order('>'),
	'>=': order('>='),
	'==': EQUAL,
	'===': EQUAL,
	'!=': UNEQUAL,
	'!==': UNEQUAL,
	'&&': logic(infix('AND')),
	'||': logic(infix('OR')),
});

export const UNARY = byName({
	'-': arithmetic(
		(a) => `(- ${a})`,
		unlessBlank((a) => -a),
	),
	'!': logic((a) => `(NOT ${a})`),
});

export const FUNCTIONS = byName({
	orZero: arithmetic(
		(a) => `coalesce(${a}, 0)`,
		(a) => a ?? 0,
	),
});

const countOf = ({ filter, weight }) =>
	weight ? `coalesce(sum(${weight}) ${filter}, 0)` : `count(*) ${filter}`;
const sumOf = ({ value, filter, weight }) =>
	`sum(${weight ? `${value} * ${weight}` : value}) ${filter}`;
const builtIn =
	(name) =>
	({ value, filter }) =>
		`${name}(${value}) ${filter}`;

// Records of which none meets the condition add up to 0. Blank answers add up to nothing.
const sumOrNone = (parts) =>
	parts.filter ? `CASE ${countOf(parts)} WHEN 0 THEN 0 ELSE ${sumOf(parts)} END` : sumOf(parts);

function averageOf(parts) {
	if (!parts.weight) return builtIn('avg')(parts);
	const answered = `CASE WHEN ${parts.value} IS NOT NULL THEN 1 END`;
	return `${sumOf(parts)} / ${sumOf({ ...parts, value: answered })}`;
}

/**
 * The functions that turn a source into a number. `sql` gets the `value`, a FILTER clause and,
 * where one row stands for several records, their number as `weight`.
 */
export const AGGREGATES = byName({
	count: { sql: countOf },
	sum: { takes: 'number', sql: sumOrNone },
	avg: { takes: 'number', sql: averageOf },
	min: { takes: 'number', sql: builtIn('min') },
	max: { takes: 'number', sql: builtIn('max') },
	distinct: { takes: 'any', sql: ({ value, filter }) => `count(DISTINCT ${value}) ${filter}` },
});

/** The functions that narrow a source, and the sources that each `suits`. */
export const WINDOWS = byName({
	latest: { suits: ({ toolCode }) => Boolean(toolCode) },
	lastMonth: { suits: ({ since }) => !since },
});
