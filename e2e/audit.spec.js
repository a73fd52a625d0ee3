import { expect, test } from '@playwright/test';

import { screenProblems } from './support/audit.js';

test('the screen audit finds a raw key, text past the edge and a nameless button', async ({
	page,
}) => {
	await page.setContent(`
		<html lang="en"><main>
			<div dir="auto">households.list.empty</div>
			<div dir="auto">Send households.csv to admin.office@example.org</div>
			<div dir="auto" style="width: 150vw">Too wide</div>
			<div style="overflow-x: auto"><div dir="auto" style="width: 150vw">A table</div></div>
			<button></button>
		</main></html>`);

	expect(await screenProblems(page)).toEqual([
		'untranslated: households.list.empty',
		'past the edge: Too wide',
		expect.stringContaining('button-name'),
	]);
});
