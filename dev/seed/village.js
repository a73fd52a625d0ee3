import { aCohort } from '../records.js';
import { inventEntries, inventGatherings } from './activities.js';
import { inventCollective, inventFamily } from './registers.js';

const GROUPS_IN_VILLAGE = 5;
const WOMEN_IN_GROUP = 10;

/**
 * All that the `index`th village has collected over the months up to today, as
 * `[entity, record]`: 50 households, 5 collectives, and their activities.
 */
export function inventVillage(dice, villageId, index, { months, today }) {
	const families = Array.from({ length: GROUPS_IN_VILLAGE * WOMEN_IN_GROUP }, () =>
		inventFamily(dice, villageId, `${months[0]}-01`),
	);
	const households = families.map(({ household }) => household);
	const women = families.map(({ members }) => members[0]);
	const earners = women.filter((woman) => woman.isTechnician || woman.isEntrepreneur);
	const collectives = Array.from({ length: GROUPS_IN_VILLAGE }, (_, place) => {
		const members = women.slice(place * WOMEN_IN_GROUP, (place + 1) * WOMEN_IN_GROUP);
		return inventCollective(dice, index * GROUPS_IN_VILLAGE + place, members, months);
	});
	const cohort = aCohort(
		women.filter((_, place) => place % 4 === 0),
		{ name: `Enterprise batch ${index + 1}` },
	);

	const as = (entity, records) => records.map((record) => [entity, record]);
	const entries = (tool, subjects) =>
		as(
			'entry',
			subjects.flatMap((subject) => inventEntries(dice, tool, subject, months)),
		);
	const dayIn = (month) => [`${month}-${dice.between(10, 28)}`, today].sort()[0];
	const { lat, lng } = households[0];
	const activities = [
		...entries('collective_progress', collectives),
		...entries('technician', earners),
		...entries('program_household', households),
		...months.flatMap((month) =>
			inventGatherings(dice, { collectives, cohort, households }, dayIn(month)),
		),
	].map(([entity, record]) => [entity, { ...record, location: { lat, lng, accuracy: 12 } }]);

	return [
		...as('household', households),
		...as(
			'member',
			families.flatMap(({ members }) => members),
		),
		...as('collective', collectives),
		['cohort', cohort],
		...activities,
	];
}
