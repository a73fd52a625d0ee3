/** How many items are processed between two turns of the event loop. */
export const CHUNK_SIZE = 100;

/** Resolves in a later task, after pending input and rendering. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/** Lets React commit its pending updates, and resolves after the frame that shows them. */
export async function waitForNextFrame() {
	await yieldToEventLoop();
	await new Promise((resolve) => requestAnimationFrame(resolve));
	await yieldToEventLoop();
}

/** Calls `processItem` for each of `items`, and yields between chunks so that input is handled. */
export async function forEachInChunks(items, processItem) {
	for (let start = 0; start < items.length; start += CHUNK_SIZE) {
		if (start > 0) await yieldToEventLoop();
		for (const item of items.slice(start, start + CHUNK_SIZE)) processItem(item);
	}
}
