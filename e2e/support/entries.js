/** Steps of the monthly round, in the phone's language. */
import { expect } from '@playwright/test';

import { boxOf, buttonOf } from './registers.js';

/** The row or card whose text begins so. */
export const rowOf = ({ page }, start) =>
	page.getByRole('button', { name: new RegExp(`^${start}`) });

/** Waits for the screen or sheet with this title. */
export const expectTitle = ({ page }, name) =>
	expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

/** Types `{ field: text }` into an open entry. */
export async function fillFigures(phone, figures) {
	for (const [field, text] of Object.entries(figures)) {
		await boxOf(phone, `records.field.${field}`).fill(String(text));
	}
}

export const saveAndNext = (phone) => buttonOf(phone, 'forms.saveAndNext').click();
