const TALLEST = 3000;

/** Runs in the page: how much of the longest scroller is out of sight. */
const hiddenHeight = () =>
	[...document.querySelectorAll('div')]
		.filter((node) => /auto|scroll/.test(getComputedStyle(node).overflowY))
		.reduce((most, node) => Math.max(most, node.scrollHeight - node.clientHeight), 0);

/** Saves a picture of the screen. With `whole`, the phone is first made tall enough for all of it. */
export async function takeScreenshot(page, path, { whole = false } = {}) {
	const size = page.viewportSize();
	const extra = whole ? await page.evaluate(hiddenHeight) : 0;
	await page.setViewportSize({ ...size, height: Math.min(size.height + extra, TALLEST) });
	await page.screenshot({ path, animations: 'disabled' });
	await page.setViewportSize(size);
}
