const MARGIN = 12;

const keepIn = (map) => (name, node) => {
	if (node) map.set(name, node);
	else map.delete(name);
};

/** Knows where one form's fields are on screen, to scroll to one or move the cursor on. */
export function createFieldPlaces() {
	const frames = new Map();
	const inputs = new Map();
	let scroller = null;
	let content = null;

	const topOf = (name) =>
		new Promise((resolve) =>
			frames.get(name).measureLayout(content, (_left, top) => resolve({ name, top })),
		);
	const topToBottom = async (names) =>
		content ? (await Promise.all(names.map(topOf))).sort((a, b) => a.top - b.top) : [];

	return {
		setFrame: keepIn(frames),
		setInput: keepIn(inputs),
		setScroller(node) {
			scroller = node;
		},
		setContent(node) {
			content = node;
		},
		has: (name) => frames.has(name),
		async scrollToFirst(names) {
			const [first] = await topToBottom(names.filter((name) => frames.has(name)));
			if (first) scroller?.scrollTo({ y: Math.max(0, first.top - MARGIN) });
		},
		/** Moves to the next field if that is typed too, and else puts the keyboard away. */
		async moveOnFrom(name) {
			const order = (await topToBottom([...frames.keys()])).map((place) => place.name);
			const next = inputs.get(order[order.indexOf(name) + 1]);
			if (next) next.focus();
			else inputs.get(name)?.blur();
		},
	};
}
