import { z } from 'zod';

import { idSchema } from '../../schemas/fields.js';
import { inSnapshot } from '../database.js';
import { notFound, parseInput } from '../errors.js';
import { listRows } from '../queries/rows.js';
import { loadView, measure } from './figures.js';
import { COLUMNS } from './reportColumns.js';

const querySchema = z.object({ template: idSchema });

async function loadTemplate(db, { project }, query) {
	const wanted = parseInput(querySchema, query).template;
	const template = (await listRows(db, 'template', project.id)).find(({ id }) => id === wanted);
	if (template?.status !== 'active') throw notFound();
	return template;
}

const narrowedTo = (view, codes) => ({
	...view,
	indicators: codes.flatMap((wanted) => view.indicators.filter(({ code }) => code === wanted)),
});

async function tabulate(db, view, groupBy) {
	const figures = await measure(db, view, groupBy);
	const columns = COLUMNS[groupBy](view, figures);
	return {
		...figures.heading,
		groupBy,
		columns,
		monthsLeftOut:
			groupBy === 'month'
				? view.months.filter((month) => !figures.activeMonths.includes(month))
				: [],
		rows: figures.results.map(({ facts, total, valueAt }) => ({
			...facts,
			values: columns.map(({ key }) => valueAt(key)),
			total,
		})),
	};
}

/** Runs a template: the `report` as the API gives it, with the `view` behind it. */
export const runReport = ({ pool, clock }, caller, query) =>
	inSnapshot(pool, async (db) => {
		const template = await loadTemplate(db, caller, query);
		const view = narrowedTo(await loadView(db, clock, caller, query), template.indicatorCodes);
		return { view, report: await tabulate(db, view, template.groupBy) };
	});
