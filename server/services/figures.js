import { z } from 'zod';

import { monthOfDate, monthsBetween } from '../../lib/dates.js';
import { DEFAULT_PERIOD, namedPeriod, writePeriod } from '../../lib/periods.js';
import { idSchema } from '../../schemas/fields.js';
import { periodSchema } from '../../schemas/period.js';
import { rulesFor } from '../../schemas/rules.js';
import { parseInput } from '../errors.js';
import { ANY_ACTIVITY, checkFormula, evaluateFormulas } from '../formulas/index.js';
import { listRows } from '../queries/rows.js';
import { findVillages } from '../queries/villages.js';
import { allowEmpty, selectVillageIds } from './filters.js';

const filtersSchema = z.object({ period: allowEmpty(periodSchema), village: allowEmpty(idSchema) });

/**
 * What a caller's `{ period?, village? }` asks about: the `months`, those of her `villages`,
 * whether they are the `wholeProject`, and the project's unretired `indicators` in their order.
 */
export async function loadView(db, clock, caller, query) {
	const { project } = caller;
	const filters = parseInput(filtersSchema, query);
	const villageIds = selectVillageIds(caller, filters.village);
	const { villages, wholeProject } = await findVillages(db, project.id, villageIds);
	const indicators = await listRows(db, 'indicator', project.id);
	const { today, questions } = rulesFor({ project, indicators, now: clock.now() });
	const period = filters.period ?? namedPeriod(DEFAULT_PERIOD, monthOfDate(today));
	return {
		project,
		today,
		questions,
		period: writePeriod(period),
		months: monthsBetween(period.first, period.last),
		villages,
		wholeProject,
		indicators: indicators
			.filter(({ status }) => status === 'active')
			.sort((a, b) => a.position - b.position),
	};
}

async function overMonths(evaluate, formulas, months) {
	const [activity, ...outcomes] = await evaluate([ANY_ACTIVITY, ...formulas]);
	const activeMonths = months.filter((month) => activity.valueAt(month) !== null);
	return { outcomes, hasData: activity.metActivity, activeMonths };
}

/** The tools that the formulas leave out are read only if the formulas met no activity. */
async function overPeriod(evaluate, formulas) {
	const anyMet = (outcomes) => outcomes.some(({ metActivity }) => metActivity);
	const outcomes = await evaluate(formulas);
	return { outcomes, hasData: anyMet(outcomes) || anyMet(await evaluate([ANY_ACTIVITY])) };
}

const progressOf = (value, target) => (value !== null && target ? (100 * value) / target : null);

/**
 * The figures behind every dashboard, report and export. `heading` says what they cover, and
 * each result has the indicator's `facts`, its `total` and `valueAt(key)` of a group.
 * By month, `activeMonths` are those with approved activity.
 */
export async function measure(db, view, groupBy) {
	const { indicators, questions, villages, months, period, wholeProject } = view;
	const scope = { villageIds: villages.map(({ id }) => id), months, groupBy };
	const check = (formula) => checkFormula(formula, questions);
	const evaluate = (formulas) => evaluateFormulas(db, formulas.map(check), scope);
	const over = groupBy === 'month' ? overMonths : overPeriod;
	const asked = indicators.map(({ formula }) => formula);
	const { outcomes, hasData, activeMonths } = await over(evaluate, asked, months);
	const results = outcomes.map((outcome, index) => {
		const { code, name, nameHi, level, unit, target } = indicators[index];
		const progress = progressOf(outcome.total, target);
		return { ...outcome, facts: { code, name, nameHi, level, unit, target, progress } };
	});
	return { heading: { period, wholeProject, hasData }, activeMonths, results };
}
