const WRITE_EVERY_MS = 250;

const typedPart = (values) =>
	JSON.stringify(values, (_key, value) => (value === '' || value === null ? undefined : value));

/**
 * Keeps one opened form's typing in the store as a draft. A form that is untouched, or put back
 * as it was, has none. `onWritten(succeeded)` hears how each write went.
 */
export function createDraftKeeper(store, entity, { values: initial, opened, resumed }, onWritten) {
	const { id } = initial;
	let kept = typedPart(initial);
	const untouched = resumed ? null : kept;
	let latest = initial;
	let timer = null;
	let closed = false;

	/** Writes what is typed now, and tells whether it is safe on the phone. */
	async function flush() {
		clearTimeout(timer);
		timer = null;
		const typed = typedPart(latest);
		if (closed || typed === kept) return true;
		kept = typed;
		try {
			const values = JSON.parse(JSON.stringify(latest));
			await (typed === untouched
				? store.removeDraft(id)
				: store.putDraft({ id, entity, values, opened }));
		} catch {
			kept = null;
		}
		onWritten(kept !== null);
		return kept !== null;
	}

	/** Takes note of new typing, which is written shortly. */
	function note(values) {
		latest = values;
		timer ??= setTimeout(flush, WRITE_EVERY_MS);
	}

	/** Stops keeping while `end` saves or removes the draft, and for good unless it fails or gives false. */
	async function closeWith(end) {
		closed = true;
		let ended = false;
		try {
			ended = (await end()) !== false;
			return ended;
		} finally {
			closed = ended;
			if (ended) onWritten(true);
			else flush();
		}
	}

	return {
		note,
		flush,
		closeWith,
		isClosed: () => closed,
		hasDraft: () => !closed && kept !== null && kept !== untouched,
	};
}
