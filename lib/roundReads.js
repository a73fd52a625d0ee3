/** What the monthly round reads from the phone's store. None of it reads more as history grows. */
import { TOOLS } from '../schemas/entry.js';
import { indexById } from './collections.js';
import { isMonth, monthOfDate, shiftMonth } from './dates.js';
import { inWalkingOrder, nextDue, tasksOf } from './monthlyRound.js';

const MONTHS_LOOKED_BACK = 3;

/** Whether a code from a route names a monthly tool. */
export const isMonthlyTool = (code) => Object.keys(TOOLS).includes(code);

/** A month's tasks in one village, or else in every village that is not retired. */
export async function readTasks(store, { toolCode, month, villageId }) {
	const [listed, entries] = await Promise.all([
		store.list(TOOLS[toolCode].subject, { villageId }),
		store.list('entry', { villageId, month, where: { toolCode } }),
	]);
	const left = store.setup().villages.filter(({ status }) => status === 'retired' && !villageId);
	const subjects = listed.filter((subject) => !left.some(({ id }) => id === subject.villageId));
	return tasksOf({ toolCode, month, subjects, entries, rules: store.rules() });
}

const readWalk = async (store, round) =>
	inWalkingOrder(await readTasks(store, round), store.setup().villages);

/** A month's tasks in the order of her walk. A member's comes with her `household`. */
export async function readWorklist(store, round) {
	const tasks = await readWalk(store, round);
	if (TOOLS[round.toolCode].subject !== 'member') return tasks;
	const homes = indexById(await store.list('household', { villageId: round.villageId }));
	return tasks.map((task) => ({ ...task, household: homes.get(task.subject.householdId) }));
}

/** The subject that is due after this one. Other villages are read only once its own is done. */
export async function readNextDue(store, { toolCode, month, subject }) {
	const nextIn = async (villageId) =>
		nextDue(await readWalk(store, { toolCode, month, villageId }), subject);
	return (await nextIn(subject.villageId)) ?? nextIn();
}

/** A subject's entry of the month before or, after a short gap, the last one before that. */
async function readEarlierEntry(store, { toolCode, month, subject }) {
	const filter = { villageId: subject.villageId, where: { toolCode, subjectId: subject.id } };
	for (let back = 1; back <= MONTHS_LOOKED_BACK; back += 1) {
		const [entry] = await store.list('entry', { ...filter, month: shiftMonth(month, -back) });
		if (entry) return entry;
	}
	return null;
}

/**
 * All that an entry's form shows beside the entry itself, or null if the subject is not on this
 * phone. `retired` is the subject or her household, if either is. No month means this one.
 */
export async function readVisit(store, { toolCode, subjectId, month: wanted }) {
	const subject = isMonthlyTool(toolCode) && (await store.get(TOOLS[toolCode].subject, subjectId));
	if (!subject) return null;
	const month = isMonth(wanted) ? wanted : monthOfDate(store.rules().today);
	const { householdId, villageId } = subject;
	const household = householdId && (await store.get('household', householdId, { villageId }));
	const retired = [subject, household].find((record) => record?.status === 'retired');
	const earlier = await readEarlierEntry(store, { toolCode, month, subject });
	return { toolCode, month, subject, household, retired, earlier };
}
