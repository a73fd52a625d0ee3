import { ENTITIES, sameValue } from '../schemas/entities.js';
import { NO_VALUE } from './format.js';
import { fieldText, recordRows } from './recordText.js';

function rowsByKey(entity, record, words) {
	const status = {
		key: 'status',
		value: record.status,
		label: words.t('records.field.status'),
		text: words.format.choice('status', record.status),
	};
	return new Map([status, ...recordRows(entity, record, words)].map((row) => [row.key, row]));
}

/**
 * The fields in which the two sides of a conflict differ, in words: `{ key, label, mine, server,
 * isHers, isList }`. Those that she changed come first. A list shows only who is not in both.
 */
export function conflictRows({ entity, record, server, opened }, words) {
	const [mine, theirs, before] = [record, server, { toolCode: record.toolCode, ...opened }].map(
		(version) => rowsByKey(entity, version, words),
	);
	const differs = (key, a, b) => !sameValue(a.get(key)?.value, b.get(key)?.value);

	function describe({ key, label }) {
		const field = ENTITIES[entity].fields[key];
		const isList = field?.kind === 'memberList';
		function textOf(side, other) {
			if (!isList) return side.get(key)?.text ?? NO_VALUE;
			const onlyHere = side.get(key).value.filter((id) => !other.get(key).value.includes(id));
			return onlyHere.length > 0 ? fieldText(onlyHere, field, words) : NO_VALUE;
		}
		const isHers = differs(key, mine, before);
		return { key, label, mine: textOf(mine, theirs), server: textOf(theirs, mine), isHers, isList };
	}

	return [...new Map([...mine, ...theirs]).values()]
		.filter(({ key }) => differs(key, mine, theirs))
		.map(describe)
		.sort((a, b) => b.isHers - a.isHers);
}
