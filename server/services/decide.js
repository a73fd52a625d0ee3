import { changedFields, ENTITIES, parentIdOf, referencesOf } from '../../schemas/entities.js';
import { describeProblem } from '../errors.js';
import { editedVersion } from './versions.js';

const rejected = (code, field) => ({
	result: 'rejected',
	reason: describeProblem({ code, field }),
});
const synced = ({ updatedAt }) => ({ result: 'synced', updatedAt });

const findOwn = (records, id) => (records.get(id)?.foreign ? undefined : records.get(id));

const childrenOf = (records, id) =>
	[...records.values()].filter(({ entity, record }) => parentIdOf(entity, record) === id);

/** Whether a record, or one of its members, has a monthly entry or is in a group. */
function isRooted(records, id) {
	const family = new Set([id, ...childrenOf(records, id).map(({ record }) => record.id)]);
	return [...records.values()].some(
		({ record }) =>
			family.has(record.subjectId) || record.memberIds?.some((member) => family.has(member)),
	);
}

/** Saving a returned record resubmits it, so that is news even with the same values. */
const isNews = (entity, stored, record) =>
	changedFields(entity, stored, record).length > 0 ||
	(stored.reviewState === 'returned' && record.status === 'active');

function refusalOfEdit(records, entity, stored, record) {
	const revives = stored.status === 'retired' && record.status === 'active';
	if (revives) return entity === 'entry' ? null : rejected('record_retired');
	if (stored.reviewState === 'approved') return rejected('record_approved');
	if (stored.householdId !== record.householdId) return rejected('household_fixed', 'householdId');
	if (stored.villageId !== record.villageId && isRooted(records, record.id)) {
		return rejected('village_locked', 'villageId');
	}
	return null;
}

/** The answer to a valid change that writes nothing, or null if it is to be written. */
function answerWithoutWriting({ entity, baseUpdatedAt }, record, records, scope) {
	const { entity: storedEntity, record: stored } = records.get(record.id) ?? {};
	if (!scope.has(record.villageId) || (stored && !scope.has(stored.villageId))) {
		return rejected('out_of_scope', 'villageId');
	}
	if (stored && storedEntity !== entity) return rejected('id_taken', 'id');

	const missing = referencesOf(entity, record).find(
		({ id, to }) => !to.includes(findOwn(records, id)?.entity),
	);
	if (missing) return rejected('missing_reference', missing.field);

	if (!stored) return null;
	if (!isNews(entity, stored, record)) return synced(stored);
	if (!baseUpdatedAt || Date.parse(baseUpdatedAt) < Date.parse(stored.updatedAt)) {
		return { result: 'conflict', server: stored };
	}
	return refusalOfEdit(records, entity, stored, record);
}

/** The accepted version, then the members that follow it to another village. */
function versionsOf({ entity, changeId }, record, records, author) {
	const stored = records.get(record.id)?.record;
	const fields = ENTITIES[entity].reviewed ? { ...record, reviewComment: null } : record;
	const version = editedVersion(entity, stored, fields, author);
	version.changeId = changeId;
	// Only a reviewer restores. From a phone, this is a new entry for a retired month.
	if (version.action === 'restore') version.action = 'create';
	if (!stored || stored.villageId === record.villageId) return [version];

	const followers = childrenOf(records, record.id).map((child) => ({
		entity: child.entity,
		record: { ...child.record, villageId: record.villageId },
	}));
	return [version, ...followers].map((moved) => ({ ...moved, movedFrom: stored.villageId }));
}

function inParentsVillage({ entity, record }, records) {
	const parent = findOwn(records, parentIdOf(entity, record));
	return parent ? { ...record, villageId: parent.record.villageId } : record;
}

/**
 * Decides a batch of parsed changes in order, each seeing those before it. Pure.
 *
 * @param {object[]} changes from `parseChanges`
 * @param {object} known `accepted`, a Map of change id to `{ id, updatedAt }`, and `records`,
 *   a list of `{ entity, record, foreign? }` that holds at least all that the batch touches
 * @param {object} author `{ userId, villageIds, now }`
 * @returns `results` to answer with, `versions` to write and `conflicts` to keep
 */
export function decideChanges(changes, known, author) {
	const records = new Map(known.records.map((found) => [found.record.id, found]));
	const accepted = new Map(known.accepted);
	const scope = new Set(author.villageIds);
	const versions = [];
	const conflicts = [];

	function decide(change) {
		const { changeId, entity, problem } = change;
		if (accepted.has(changeId)) return { result: 'synced', ...accepted.get(changeId) };
		if (problem) return rejected(problem.code, problem.field);

		const record = inParentsVillage(change, records);
		const answer = answerWithoutWriting(change, record, records, scope);
		if (answer?.result === 'conflict') conflicts.push({ changeId, entity, record });
		if (answer) return answer;

		const written = versionsOf(change, record, records, author);
		for (const version of written) records.set(version.record.id, version);
		versions.push(...written);
		accepted.set(changeId, { id: change.id, updatedAt: written[0].record.updatedAt });
		return synced(written[0].record);
	}

	const results = changes.map((change) => ({ id: change.id, ...decide(change) }));
	return { results, versions, conflicts };
}
