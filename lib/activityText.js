/** Activities in a few words. `words` is as for lib/recordText.js. */
import { joinParts } from './format.js';
import { toolOf } from './tools.js';

/** The fields that a record's kind and title already show. */
export const HEADING_FIELDS = ['toolCode', 'kind', 'subjectId', 'month', 'topic', 'title'];

/** What kind of record this is: its tool if several share its type, and else its type. */
export function kindName(entity, record, t) {
	const tool = toolOf(entity, record);
	return t(tool ? `records.tool.${tool}` : `records.entity.${entity}`);
}

/** Where an activity stands: `retired`, or else its review state. */
export const standingOf = ({ status, reviewState }) =>
	status === 'retired' ? status : reviewState;

const headCount = (women, men, t) =>
	joinParts(t('tools.women', { count: women }), t('tools.men', { count: men }));

const SUMMARIES = {
	session: ({ groupId, presentMemberIds }, { t, nameOf }) =>
		joinParts(nameOf(groupId), t('tools.present', { count: presentMemberIds.length })),
	meeting: ({ womenCount, menCount }, { t }) => headCount(womenCount, menCount, t),
	event: ({ femaleCount, maleCount }, { t }) => headCount(femaleCount, maleCount, t),
	story: ({ linkedId, photoPaths: { length } }, { t, nameOf }) =>
		joinParts(nameOf(linkedId), length > 0 && t('tools.photos', { count: length })),
	member: ({ householdId }, { t, nameOf }) => t('forms.householdOf', { name: nameOf(householdId) }),
};

/** Whom a record is about and its main figures, on one line. Not every type has such a line. */
export const recordSummary = (entity, record, words) => SUMMARIES[entity]?.(record, words) ?? '';

/** A record's village and date, unless they are its title. */
export const whereAndWhen = (entity, { villageId, date }, { format, nameOf }) =>
	entity === 'meeting' ? '' : joinParts(nameOf(villageId), date && format.date(date));

/** What was written in an activity's long fields. */
export const narrativeOf = ({ issues, actions, summary, body }) =>
	[issues, actions, summary, body].filter(Boolean).join('\n');
