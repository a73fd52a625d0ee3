import { PRESET_SETTINGS } from '../../server/presets/settings.js';
import { aMeeting, anEntry, anEvent, aSession, aStory } from '../records.js';
import { LESSONS, MEETINGS, PLACES, STORIES, TOPICS } from './words.js';

const codesOf = (list) => PRESET_SETTINGS.lists[list].map(({ code }) => code);

/** For each tool, makes a subject's `valuesAt(progress)`, where progress runs from 0 to 1. */
const COURSES = {
	collective_progress(dice) {
		let savingsTotal = dice.between(40, 200) * 100;
		return (progress) => ({
			meetingsHeld: dice.between(2, 4),
			savingsTotal: (savingsTotal += dice.between(4, 14) * 100),
			loansOutstanding: dice.between(savingsTotal / 400, savingsTotal / 150).toFixed(0) * 100,
			grading: dice.pick(progress < 0.5 ? ['B', 'C', 'C'] : ['A', 'B', 'B']),
		});
	},
	technician(dice) {
		const trade = dice.pick(codesOf('trades'));
		const start = dice.between(0, 7) / 10;
		return (progress) => ({
			status:
				progress < start ? 'in_training' : dice.pick(['active', 'active', 'active', 'paused']),
			trade,
			incomeBand: progress < start ? 'none' : dice.pick(['under_2000', 'from_2000', 'from_5000']),
			trainingsDone: dice.between(0, 2),
		});
	},
	program_household(dice) {
		const [income, animals] = [dice.between(40, 110), dice.between(0, 7)];
		return (progress) => ({
			kitchen_garden: dice.chance(0.3 + 0.4 * progress),
			enough_food: dice.chance(0.7 + 0.2 * progress),
			woman_used_account: dice.chance(0.35 + 0.3 * progress),
			money_decisions: dice.chance(0.4 + 0.3 * progress)
				? dice.pick(['both', 'both', 'woman'])
				: 'man',
			household_income: (income + dice.between(0, 10 + Math.round(30 * progress))) * 100,
			livestock_kept: animals + Math.round(2 * progress),
		});
	},
};

/** A subject's entries over the months, with a rare gap and the last month about half done. */
export function inventEntries(dice, toolCode, subject, months) {
	const valuesAt = COURSES[toolCode](dice);
	return months
		.map((month, index) =>
			anEntry(toolCode, subject, month, { values: valuesAt(index / months.length) }),
		)
		.filter(({ month }) => dice.chance(month === months.at(-1) ? 0.45 : 0.96));
}

/** One village's sessions, meetings, events and stories of a month, as `[entity, record]`. */
export function inventGatherings(dice, { collectives, cohort, households }, date) {
	const { villageId } = cohort;
	const held = (group, kind, topics) => [
		'session',
		aSession(group, {
			kind,
			date,
			topic: dice.pick(topics),
			presentMemberIds: group.memberIds.filter((_, index) => index === 0 || dice.chance(0.8)),
		}),
	];
	const meeting = aMeeting(villageId, {
		date,
		menCount: dice.between(4, 16),
		womenCount: dice.between(10, 26),
		...dice.pick(MEETINGS),
	});
	const event = anEvent(villageId, {
		date,
		type: dice.pick(codesOf('eventTypes').slice(0, -1)),
		place: dice.pick(PLACES),
		femaleCount: dice.between(20, 90),
		maleCount: dice.between(5, 40),
		summary: `${dice.pick(TOPICS)}, with time for questions.`,
	});
	return [
		held(dice.pick(collectives), 'attendance', TOPICS),
		held(cohort, 'enterprise_school', LESSONS),
		['meeting', meeting],
		dice.chance(0.4) && ['event', event],
		dice.chance(0.2) && ['story', aStory(dice.pick(households), { date, ...dice.pick(STORIES) })],
	].filter(Boolean);
}
