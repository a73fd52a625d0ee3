import fc from 'fast-check';

import { WINDOWS } from '../../formulas/language.js';
import { SOURCES } from '../../formulas/sources.js';

const pick = fc.constantFrom;
const ARITHMETIC = pick('+', '-', '*', '/');

/** A template whose blanks are filled by arbitraries. */
const text = (pieces, ...blanks) =>
	fc.tuple(...blanks).map((values) => String.raw(pieces, ...values));

function anyAggregate(source, questions) {
	const fields = [...source.fields(questions)];
	const named = (wanted) => fields.filter(([, { type }]) => type === wanted).map(([name]) => name);
	const anyField = pick(...fields.map(([name]) => name));
	const matches = fields.flatMap(([name, { codes = [] }]) =>
		codes.map((code) => `${name} == '${code}'`),
	);
	const { number, condition } = fc.letrec((tie) => ({
		number: fc.oneof(
			{ maxDepth: 2 },
			pick('0', '2.5', ...named('number')),
			text`(${tie('number')} ${ARITHMETIC} ${tie('number')})`,
			text`${pick('-', 'orZero')}(${tie('number')})`,
		),
		condition: fc.oneof(
			{ maxDepth: 2 },
			pick('true', ...named('condition'), ...matches),
			text`${anyField} ${pick('==', '!=')} null`,
			text`${tie('number')} ${pick('<', '>=', '==', '!=')} ${tie('number')}`,
			text`!(${tie('condition')} ${pick('&&', '||')} ${tie('condition')})`,
		),
	}));
	const windows = [...WINDOWS].filter(([, { suits }]) => suits(source));
	const rows = pick(source.name, ...windows.map(([name]) => `${name}(${source.name})`));
	const filter = fc.oneof(pick(''), text`, ${condition}`);
	return fc.oneof(
		text`count(${rows}${filter})`,
		text`${pick('sum', 'avg', 'min', 'max')}(${rows}, ${number}${filter})`,
		text`distinct(${rows}, ${fc.oneof(anyField, number, condition)}${filter})`,
	);
}

/** Valid formulas over every source, field, window and operation. */
export function anyFormula(questions) {
	const aggregate = fc.oneof(
		...[...SOURCES.values()].map((source) => anyAggregate(source, questions)),
	);
	return fc.oneof(aggregate, text`${aggregate} ${ARITHMETIC} ${aggregate}`);
}
