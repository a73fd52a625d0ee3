import { useMemo } from 'react';

import { search, searchEntryOf } from '@/lib/search';

/** The `{ label, detail? }` options that match the typed text, those that match by label first. */
export function useSearch(options, text) {
	const searching = text.trim() !== '';
	const entries = useMemo(
		() => (searching ? options.map(({ label, detail }) => searchEntryOf([label, detail])) : null),
		[options, searching],
	);
	return useMemo(
		() => (entries ? search(options, (_, index) => entries[index], text) : options),
		[options, entries, text],
	);
}
