import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The cell container of `List`. FlashList binds `onLayout` to the cell's index and throws if that
 * index is out of bounds when the event arrives, which happens after the list shrinks. A late
 * event therefore goes to the current `onLayout`, and is dropped once the cell has unmounted.
 */
export function ListCell({ index, onLayout, ...viewProps }) {
	const onLayoutRef = useRef(null);
	useLayoutEffect(() => {
		onLayoutRef.current = onLayout;
		return () => {
			onLayoutRef.current = null;
		};
	}, [onLayout]);
	return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
