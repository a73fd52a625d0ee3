import { optionCodes } from '../../../schemas/options.js';
import { invalid } from '../../errors.js';

/**
 * The options to store in place of `stored`, each new one with a code. None may go missing,
 * because old records and offline phones still use it.
 */
export function settleOptions(options, stored, field) {
	const kept = new Set(options.map(({ code }) => code));
	if (!stored.every(({ code }) => kept.has(code))) throw invalid('option_removed', { field });
	const codes = optionCodes(options);
	return options.map(({ label, hidden }, index) => ({
		code: codes[index],
		label,
		...(hidden && { hidden }),
	}));
}
