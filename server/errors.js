import { createInstance } from 'i18next';

import { resources } from '../locales/index.js';
import { firstProblem } from '../schemas/rules.js';

/** The texts of both languages, English by default. */
export const texts = createInstance();
texts.init({ resources, lng: 'en', initAsync: false, interpolation: { escapeValue: false } });

/** A problem as the API words it. `params` fill the message and let the app translate it. */
export const describeProblem = ({ code, field, params }) => ({
	code,
	message: texts.t(`errors.${code}`, params),
	field,
	params,
});

/** A request that the server declines. Its code is a key of `errors` in locales/. */
export class Refusal extends Error {
	constructor(status, code, { field, params } = {}) {
		const problem = describeProblem({ code, field, params });
		super(problem.message);
		this.status = status;
		this.problem = problem;
	}
}

export const invalid = (code, details) => new Refusal(400, code, details);
export const unauthorized = (code) => new Refusal(401, code);
export const forbidden = (code = 'forbidden') => new Refusal(403, code);
export const notFound = () => new Refusal(404, 'not_found');
export const clash = (code, details) => new Refusal(409, code, details);
export const tooLarge = (code, params) => new Refusal(413, code, { params });
export const tooManyAttempts = () => new Refusal(429, 'too_many_attempts');

/** The clean value of some input, or a 400 that names the first thing wrong with it. */
export function parseInput(schema, input) {
	const parsed = schema.safeParse(input ?? {});
	if (parsed.success) return parsed.data;
	const { code, field } = firstProblem(parsed.error);
	throw invalid(code, { field });
}
