/** What a reviewer weighs. An item is `{ entity, record, previous, conflicts, missingPhotos }`. */
import { valueFields } from '../schemas/entry.js';
import { jumpOf } from './largeJumps.js';

/** Names one version of a record, so that a tick does not carry over to a newer one. */
export const versionOf = ({ record }) => `${record.id} ${record.updatedAt}`;

/** An entry's `{ code, field, value, earlier, jump }`, for each field that is asked or answered. */
export function figuresOf({ entity, record, previous }, rules) {
	if (entity !== 'entry') return [];
	return Object.entries(valueFields(record.toolCode, rules))
		.filter(([code, { hidden }]) => !hidden || record.values[code] != null)
		.map(([code, field]) => {
			const [value, earlier] = [record.values[code], previous?.values[code]];
			return { code, field, value, earlier, jump: jumpOf(field, earlier, value) };
		});
}

/** The reasons to look twice at an item: any of `photos`, `jump` and `conflict`. */
export const warningsOf = (item, rules) =>
	[
		item.missingPhotos.length > 0 && 'photos',
		figuresOf(item, rules).some(({ jump }) => jump) && 'jump',
		item.conflicts.length > 0 && 'conflict',
	].filter(Boolean);

/** Whether nothing that is still on its way keeps an item from being approved. */
export const isComplete = ({ missingPhotos }) => missingPhotos.length === 0;

/**
 * A paged list's `{ pages, pageParams }` without some records. An emptied page goes too, so that
 * what is loaded, and reloaded from the start, does not grow as she works through the list.
 */
export function withoutRecords({ pages, pageParams }, records) {
	const ids = new Set(records.map(({ id }) => id));
	const left = pages
		.map((page) => ({ ...page, items: page.items.filter(({ record }) => !ids.has(record.id)) }))
		.filter(({ items }, index) => items.length > 0 || index === pages.length - 1);
	return { pages: left, pageParams: pageParams.slice(0, left.length) };
}

/**
 * A record's history, newest first: each accepted version and each conflicting copy, with the
 * version that stood `before` it.
 */
export function timelineOf({ entries, conflicts }) {
	const versions = entries.map((entry, index) => ({
		...entry,
		before: entries[index - 1]?.record,
	}));
	const copies = conflicts.map((copy) => {
		const standing = entries.filter(({ at }) => at <= copy.at).at(-1) ?? entries[0];
		return { ...copy, action: 'conflict', before: standing?.record };
	});
	return [...versions, ...copies]
		.map((event, index) => ({ ...event, id: String(index) }))
		.sort((a, b) => Date.parse(b.at) - Date.parse(a.at) || b.id - a.id);
}
