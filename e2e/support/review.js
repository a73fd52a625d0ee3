import { expect } from '@playwright/test';

const button = ({ page, t }, key) => page.getByRole('button', { name: t(key), exact: true });

/** Opens, from a reviewer's Review tab, the one waiting record whose card has this text. */
export async function openForReview({ page, t }, text) {
	await page.getByRole('tab', { name: t('common.tabs.review') }).click();
	await page.getByRole('button').filter({ hasText: text }).click();
}

const backInQueue = ({ page, t }) =>
	expect(page.getByRole('tab', { name: t('common.tabs.review') })).toBeVisible();

/** Approves the waiting record whose card has this text. */
export async function approveOnScreen(phone, text) {
	await openForReview(phone, text);
	await button(phone, 'review.action.approve').click();
	await backInQueue(phone);
}

/** Returns the record that is open for review. */
export async function returnOnScreen(phone, comment) {
	await button(phone, 'review.action.return').click();
	await phone.page.getByLabel(phone.t('review.comment')).fill(comment);
	await button(phone, 'review.sendBack').click();
	await expect(button(phone, 'review.sendBack')).toBeHidden();
}
