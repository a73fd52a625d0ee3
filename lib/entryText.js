/** Monthly entries in a few words. `words` is as for lib/recordText.js. */
import { valueFields } from '../schemas/entry.js';
import { joinParts } from './format.js';
import { fieldText } from './recordText.js';

const SUMMARIES = {
	collective_progress: ({ savingsTotal, loansOutstanding }, { t }) =>
		t('entries.summary.balances', { savings: savingsTotal, loans: loansOutstanding }),
	technician: ({ status, trade, incomeBand }) => joinParts(status, trade, incomeBand),
	program_household: (answers, { t }) =>
		t('entries.summary.answers', { count: Object.keys(answers).length }),
};

/** An entry's main values on one line. */
export function entrySummary({ toolCode, values }, words) {
	const texts = Object.entries(valueFields(toolCode, words.rules))
		.filter(([code]) => values[code] != null)
		.map(([code, field]) => [code, fieldText(values[code], field, words)]);
	return SUMMARIES[toolCode](Object.fromEntries(texts), words);
}

const DETAILS = {
	collective_progress: ({ subject }, { format }) => format.choice('collectiveType', subject.type),
	technician: ({ household }, { t }) =>
		household && t('forms.householdOf', { name: household.headName }),
	program_household: ({ subject }) => joinParts(subject.hamlet, subject.phone),
};

/** What tells a subject from its namesakes. A member comes with her `household`. */
export const subjectDetail = (toolCode, about, words) =>
	joinParts(words.nameOf(about.subject.villageId), DETAILS[toolCode](about, words));
