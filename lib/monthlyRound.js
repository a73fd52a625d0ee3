/**
 * The rules of the monthly round. A task is `{ subject, entry?, state }` for one tool and month,
 * and its state is `due`, `done`, or `notDue` for a subject that joined after that month.
 */
import { valueFields } from '../schemas/entry.js';
import { isMonth, monthOfDate, shiftMonth } from './dates.js';
import { ownName } from './recordText.js';
import { sortByText } from './sorting.js';

const CATCH_UP_DAYS = 15;

/** The month nearest to `wanted` that can have entries. Without a valid one, this month. */
export function allowedMonth(wanted, { today, activeFrom }) {
	const [first, last] = [activeFrom, today].map(monthOfDate);
	return isMonth(wanted) && first <= last ? [first, wanted, last].sort()[1] : last;
}

/** Last month, during the first days of this one, when it is usually still being entered. */
export function catchUpMonth({ today, activeFrom }) {
	const month = shiftMonth(monthOfDate(today), -1);
	return Number(today.slice(8)) <= CATCH_UP_DAYS && month >= monthOfDate(activeFrom) ? month : null;
}

/** Whether a tool has anything to ask. The household tool has only its template's questions. */
export const asksAnything = (toolCode, rules) =>
	Object.values(valueFields(toolCode, rules)).some(({ hidden }) => !hidden);

const isTracked = (toolCode, subject) =>
	toolCode !== 'technician' || subject.isTechnician || subject.isEntrepreneur;

const hadJoined = (subject, month) =>
	monthOfDate(subject.formedOn ?? subject.registeredOn) <= month;

const needsCorrection = ({ reviewState, syncState }) =>
	reviewState === 'returned' || syncState === 'rejected';

/** One month's tasks. An entry that was returned or rejected is due again. */
export function tasksOf({ toolCode, month, subjects, entries, rules }) {
	const entryOf = new Map(entries.map((entry) => [entry.subjectId, entry]));
	const isCollected = month >= monthOfDate(rules.activeFrom) && asksAnything(toolCode, rules);
	return subjects
		.filter((subject) => isTracked(toolCode, subject) || entryOf.has(subject.id))
		.map((subject) => {
			const entry = entryOf.get(subject.id);
			if (entry) return { subject, entry, state: needsCorrection(entry) ? 'due' : 'done' };
			return { subject, state: isCollected && hadJoined(subject, month) ? 'due' : 'notDue' };
		});
}

/** `{ done, due, total }` of some tasks. */
export function countTasks(tasks) {
	const count = (wanted) => tasks.filter(({ state }) => state === wanted).length;
	const [done, due] = [count('done'), count('due')];
	return { done, due, total: done + due };
}

/** Tasks in the order of her walk: village by village, then by hamlet, then by name. */
export function inWalkingOrder(tasks, villages) {
	const places = new Map(villages.map(({ id }, place) => [id, place]));
	return sortByText(tasks, ({ subject }) =>
		[places.get(subject.villageId), subject.hamlet, ownName(subject)].join('\n'),
	);
}

/**
 * The due subject that follows `current` in ordered tasks. Those that she skipped in its village
 * come before another village.
 */
export function nextDue(tasks, current) {
	const after = tasks.findIndex(({ subject }) => subject.id === current.id) + 1;
	const due = [...tasks.slice(after), ...tasks.slice(0, after)]
		.filter(({ subject, state }) => state === 'due' && subject.id !== current.id)
		.map(({ subject }) => subject);
	return due.find(({ villageId }) => villageId === current.villageId) ?? due[0];
}

/** One subject's `{ month, entry?, state }` for each of some months. */
export const historyOf = ({ toolCode, subject, months, entries, rules }) =>
	months.map((month) => {
		const own = entries.filter((entry) => entry.month === month);
		const [task] = tasksOf({ toolCode, month, subjects: [subject], entries: own, rules });
		return { month, entry: task?.entry, state: task?.state ?? 'notDue' };
	});
