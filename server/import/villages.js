import { groupBy } from '../../lib/collections.js';
import { villageKey, villageSchema } from '../../schemas/village.js';
import { listRows } from '../queries/rows.js';
import { passSchema, RowProblem, textAt } from './cells.js';
import { mapInSlices } from './slices.js';
import { spellingKey } from './spelling.js';

const rowSchema = villageSchema.omit({ name: true }).extend({ village: villageSchema.shape.name });

/** Reads one row of a list of villages. */
export function readVillage(cells) {
	const texts = Object.keys(rowSchema.shape).map((field) => [field, textAt(cells, field)]);
	const { village: name, ...place } = passSchema(rowSchema, Object.fromEntries(texts));
	return { village: { name, ...place } };
}

/** Adds each village that neither the project nor an earlier row has. */
export async function planVillages(db, projectId, rows) {
	const stored = groupBy(await listRows(db, 'village', projectId), villageKey);
	const earlier = new Map();
	return mapInSlices(rows, (row) => {
		const key = villageKey(row.village);
		if (stored.has(key)) {
			const isActive = stored.get(key).some(({ status }) => status === 'active');
			return { row, skip: { code: isActive ? 'village_known' : 'village_is_retired' } };
		}
		if (earlier.has(key)) return { row, skip: { code: 'row_repeated', other: earlier.get(key) } };
		earlier.set(key, row);
		return { row, adds: { village: row.village } };
	});
}

/** The function that finds the village of a household's row among a project's villages. */
export function villageFinder(villages) {
	const byName = groupBy(villages, ({ name }) => spellingKey(name));

	function narrow(candidates, cells, field) {
		const text = textAt(cells, field);
		if (text === null) return candidates;
		const within = candidates.filter((place) => spellingKey(place[field]) === spellingKey(text));
		if (within.length === 0) throw new RowProblem('village_elsewhere', field);
		return within;
	}

	return (cells) => {
		const name = textAt(cells, 'village');
		if (name === null) throw new RowProblem('household_blank', 'village');
		const named = byName.get(spellingKey(name));
		if (!named) throw new RowProblem('village_not_listed', 'village');
		const placed = narrow(narrow(named, cells, 'district'), cells, 'block');
		const active = placed.filter(({ status }) => status === 'active');
		if (active.length === 1) return active[0];
		throw new RowProblem(active.length > 1 ? 'village_unclear' : 'village_is_retired', 'village');
	};
}
