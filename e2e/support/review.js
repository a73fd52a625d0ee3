import { expect } from '@playwright/test';

/** Opens, from a reviewer's Review tab, the one waiting record whose card has this text. */
export async function openForReview(phone, text) {
	await phone.openTab('review');
	await phone.openRow(text);
}

/** Approves the waiting record whose card has this text. */
export async function approveOnScreen(phone, text) {
	const { t } = phone;
	await openForReview(phone, text);
	await phone.pressButton(t('review.action.approve'));
	await expect(phone.getControl('tab', t('common.tabs.review'))).toBeVisible();
}

/** Returns the record that is open for review. */
export async function returnOnScreen(phone, comment) {
	const { t } = phone;
	await phone.pressButton(t('review.action.return'));
	await phone.getTextbox(t('review.comment')).fill(comment);
	await phone.pressButton(t('review.sendBack'));
	await expect(phone.getButton(t('review.sendBack'))).toBeHidden();
}
