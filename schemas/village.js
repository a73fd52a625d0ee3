import { z } from 'zod';

import { searchKey } from '../lib/text.js';
import * as field from './fields.js';

export const villageSchema = z.object(
	field.shapeOf({ name: field.name(), block: field.shortText(), district: field.shortText() }),
	'invalid_value',
);

/**
 * Equal for two villages that are the same place: one name in one block of one district,
 * whatever the case, spacing or digits.
 */
export const villageKey = ({ name, block, district }) =>
	[name, block, district].map(searchKey).join('\n');
