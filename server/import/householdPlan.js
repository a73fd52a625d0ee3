import { groupBy } from '../../lib/collections.js';
import { mapInSlices } from './slices.js';
import { findStoredHouseholds } from './storedHouseholds.js';

const MUST_AGREE = ['category', 'landAcres', 'hamlet'];

const personKey = ({ nameKey, member }) => [nameKey, member.sex, member.birthYear].join('\n');

/** Whether two people of one name are one person, of whom a detail has been corrected. */
const resembles = (a, b) => a.relation === b.relation || Math.abs(a.birthYear - b.birthYear) <= 1;

/** What is known of one household while its rows are decided. */
function openFamily(rows, stored) {
	const people = stored?.people ?? [];
	const inFile = new Set(stored && rows.map(personKey));
	return {
		stored,
		storedKeys: new Set(people.map(personKey)),
		unmatched: groupBy(
			people.filter((person) => !inFile.has(personKey(person))),
			({ nameKey }) => nameKey,
		),
		statedBy: {},
		earlier: new Map(),
	};
}

/** The outcome of a row that contradicts or repeats an earlier one. Any other is remembered. */
function compareWithEarlier(row, { statedBy, earlier }) {
	const stated = MUST_AGREE.filter((name) => row.household[name] !== null);
	const field = stated.find(
		(name) => (statedBy[name] ?? row).household[name] !== row.household[name],
	);
	if (field) return { error: { code: 'household_differs', field, other: statedBy[field] } };

	const twin = earlier.get(personKey(row));
	if (twin) return { skip: { code: 'row_repeated', other: twin } };
	const isHead = row.member.relation === 'head';
	const namesake = isHead && earlier.get(row.nameKey);
	if (namesake) return { error: { code: 'head_differs', field: 'headName', other: namesake } };

	for (const name of stated) statedBy[name] ??= row;
	earlier.set(personKey(row), row);
	if (isHead) earlier.set(row.nameKey, row);
	return null;
}

function joinStored(row, { stored, storedKeys, unmatched }) {
	if (stored.status === 'retired') return { skip: { code: 'household_is_retired' } };
	if (storedKeys.has(personKey(row))) return { skip: { code: 'person_known' } };
	if (unmatched.get(row.nameKey)?.some(({ member }) => resembles(member, row.member))) {
		return { skip: { code: 'person_known_otherwise' } };
	}
	return { adds: { member: { ...row.member, householdId: stored.id } }, joinsStored: true };
}

/** The first row makes the household. Later ones may fill in its hamlet and its point. */
function joinNew({ household, member }, family) {
	if (!family.made) {
		family.made = household;
		return { adds: { household, member } };
	}
	for (const field of ['hamlet', 'lat', 'lng']) family.made[field] ??= household[field];
	return { adds: { member: { ...member, householdId: family.made.id } } };
}

/** Adds each household and person that neither the project nor an earlier row has. */
export async function planHouseholds(db, projectId, rows) {
	const stored = await findStoredHouseholds(db, projectId, rows);
	const rowsByKey = groupBy(rows, ({ key }) => key);
	const open = new Map();
	return mapInSlices(rows, (row) => {
		const familyRows = rowsByKey.get(row.key);
		const family = open.get(row.key) ?? openFamily(familyRows, stored.get(row.key));
		if (row === familyRows.at(-1)) open.delete(row.key);
		else open.set(row.key, family);

		const join = family.stored ? joinStored : joinNew;
		return { row, ...(compareWithEarlier(row, family) ?? join(row, family)) };
	});
}
