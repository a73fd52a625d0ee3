import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/components/ui/ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 328, height: 72 } } };

const getLayoutHandler = () => screen.getByTestId('cell').props.onLayout;

test('a late layout event goes to the current handler of a recycled cell', () => {
	const staleHandler = jest.fn();
	const currentHandler = jest.fn();
	render(<ListCell testID="cell" index={9} onLayout={staleHandler} />);
	const dispatchLayout = getLayoutHandler();

	screen.rerender(<ListCell testID="cell" index={0} onLayout={currentHandler} />);
	dispatchLayout(LAYOUT_EVENT);

	expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
	expect(staleHandler).not.toHaveBeenCalled();
});

test('a late layout event is dropped after the cell unmounts', () => {
	const onLayout = jest.fn();
	render(<ListCell testID="cell" index={9} onLayout={onLayout} />);
	const dispatchLayout = getLayoutHandler();

	screen.unmount();
	dispatchLayout(LAYOUT_EVENT);

	expect(onLayout).not.toHaveBeenCalled();
});
