/** A getter that gives the same result until one of the values that `sources()` lists changes. */
export function remember(sources, compute) {
	let last;
	return () => {
		const values = sources();
		if (!last || values.some((value, index) => value !== last.values[index])) {
			last = { values, result: compute() };
		}
		return last.result;
	};
}
