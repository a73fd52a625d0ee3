import { randomUUID } from 'node:crypto';

import { getCompiledSchema } from '../compiledSchemas.js';
import * as cell from './cells.js';
import { spellingKey } from './spelling.js';
import { villageFinder } from './villages.js';
import { meansNoLand, vocabularyOf } from './words.js';

const SEXES = vocabularyOf('sex');
const FLAGS = vocabularyOf('flag');
const ACRES = /(acres?|ac\.?|एकड\u093c?)$/;

/** Equal for two households that are the same: one village, head name and phone. */
export const householdKey = ({ villageId, headName, phone }) =>
	[villageId, spellingKey(headName), phone].join('\n');

function householdOf(cells, { findVillage, categories, dates, registeredOn }) {
	const villageId = findVillage(cells).id;
	const headName = cell.textAt(cells, 'headName');
	if (headName === null) throw new cell.RowProblem('household_blank', 'headName');
	return {
		id: randomUUID(),
		villageId,
		headName,
		category: cell.codeAt(cells, 'category', categories),
		phone: cell.phoneAt(cells, 'phone'),
		landAcres: meansNoLand(cells.landAcres) ? 0 : cell.numberAt(cells, 'landAcres', ACRES),
		hamlet: cell.textAt(cells, 'hamlet'),
		lat: cell.numberAt(cells, 'lat'),
		lng: cell.numberAt(cells, 'lng'),
		registeredOn: cell.dateAt(cells, 'registeredOn', dates) ?? registeredOn,
	};
}

/** An age is the age on the day of registration, which in an old survey is not today. */
function birthYearOf(cells, registeredOn) {
	const year = cell.yearAt(cells, 'birthYear') ?? cell.yearAt(cells, 'birthDate');
	if (year !== null) return year;
	const age = cell.ageAt(cells, 'age');
	return age === null ? null : Number(registeredOn.slice(0, 4)) - age;
}

function memberOf(cells, { id, villageId, headName, registeredOn }, { relations }) {
	const name = cell.textAt(cells, 'name');
	const isHead = name === null || spellingKey(name) === spellingKey(headName);
	const relation = cell.codeAt(cells, 'relation', relations) ?? (isHead ? 'head' : null);
	if (name === null && relation !== 'head') throw new cell.RowProblem('member_unnamed', 'name');
	return {
		id: randomUUID(),
		villageId,
		householdId: id,
		name: name ?? headName,
		sex: cell.codeAt(cells, 'sex', SEXES),
		birthYear: birthYearOf(cells, registeredOn),
		relation,
		isTechnician: cell.codeAt(cells, 'isTechnician', FLAGS) === 'yes',
		isEntrepreneur: cell.codeAt(cells, 'isEntrepreneur', FLAGS) === 'yes',
		registeredOn,
	};
}

/** The function that reads a row of a table as one person and her household. */
export function householdReader({ rules, villages, registeredOn }, table) {
	const known = {
		findVillage: villageFinder(villages),
		categories: vocabularyOf('categories', rules.lists.categories),
		relations: vocabularyOf('relations', rules.lists.relations),
		dates: { monthFirst: table.rows.some(({ cells }) => cell.isMonthFirst(cells.registeredOn)) },
		registeredOn,
	};
	const parseRecord = (entity, input) => cell.passSchema(getCompiledSchema(entity, rules), input);
	return (cells) => {
		const household = parseRecord('household', householdOf(cells, known));
		const member = parseRecord('member', memberOf(cells, household, known));
		return { household, member, key: householdKey(household), nameKey: spellingKey(member.name) };
	};
}
