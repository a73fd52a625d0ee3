import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { groupBy } from '../../lib/collections.js';
import records from '../../locales/en/records.js';

const alphabet = new Intl.Collator('en', { numeric: true });

export const monthLabel = (month) => format(parseISO(month), 'MMM yyyy');

/** Villages as `{ key, label, status }`, by name. Namesakes also show their block and district. */
export function labelVillages(villages) {
	const namesakes = groupBy(villages, ({ name }) => name);
	return villages
		.map(({ id, name, block, district, status }) => ({
			key: id,
			label: namesakes.get(name).length > 1 ? `${name} (${block}, ${district})` : name,
			status,
		}))
		.sort((a, b) => alphabet.compare(a.label, b.label));
}

const hasValue = (results, key) => results.some(({ valueAt }) => valueAt(key) !== null);

/** For each grouping, a report's `{ key, label }` columns from its view and its figures. */
export const COLUMNS = {
	month: (_view, { activeMonths }) =>
		activeMonths.map((month) => ({ key: month, label: monthLabel(month) })),
	village: ({ villages }, { results }) =>
		labelVillages(villages)
			.filter(({ key, status }) => status === 'active' || hasValue(results, key))
			.map(({ key, label }) => ({ key, label })),
	collective_type: () =>
		Object.entries(records.choices.collectiveType).map(([key, label]) => ({ key, label })),
};
