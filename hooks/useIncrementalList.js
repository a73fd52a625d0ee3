import { useMemo, useRef, useState } from 'react';

const INITIAL_ITEM_COUNT = 50;
// In screen heights.
const END_REACHED_THRESHOLD = 4;
// In pixels. Every row rendered off screen is rendered again at each keystroke.
const DRAW_DISTANCE = 100;

/**
 * Feeds a long, searchable array to a `List`. FlashList computes a layout for every item whenever
 * its data changes, so `listProps` holds only the first `items`, and more as the user scrolls.
 * Call `resetScroll` when a search or filter changes.
 */
export function useIncrementalList(items) {
	const listRef = useRef(null);
	const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_COUNT);
	const loadedItems = useMemo(() => items?.slice(0, itemLimit), [items, itemLimit]);

	function loadMoreItems() {
		if (items?.length > itemLimit) setItemLimit(2 * itemLimit);
	}

	function resetScroll() {
		setItemLimit(INITIAL_ITEM_COUNT);
		listRef.current.scrollToTop({ animated: false });
	}

	const listProps = {
		ref: listRef,
		items: loadedItems,
		onEndReached: loadMoreItems,
		onEndReachedThreshold: END_REACHED_THRESHOLD,
		drawDistance: DRAW_DISTANCE,
	};
	return { listProps, resetScroll };
}
