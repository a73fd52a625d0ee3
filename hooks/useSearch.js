import { useMemo } from 'react';

import { search, searchEntryOf } from '@/lib/search';

const entries = new WeakMap();

function entryOf(option) {
	if (!entries.has(option)) entries.set(option, searchEntryOf([option.label, option.detail]));
	return entries.get(option);
}

/** The `{ label, detail? }` options that match the typed text, those that match by label first. */
export const useSearch = (options, text) =>
	useMemo(() => (text.trim() === '' ? options : search(options, entryOf, text)), [options, text]);
