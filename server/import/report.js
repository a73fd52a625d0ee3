import { describeProblem } from '../errors.js';
import { mapInSlices } from './slices.js';

const SAMPLE_ROWS = 20;

const placeOf = ({ number, sheet }) => ({ row: number, sheet });
const rowName = ({ number, sheet }) => (sheet ? `${number} (${sheet})` : number);

/** Words each row's reason, and each distinct reason only once. */
function describeAll(rows, reasonOf) {
	const worded = new Map();
	return mapInSlices(rows, (row) => {
		const reason = reasonOf(row);
		if (!reason) return [];
		const { code, field, other, column, value } = reason;
		const problem = { code, field, params: other ? { row: rowName(other) } : reason.params };
		const key = JSON.stringify(problem);
		if (!worded.has(key)) worded.set(key, describeProblem(problem));
		return { ...placeOf(row), ...worded.get(key), column, value };
	});
}

/** New households with no row for their head: often one family, split by a differing phone. */
function headlessAmong(added) {
	const headed = new Set();
	for (const { adds } of added) {
		if (adds.member?.relation === 'head') headed.add(adds.member.householdId);
	}
	return added.filter(({ adds }) => adds.household && !headed.has(adds.household.id));
}

const tally = (outcomes) => ({
	count: outcomes.length,
	rows: outcomes.slice(0, SAMPLE_ROWS).map(({ row }) => rowName(row)),
});

function sampleOf({ row, joinsStored }) {
	const { village, household, member } = row;
	const { id, householdId, status, ...fields } = { ...village, ...household, ...member };
	return { ...placeOf(row), ...fields, joinsExisting: joinsStored };
}

const previewOf = ({ sheets, otherSheets }, added) => ({
	sheets,
	otherSheets,
	newHouseholds: added.filter(({ adds }) => adds.household).length,
	addedToExisting: tally(added.filter(({ joinsStored }) => joinsStored)),
	withoutHead: tally(headlessAmong(added)),
	rows: added.slice(0, SAMPLE_ROWS).map(sampleOf),
});

/** The answer to an import. Every row is counted once: as imported, skipped or an error. */
export async function reportOf(upload, outcomes) {
	const outcomeOf = new Map(outcomes.map((outcome) => [outcome.row, outcome]));
	const added = outcomes.filter(({ adds }) => adds);
	return {
		total: upload.rows.length,
		imported: added.length,
		skipped: await describeAll(upload.rows, (row) => outcomeOf.get(row)?.skip),
		errors: await describeAll(upload.rows, (row) => row.problem ?? outcomeOf.get(row).error),
		preview: previewOf(upload, added),
	};
}
