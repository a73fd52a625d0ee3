/**
 * How a bucket's items are spread over stored values. A part is `{ items, length }`, where
 * `length` is that of its JSON. A character takes at most 3 bytes.
 */
import { StoreError } from './errors.js';

/** A part is split when it would pass this length. */
export const PART_LENGTH = 64_000;

/** Only a part this short takes new items, so adding one never rewrites much. */
const OPEN_LENGTH = 4_000;

/** Well above four copies of the longest valid record, which is what a conflict may hold. */
const ITEM_LENGTH = 200_000;

function serialise(item) {
	const json = JSON.stringify(item);
	if (json.length > ITEM_LENGTH) throw new StoreError('text_too_long');
	return json;
}

/** One part for the items, or several if they do not fit. */
function pack(items) {
	const groups = [{ items: [], texts: [], length: 1 }];
	for (const item of items) {
		const json = serialise(item);
		let group = groups.at(-1);
		if (group.items.length > 0 && group.length + json.length >= PART_LENGTH) {
			group = { items: [], texts: [], length: 1 };
			groups.push(group);
		}
		group.items.push(item);
		group.texts.push(json);
		group.length += json.length + 1;
	}
	return groups.map(({ texts, ...part }) => ({ part, json: `[${texts.join(',')}]` }));
}

/** A Map from the index of each part that the edits touch to the items that it should hold. */
function editedParts(parts, edits) {
	const edited = new Map();
	const unplaced = new Map(edits);
	parts.forEach(({ items }, index) => {
		if (!items.some(({ id }) => edits.has(id))) return;
		const next = items.map((item) => (unplaced.delete(item.id) ? edits.get(item.id) : item));
		edited.set(index, next.filter(Boolean));
	});
	const added = [...unplaced.values()].filter(Boolean);
	if (added.length > 0) {
		const open = parts.findIndex(({ length }) => length < OPEN_LENGTH);
		if (open < 0) edited.set(parts.length, added);
		else edited.set(open, (edited.get(open) ?? parts[open].items).concat(added));
	}
	return edited;
}

/**
 * Applies `edits`, a Map from id to the new item or to null, without changing `parts`.
 * Gives the next `parts` and `writes`, the `[index, json]` of only those that changed.
 */
export function planParts(parts, edits) {
	const next = [...parts];
	const writes = [];
	for (const [home, items] of editedParts(parts, edits)) {
		pack(items).forEach(({ part, json }, piece) => {
			const index = piece === 0 && home < parts.length ? home : next.length;
			next[index] = part;
			writes.push([index, json]);
		});
	}
	while (next.at(-1)?.items.length === 0) next.pop();
	return { parts: next, writes: writes.filter(([index]) => index < next.length) };
}
