import { useEffect, useMemo } from 'react';

import { CHUNK_SIZE, forEachInChunks } from '@/lib/scheduling';
import { search, searchEntryOf } from '@/lib/search';

// Lets the screen that shows the options finish rendering first.
const INDEXING_DELAY_MS = 200;

const entryCache = new WeakMap();

function getSearchEntry(option) {
	if (!entryCache.has(option)) entryCache.set(option, searchEntryOf([option.label, option.detail]));
	return entryCache.get(option);
}

/**
 * The `{ label, detail? }` options that match `text`, those that match by label first. A long list
 * is indexed in the background, so that the first keystroke does not have to.
 */
export function useSearch(options, text) {
	useEffect(() => {
		if (options.length <= CHUNK_SIZE) return;
		const timer = setTimeout(() => forEachInChunks(options, getSearchEntry), INDEXING_DELAY_MS);
		return () => clearTimeout(timer);
	}, [options]);
	return useMemo(
		() => (text.trim() === '' ? options : search(options, getSearchEntry, text)),
		[options, text],
	);
}
