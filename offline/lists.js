/** Filtered lists, which leave out what is retired and what belongs to something retired. */
import { ENTITIES, parentIdOf } from '../schemas/entities.js';
import { TOOLS } from '../schemas/entry.js';
import { monthOf } from './layout.js';
import { readRecord, readRecords } from './overlay.js';

export const isRetired = ({ status }) => status === 'retired';

/** The type of the household or subject that a member or entry belongs to. */
export function parentEntityOf(entity, record) {
	const { parent, fields } = ENTITIES[entity];
	return parent && fields[parent].to(record)[0];
}

/** A test for the records of one shelf that are retired or belong to one that is. */
export async function hiddenTest(db, entity, { toolCode, villageIds }) {
	const parentEntity = parentEntityOf(entity, { toolCode });
	if (!parentEntity) return isRetired;
	const parents = await readRecords(db, parentEntity, { villageIds });
	const isParentHidden = await hiddenTest(db, parentEntity, { villageIds });
	const hiddenIds = new Set(parents.filter(isParentHidden).map(({ id }) => id));
	if (hiddenIds.size === 0) return isRetired;
	return (record) => isRetired(record) || hiddenIds.has(parentIdOf(entity, record));
}

/** The one village that can hold what a filter asks for, if there is such a village. */
async function onlyVillageOf(db, entity, where) {
	const parentId = parentIdOf(entity, where);
	if (where.villageId || !parentId) return where.villageId;
	return (await readRecord(db, parentEntityOf(entity, where), parentId))?.villageId;
}

async function listShelf(db, entity, where, months) {
	const villageId = await onlyVillageOf(db, entity, where);
	const scope = { toolCode: where.toolCode, villageIds: villageId && [villageId], months };
	let records = await readRecords(db, entity, scope);
	for (const [field, value] of Object.entries(where)) {
		if (value !== undefined) records = records.filter((record) => record[field] === value);
	}
	if (months) records = records.filter((record) => months.includes(monthOf(entity, record)));
	if (records.length === 0) return records;
	const isHidden = await hiddenTest(db, entity, scope);
	return records.filter((record) => !isHidden(record));
}

/** Members come last, because there are most of them to read. */
const TOOL_CODES = Object.keys(TOOLS).sort(
	(a, b) => (TOOLS[a].subject === 'member') - (TOOLS[b].subject === 'member'),
);

/** The tools whose entries a filter can match: those for the subject's type, if it names one. */
async function toolsFor(db, { toolCode, subjectId, villageId }) {
	if (toolCode) return [toolCode];
	for (const { subject } of subjectId ? TOOL_CODES.map((code) => TOOLS[code]) : []) {
		if (await readRecord(db, subject, subjectId, { villageId })) {
			return TOOL_CODES.filter((code) => TOOLS[code].subject === subject);
		}
	}
	return TOOL_CODES;
}

/** The records that match `{ villageId?, month?, months?, where?: { field: value } }`. */
export async function listRecords(db, entity, filter = {}) {
	const where = { villageId: filter.villageId || undefined, ...filter.where };
	const months = filter.month ? [filter.month] : filter.months;
	if (entity !== 'entry') return listShelf(db, entity, where, months);
	const lists = [];
	for (const toolCode of await toolsFor(db, where)) {
		lists.push(await listShelf(db, entity, { ...where, toolCode }, months));
	}
	return [].concat(...lists);
}
