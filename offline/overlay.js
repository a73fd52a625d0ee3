/** What screens read: the server's copies with unsent changes laid over them. */
import { unique } from '../lib/collections.js';
import { ENTITIES, parentIdOf } from '../schemas/entities.js';
import { TOOLS } from '../schemas/entry.js';
import { syncStateOf } from './changes.js';
import { copiesAt, findCopy, readCopies } from './copies.js';
import { previousMonth } from './indexes.js';
import { latestBucket, monthOf, RETURNED, shelfOf, shelvesOf, UNSENT } from './layout.js';
import { monthsOn, villagesOn } from './manifest.js';

const isRetired = ({ status }) => status === 'retired';

function parentEntityOf(entity, record) {
	const { parent, fields } = ENTITIES[entity];
	return parent && fields[parent].to(record)[0];
}

const changesOf = (db, entity) => db.all(UNSENT).filter((change) => change.entity === entity);

/** The households whose village she has corrected, which their members follow at once. */
const movesOf = (db) =>
	changesOf(db, 'household').filter(
		({ opened, record }) => opened?.villageId && opened.villageId !== record.villageId,
	);

function followHousehold(moves, member) {
	const villageId = moves.find(({ id }) => id === member.householdId)?.record.villageId;
	return villageId ? { ...member, villageId } : member;
}

/** The reads of a store. Each takes the database, or a turn at it, first. */
export function createOverlay({ userId, launchId }) {
	const views = new WeakMap();

	/** A change as a record: the same object until the change is replaced. */
	function viewOf(change) {
		if (!views.has(change)) {
			views.set(change, {
				createdBy: change.opened?.createdBy ?? userId,
				updatedBy: userId,
				...change.record,
				updatedAt: change.base,
				syncState: syncStateOf(change),
				...(change.rejection && { rejection: change.rejection }),
				...(change.heldIn === launchId && { awaitingLocation: true }),
			});
		}
		return views.get(change);
	}

	async function get(db, entity, id, hint) {
		const change = db.get(UNSENT, id);
		const record =
			change?.entity === entity ? viewOf(change) : await findCopy(db, entity, id, hint);
		if (!record) return null;
		return entity === 'member' ? followHousehold(movesOf(db), record) : record;
	}

	/** The copies in a scope and all unsent records of the type, retired ones too. */
	async function readAll(db, entity, scope) {
		const copies = await readCopies(db, entity, scope);
		const changes = changesOf(db, entity);
		if (changes.length === 0) return copies;
		const changed = new Set(changes.map(({ id }) => id));
		return copies.filter(({ id }) => !changed.has(id)).concat(changes.map(viewOf));
	}

	/** A test for the records of one shelf that are retired or belong to one that is. */
	async function hiddenTest(db, entity, { toolCode, villageIds }) {
		const parentEntity = parentEntityOf(entity, { toolCode });
		if (!parentEntity) return isRetired;
		const parents = await readAll(db, parentEntity, { villageIds });
		const isParentHidden = await hiddenTest(db, parentEntity, { villageIds });
		const hiddenIds = new Set(parents.filter(isParentHidden).map(({ id }) => id));
		if (hiddenIds.size === 0) return isRetired;
		return (record) => isRetired(record) || hiddenIds.has(parentIdOf(entity, record));
	}

	/** The villages whose buckets can hold what a filter asks for, or nothing if any can. */
	async function villagesFor(db, entity, { villageId, where }) {
		const parentId = parentIdOf(entity, where);
		const parent =
			parentId && (await get(db, parentEntityOf(entity, where), parentId, { villageId }));
		const home = villageId || parent?.villageId;
		return home ? [home, ...movesOf(db).map(({ opened }) => opened.villageId)] : undefined;
	}

	async function listShelf(db, entity, { villageId, months, where }) {
		const villageIds = await villagesFor(db, entity, { villageId, where });
		const scope = { toolCode: where.toolCode, villageIds, months };
		let records = await readAll(db, entity, scope);
		const moves = entity === 'member' ? movesOf(db) : [];
		if (moves.length > 0) records = records.map((member) => followHousehold(moves, member));
		for (const [field, value] of Object.entries({ villageId: villageId || undefined, ...where })) {
			if (value !== undefined) records = records.filter((record) => record[field] === value);
		}
		if (months) records = records.filter((record) => months.includes(monthOf(entity, record)));
		if (records.length === 0) return records;
		const isHidden = await hiddenTest(db, entity, scope);
		return records.filter((record) => !isHidden(record));
	}

	/** The tools whose entries a filter can match. A subject has entries in one tool only. */
	async function toolsFor(db, { villageId, where: { toolCode, subjectId } }) {
		if (toolCode) return [toolCode];
		for (const [code, { subject }] of subjectId ? Object.entries(TOOLS) : []) {
			if (await get(db, subject, subjectId, { villageId })) return [code];
		}
		return Object.keys(TOOLS);
	}

	async function list(
		db,
		entity,
		{ villageId, month, months = month && [month], where = {} } = {},
	) {
		const filter = { villageId, months, where };
		if (entity !== 'entry') return listShelf(db, entity, filter);
		const lists = [];
		for (const toolCode of await toolsFor(db, filter)) {
			lists.push(await listShelf(db, entity, { ...filter, where: { ...where, toolCode } }));
		}
		return [].concat(...lists);
	}

	function months(db, entity) {
		const stored = shelvesOf(entity).flatMap((shelf) => monthsOn(db, shelf));
		const unsent = changesOf(db, entity).flatMap(({ record }) => monthOf(entity, record) ?? []);
		return unique([...stored, ...unsent])
			.sort()
			.reverse();
	}

	async function latestMonths(db, toolCode) {
		const villageIds = villagesOn(db, shelfOf('entry', { toolCode }));
		const buckets = villageIds.map((villageId) => latestBucket(toolCode, villageId));
		await db.load(buckets);
		const latest = new Map();
		for (const bucket of buckets) db.all(bucket).forEach(({ id, month }) => latest.set(id, month));

		const unsent = changesOf(db, 'entry')
			.map(({ record }) => record)
			.filter((entry) => entry.toolCode === toolCode);
		const stands = (copy) => !isRetired(db.get(UNSENT, copy.id)?.record ?? copy);
		for (const entry of unsent.filter(isRetired)) {
			if (latest.get(entry.subjectId) !== entry.month) continue;
			const month = await previousMonth(db, entry, stands);
			if (month) latest.set(entry.subjectId, month);
			else latest.delete(entry.subjectId);
		}
		for (const { subjectId, month } of unsent.filter(stands)) {
			if (month > (latest.get(subjectId) ?? '')) latest.set(subjectId, month);
		}
		return latest;
	}

	async function returned(db) {
		await db.load([RETURNED]);
		const places = db.all(RETURNED);
		const found = [];
		for (const [index, copy] of (await copiesAt(db, places)).entries()) {
			const { entity } = places[index];
			const change = db.get(UNSENT, copy.id);
			const record = change ? viewOf(change) : copy;
			const isHidden = await hiddenTest(db, entity, { ...copy, villageIds: [copy.villageId] });
			if (record.reviewState === 'returned' && !isHidden(record)) found.push({ entity, record });
		}
		return found;
	}

	return { viewOf, get, list, months, latestMonths, returned };
}
