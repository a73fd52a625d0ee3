import { setImmediate as letOthersRun } from 'node:timers/promises';

const SLICE = 1000;

/** The items in slices, each small enough to handle without holding up other requests. */
export const slicesOf = (items) =>
	Array.from({ length: Math.ceil(items.length / SLICE) }, (_, index) =>
		items.slice(index * SLICE, (index + 1) * SLICE),
	);

/** `flatMap` that lets other requests run between slices. */
export async function mapInSlices(items, change) {
	const changed = [];
	for (const slice of slicesOf(items)) {
		for (const result of slice.flatMap((item) => change(item))) changed.push(result);
		await letOthersRun();
	}
	return changed;
}
