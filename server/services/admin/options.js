import { codeFrom } from '../../../lib/codes.js';
import { invalid } from '../../errors.js';

/**
 * The options to store in place of `stored`, each new one with a code. None may go missing,
 * because old records and offline phones still use it.
 */
export function settleOptions(options, stored, field) {
	const codes = options.map(({ code }) => code);
	if (!stored.every(({ code }) => codes.includes(code))) throw invalid('option_removed', { field });
	return options.map(({ label, hidden }, index) => {
		codes[index] ??= codeFrom(label.en, codes, 'option');
		return { code: codes[index], label, ...(hidden && { hidden }) };
	});
}
