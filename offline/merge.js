import { unique } from '../lib/collections.js';
import { changedFields, ENTITIES, sameValue } from '../schemas/entities.js';

/** A record with only what a phone sets. */
export function ownFields(entity, record) {
	const names = ['id', 'villageId', ...Object.keys(ENTITIES[entity].fields)];
	const present = names.filter((name) => record[name] !== undefined);
	return {
		...Object.fromEntries(present.map((name) => [name, record[name]])),
		status: record.status ?? 'active',
		...(ENTITIES[entity].reviewed && { reviewState: 'submitted' }),
	};
}

function mergeLists(opened, mine, theirs) {
	const kept = theirs.filter((item) => mine.includes(item) || !opened.includes(item));
	return unique([...kept, ...mine.filter((item) => !opened.includes(item))]);
}

function mergeAnswers(opened, mine, theirs) {
	const answerTo = (code) => (sameValue(opened[code], mine[code]) ? theirs : mine)[code];
	const codes = Object.keys({ ...theirs, ...mine }).filter((code) => answerTo(code) != null);
	return Object.fromEntries(codes.map((code) => [code, answerTo(code)]));
}

function mergeField(kind, versions) {
	if (kind === 'memberList' || kind === 'photos') {
		return mergeLists(...versions.map((list) => list ?? []));
	}
	if (kind === 'values') return mergeAnswers(...versions.map((answers) => answers ?? {}));
	return versions[1] ?? null;
}

/**
 * Lays what she changed, from `opened` to `mine`, over `theirs`: field by field, answer by
 * answer, and as additions and removals in a list. `opened` is null if she began from nothing.
 */
export function mergeRecords(entity, { opened, mine, theirs }) {
	const merged = ownFields(entity, theirs);
	for (const name of changedFields(entity, opened ?? {}, mine)) {
		const versions = [opened?.[name], mine[name], theirs[name]];
		merged[name] = mergeField(ENTITIES[entity].fields[name]?.kind, versions);
	}
	return merged;
}
