import { useMemo } from 'react';

import { searchKey } from '@/lib/text';

/** The `{ label, detail? }` options that match the typed text, however it is spelt or spaced. */
export function useSearch(options, text) {
	const wanted = searchKey(text);
	const searching = wanted !== '';
	const keys = useMemo(
		() =>
			searching ? options.map(({ label, detail }) => searchKey(label + (detail ?? ''))) : null,
		[options, searching],
	);
	return useMemo(
		() => (keys ? options.filter((_, index) => keys[index].includes(wanted)) : options),
		[options, keys, wanted],
	);
}
