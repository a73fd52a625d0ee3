/**
 * Turns a formula into a typed tree, or refuses it. A node has a `type` and is one of
 * `{ literal }`, `{ field }`, `{ operation, operands }` and
 * `{ aggregate, source, window?, value?, condition? }`.
 */
import { tidyLine } from '../../lib/text.js';
import { AGGREGATES, BINARY, FUNCTIONS, UNARY, WINDOWS } from './language.js';
import { SOURCES } from './sources.js';
import { badFormula, parseSyntax, placeOf } from './syntax.js';

const PLAIN_NUMBER = /^\d{0,15}(\.\d{0,15})?$/;

const refuseAt = (node, code, params) => badFormula(code, { ...placeOf(node), ...params });
const refuseWord = (code, word, known) => badFormula(code, { word, known: [...known].join(', ') });
const nameOf = (node) => node.name ?? node.callee?.name;
const apply = (operation, operands) => ({ type: operation.gives, operation, operands });

function readAs(type, node, context) {
	const read = readNode(node, context);
	if (type !== 'any' && read.type !== type) throw refuseAt(node, `formula_needs_${type}`);
	return read;
}

function argumentsOf(call, least, most = least) {
	const { length } = call.arguments;
	if (length >= least && length <= most) return call.arguments;
	const code = length < least ? 'formula_too_few_parts' : 'formula_too_many_parts';
	throw refuseAt(call, code, { word: nameOf(call), limit: length < least ? least : most });
}

function readLiteral(node) {
	const { value, raw } = node;
	if (typeof value === 'string') return { type: 'text', literal: tidyLine(value) };
	if (typeof value === 'boolean') return { type: 'condition', literal: value };
	if (!PLAIN_NUMBER.test(raw)) throw refuseAt(node, 'formula_syntax');
	return { type: 'number', literal: value };
}

function readField({ name }, { fields }) {
	if (!fields) throw refuseWord('formula_loose_word', name, AGGREGATES.keys());
	if (!fields.has(name)) throw refuseWord('formula_unknown_field', name, fields.keys());
	return { type: fields.get(name).type, field: fields.get(name) };
}

/** A misspelt code would match nothing and report 0, so it is refused. */
function checkCode({ field }, { literal }, { lists }) {
	const codes = field?.codes ?? lists?.[field?.list]?.map(({ code }) => code);
	if (codes && literal !== undefined && !codes.includes(literal)) {
		throw refuseWord('formula_unknown_option', literal, codes);
	}
}

function readEquality(operation, node, context) {
	const sides = [node.left, node.right].filter(({ raw }) => raw !== 'null');
	const [a, b] = sides.map((side) => readNode(side, context));
	if (sides.length === 1) return apply(operation.withNull, [a]);
	if (!a || a.type !== b.type) throw refuseAt(node, 'formula_mismatch');
	checkCode(a, b, context);
	checkCode(b, a, context);
	return apply(operation, [a, b]);
}

function readOperation(operation, node, operands, context) {
	if (!operation) throw refuseWord('formula_unknown_sign', node.operator, [...BINARY.keys(), '!']);
	if (operation.withNull) return readEquality(operation, node, context);
	return apply(
		operation,
		operands.map((operand) => readAs(operation.takes, operand, context)),
	);
}

function readSourceName(node, suits = () => true) {
	const known = [...SOURCES.values()].filter(suits).map(({ name }) => name);
	if (known.includes(node.name)) return SOURCES.get(node.name);
	throw refuseWord('formula_unknown_source', nameOf(node) ?? placeOf(node).near, known);
}

function readSource(node) {
	const window = node.callee?.name;
	if (!window) return { source: readSourceName(node) };
	if (!WINDOWS.has(window)) throw refuseWord('formula_unknown_function', window, WINDOWS.keys());
	const [inner] = argumentsOf(node, 1);
	return { window, source: readSourceName(inner, WINDOWS.get(window).suits) };
}

function readAggregate(aggregate, call, context) {
	if (context.fields) throw refuseAt(call, 'formula_nested', { word: nameOf(call) });
	const needed = aggregate.takes ? 2 : 1;
	const parts = argumentsOf(call, needed, needed + 1);
	const { source, window } = readSource(parts[0]);
	const inside = { ...context, fields: source.fields(context.questions) };
	return {
		type: 'number',
		aggregate,
		source,
		window,
		value: aggregate.takes && readAs(aggregate.takes, parts[1], inside),
		condition: parts[needed] && readAs('condition', parts[needed], inside),
	};
}

function readCall(call, context) {
	const name = nameOf(call);
	if (!name) throw refuseAt(call, 'formula_syntax');
	if (AGGREGATES.has(name)) return readAggregate(AGGREGATES.get(name), call, context);
	if (!FUNCTIONS.has(name)) {
		throw refuseWord('formula_unknown_function', name, [...AGGREGATES.keys(), ...FUNCTIONS.keys()]);
	}
	return readOperation(FUNCTIONS.get(name), call, argumentsOf(call, 1), context);
}

function readNode(node, context) {
	switch (node.type) {
		case 'Literal':
			return readLiteral(node);
		case 'Identifier':
			return readField(node, context);
		case 'UnaryExpression':
			return readOperation(UNARY.get(node.operator), node, [node.argument], context);
		case 'BinaryExpression':
			return readOperation(BINARY.get(node.operator), node, [node.left, node.right], context);
		case 'CallExpression':
			return readCall(node, context);
		default:
			throw refuseAt(node, 'formula_syntax');
	}
}

/**
 * The typed tree of a formula that is sure to run. Anything else is a 400 on the field
 * `formula` that names the unknown word or the place. Pure.
 *
 * @param {object[]} questions the project's household questions, as in `rulesFor`
 * @param {object} [lists] the project's pick lists, to check the codes that the formula names
 */
export const checkFormula = (formula, questions, lists) =>
	readAs('number', parseSyntax(formula), { questions, lists });
