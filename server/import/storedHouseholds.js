import { unique } from '../../lib/collections.js';
import { inBatches } from '../queries/batches.js';
import { householdKey } from './householdRows.js';
import { spellingKey } from './spelling.js';

const HOUSEHOLDS = `
	SELECT id, village_id, head_name, phone, status, (
		SELECT json_agg(json_build_array(name, sex, birth_year, relation))
		FROM members WHERE household_id = households.id
	)
	FROM households WHERE project_id = $1 AND village_id = ANY ($2) ORDER BY status, seq`;

const personOf = ([name, sex, birthYear, relation]) => ({
	nameKey: spellingKey(name),
	member: { sex, birthYear, relation },
});

/**
 * A Map from the key of each of the rows' households that the project has to its
 * `{ id, status, people }`. Of several with one key, the active ones count.
 */
export async function findStoredHouseholds(db, projectId, rows) {
	const keys = new Set(rows.map(({ key }) => key));
	const villageIds = unique(rows.map(({ household }) => household.villageId));
	const found = new Map();
	for await (const batch of inBatches(db, HOUSEHOLDS, [projectId, villageIds])) {
		for (const [id, villageId, headName, phone, status, members] of batch) {
			const key = householdKey({ villageId, headName, phone });
			if (!keys.has(key)) continue;
			if (!found.has(key)) found.set(key, { id, status, people: [] });
			const first = found.get(key);
			if (members && first.status === status)
				first.people = first.people.concat(members.map(personOf));
		}
	}
	return found;
}
