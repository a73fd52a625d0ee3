import { dateIn } from '../lib/dates.js';

/** Every household question, those that the active template asks first and in its order. */
function questionsOf({ settings }, indicators, templates) {
	const codes = templates.find(({ id }) => id === settings.activeTemplateId)?.indicatorCodes ?? [];
	const place = ({ code, asked }) => (asked ? codes.indexOf(code) : codes.length);
	return indicators
		.filter(({ question }) => question)
		.map(({ code, status, question }) => ({
			...question,
			code,
			asked: status === 'active' && codes.includes(code),
		}))
		.sort((a, b) => place(a) - place(b));
}

/** What the schemas need to know of a project at an instant. */
export const rulesFor = ({ project, indicators = [], templates = [], now }) => ({
	today: dateIn(project.settings.timeZone, now),
	activeFrom: project.activeFrom,
	lists: project.settings.lists,
	questions: questionsOf(project, indicators, templates),
});

/** The first thing wrong in a failed parse, as `{ code, field? }`. */
export function firstProblem({ issues: [{ message, path }] }) {
	const code = /^[a-z_]+$/.test(message) ? message : 'invalid_value';
	return path.length > 0 ? { code, field: path.join('.') } : { code };
}
