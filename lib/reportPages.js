const CHARACTER_WIDTH = 9;
const CELL_GAP = 8;
const SHORTEST_CELL = 10;

/**
 * Which of a table's columns to show, so that none is cut off or squeezed: `{ page, pages, start, end }`.
 * `longest` is the length of the longest figure, and `width` the room at normal text size.
 */
export function pageOfColumns({ count, longest, width, page: wanted }) {
	const cellWidth = Math.max(longest, SHORTEST_CELL) * CHARACTER_WIDTH + CELL_GAP;
	const size = Math.max(1, Math.floor((width + CELL_GAP) / cellWidth));
	const pages = Math.max(1, Math.ceil(count / size));
	const page = Math.min(Math.max(Math.trunc(wanted) || 0, 0), pages - 1);
	return { page, pages, start: page * size, end: Math.min(count, (page + 1) * size) };
}
