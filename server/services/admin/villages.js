import { villageKey, villageSchema } from '../../../schemas/village.js';
import { clash } from '../../errors.js';
import { manageRows } from './collection.js';

function settle(village, { others }) {
	const key = villageKey(village);
	const twin = others.find((other) => villageKey(other) === key);
	if (!twin) return village;
	throw clash(twin.status === 'active' ? 'village_taken' : 'village_taken_retired', {
		field: 'name',
	});
}

export const villages = manageRows({ entity: 'village', schema: villageSchema, settle });
