import { inSnapshot } from '../database.js';
import { loadView, measure } from './figures.js';

/** A card for each indicator: its value over the whole period, and month by month. */
export const loadDashboard = ({ pool, clock }, caller, query) =>
	inSnapshot(pool, async (db) => {
		const view = await loadView(db, clock, caller, query);
		const { heading, results } = await measure(db, view, 'month');
		const cards = results.map(({ facts, total, valueAt }) => ({
			...facts,
			value: total,
			trend: view.months.map((month) => ({ month, value: valueAt(month) })),
		}));
		return { ...heading, cards };
	});
