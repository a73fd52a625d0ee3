import { z } from 'zod';

import { LIMITS } from '../constants/limits.js';
import { countMonths, isMonth } from '../lib/dates.js';

const isPeriod = (ends) => ends.length <= 2 && ends.every(isMonth);

/** Reads `2026-04..2026-06`, or one month, as `{ first, last }`. */
export const periodSchema = z
	.string('period_format')
	.transform((text) => text.split('..'))
	.refine(isPeriod, { error: 'period_format', abort: true })
	.transform(([first, last = first]) => ({ first, last }))
	.refine(({ first, last }) => first <= last, 'period_order')
	.refine(({ first, last }) => countMonths(first, last) <= LIMITS.periodMonths, 'period_too_long');
