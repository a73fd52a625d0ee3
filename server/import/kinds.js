import { z } from 'zod';

import { planHouseholds } from './householdPlan.js';
import { householdReader } from './householdRows.js';
import { planVillages, readVillage } from './villages.js';

const HOUSEHOLD = ['village', 'hamlet', 'headName', 'category', 'phone', 'landAcres'];
const PERSON = ['name', 'sex', 'birthYear', 'relation', 'isTechnician', 'isEntrepreneur'];
const HOUSEHOLD_TEMPLATE = [...HOUSEHOLD, ...PERSON, 'registeredOn'];
const VILLAGE = ['village', 'block', 'district'];

/**
 * The lists that can be imported. Each has:
 * - `template`, the columns of its blank file, and `fields`, all that it understands;
 * - `needs`, the columns that it must have, each as a list of alternatives;
 * - `subject`, the field that a column headed just "Name" holds;
 * - `reader(context, table)`, which gives the function that reads one row's cells;
 * - `plan(db, projectId, rows)`, which gives the outcome of each row that could be read.
 */
export const KINDS = {
	households: {
		template: HOUSEHOLD_TEMPLATE,
		fields: [...HOUSEHOLD_TEMPLATE, 'birthDate', 'age', 'block', 'district', 'lat', 'lng'],
		needs: [
			['village'],
			['headName'],
			['category'],
			['landAcres'],
			['sex'],
			['birthYear', 'birthDate', 'age'],
		],
		subject: 'name',
		reader: householdReader,
		plan: planHouseholds,
	},
	villages: {
		template: VILLAGE,
		fields: VILLAGE,
		needs: VILLAGE.map((field) => [field]),
		subject: 'village',
		reader: () => readVillage,
		plan: planVillages,
	},
};

export const kindSchema = z.enum(Object.keys(KINDS), 'unknown_option').default('households');
