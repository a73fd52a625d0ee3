import { indicatorSchema } from '../../../schemas/indicator.js';
import { rulesFor } from '../../../schemas/rules.js';
import { clash, invalid } from '../../errors.js';
import { checkFormula, RESERVED_WORDS } from '../../formulas/index.js';
import { findProject } from '../../queries/projects.js';
import { manageRows } from './collection.js';
import { settleOptions } from './options.js';

function checkCode({ code, question }, before, others) {
	const about = { field: 'code' };
	if (before && code !== before.code) throw invalid('code_fixed', about);
	if (others.some((other) => other.code === code)) throw clash('code_taken', about);
	if (question && RESERVED_WORDS.includes(code)) throw invalid('code_reserved', about);
}

/** Stored answers, offline phones and other formulas all rely on a question staying what it was. */
function settleQuestion(question, stored) {
	if (stored && stored.type !== question?.type) {
		throw invalid('question_fixed', { field: 'question.type' });
	}
	if (!question?.options) return question;
	const options = settleOptions(question.options, stored?.options ?? [], 'question.options');
	return { ...question, options };
}

async function settle(fields, { before, others, db, projectId, now }) {
	checkCode(fields, before, others);
	const indicator = {
		position: Math.max(0, ...others.map(({ position }) => position + 1)),
		...fields,
		question: settleQuestion(fields.question, before?.question),
	};
	const project = await findProject(db, projectId);
	const { questions, lists } = rulesFor({ project, indicators: [...others, indicator], now });
	checkFormula(indicator.formula, questions, lists);
	return indicator;
}

export const indicators = manageRows({
	entity: 'indicator',
	schema: indicatorSchema,
	order: (a, b) => a.position - b.position,
	settle,
});
