/** Repeatable random choices from a seed. */
export function createDice(seed) {
	let state = (seed % 2147483646) + 1;
	const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
	const between = (min, max) => min + Math.floor(next() * (max - min + 1));
	return {
		between,
		chance: (share) => next() < share,
		pick: (items) => items[between(0, items.length - 1)],
	};
}
