import { Jsep } from 'jsep';

import { LIMITS } from '../../constants/limits.js';
import { tidyLine, toLatinDigits } from '../../lib/text.js';
import { invalid } from '../errors.js';

const EXCERPT_LENGTH = 24;
const LOOKALIKES = {
	'‘': "'",
	'’': "'",
	'“': '"',
	'”': '"',
	'×': '*',
	'÷': '/',
	'−': '-',
	'–': '-',
};

/** The refusal of a formula. */
export const badFormula = (code, params) => invalid(code, { field: 'formula', params });

// Each character becomes exactly one, so a place in the result is that place in what was typed.
const plainly = (formula) =>
	toLatinDigits(formula)
		.replace(/[\s\u200b]/g, ' ')
		.replace(/[^ -~]/g, (character) => LOOKALIKES[character] ?? character);

const placeIn = (text, index) => ({
	place: index + 1,
	near: tidyLine(text.slice(index, index + EXCERPT_LENGTH)),
});

/** Notes where each token starts, and keeps quoted text exactly as it was typed. */
class FormulaParser extends Jsep {
	constructor(formula) {
		super(plainly(formula));
		this.typed = formula;
	}

	gobbleStringLiteral() {
		const start = this.index + 1;
		const node = super.gobbleStringLiteral();
		return { ...node, value: this.typed.slice(start, this.index - 1).replace(/\\(.)/g, '$1') };
	}

	gobbleToken() {
		this.gobbleSpaces();
		const at = placeIn(this.typed, this.index);
		const node = super.gobbleToken();
		return node && { ...node, at };
	}
}

/** Where a node starts, as the `{ place, near }` of a message. */
export const placeOf = (node) => node.at ?? placeOf(node.left ?? node.test);

function readTree(text) {
	try {
		return new FormulaParser(text).parse();
	} catch (error) {
		if (error.index === undefined) throw error;
		if (error.index >= text.length) throw badFormula('formula_unfinished', { place: text.length });
		throw badFormula('formula_syntax', placeIn(text, error.index));
	}
}

/** The jsep tree of a formula, as a phone's keyboard or a word processor may have written it. */
export function parseSyntax(formula) {
	if (formula.length > LIMITS.formulaLength) throw badFormula('formula_too_long');
	const tree = readTree(formula.trimEnd());
	if (tree.type !== 'Compound') return tree;
	if (tree.body.length === 0) throw badFormula('required');
	throw badFormula('formula_syntax', placeOf(tree.body[1]));
}
