import { unique } from './collections.js';

const MONTH_LABEL_WIDTH = 80;

/** The smallest of 1, 2, 5, 10, 20, ... (or a tenth of them) that is at least the size. */
function roundStep(size) {
	const power = 10 ** Math.floor(Math.log10(size));
	return [1, 2, 5, 10].find((factor) => factor * power >= size) * power;
}

/** Round values for the grid lines. They span every value and zero, so a slope is not overstated. */
export function gridValues(values) {
	const low = Math.min(0, ...values);
	const high = Math.max(0, ...values);
	if (low === high) return [0, 1];
	const fine = roundStep((high - low) / 3);
	const step = values.every(Number.isInteger) ? Math.max(1, fine) : fine;
	const first = Math.floor(low / step);
	return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, at) => (first + at) * step);
}

/** The indexes of the months to name: the first, the last, and the middle one if there is room. */
function labelledIndexes(count, width) {
	const middle = count % 2 === 1 || count > 8 ? [Math.floor((count - 1) / 2)] : [];
	return unique([0, ...(width >= 3 * MONTH_LABEL_WIDTH ? middle : []), count - 1]);
}

function anchorOf(index, count) {
	if (count === 1) return 'middle';
	return { 0: 'start', [count - 1]: 'end' }[index] ?? 'middle';
}

/**
 * Lays `{ month, value }` points out in a box, on the scale of the `grid` values.
 * A null value gets no dot and breaks the line.
 */
export function layOutTrend(points, grid, { left, right, top, bottom }) {
	const count = points.length;
	const xOf = (index) => left + (right - left) * (count === 1 ? 0.5 : index / (count - 1));
	const yOf = (value) => bottom - ((bottom - top) * (value - grid[0])) / (grid.at(-1) - grid[0]);
	const dots = points.flatMap(({ month, value }, index) =>
		value == null
			? []
			: [{ month, x: xOf(index), y: yOf(value), joined: points[index - 1]?.value != null }],
	);
	return {
		dots,
		path: dots.map(({ x, y, joined }) => `${joined ? 'L' : 'M'}${x} ${y}`).join(' '),
		lines: grid.map((value) => ({ value, y: yOf(value) })),
		labels: labelledIndexes(count, right - left).map((index) => ({
			month: points[index].month,
			x: xOf(index),
			anchor: anchorOf(index, count),
		})),
	};
}
