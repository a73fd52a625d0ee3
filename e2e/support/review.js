import { expect } from '@playwright/test';

import { buttonOf } from './registers.js';

const reviewTab = ({ page, t }) => page.getByRole('tab', { name: t('common.tabs.review') });

/** Opens, from a reviewer's Review tab, the one waiting record whose card has this text. */
export async function openForReview(phone, text) {
	await reviewTab(phone).click();
	await phone.page.getByRole('button').filter({ hasText: text }).click();
}

/** Approves the waiting record whose card has this text. */
export async function approveOnScreen(phone, text) {
	await openForReview(phone, text);
	await buttonOf(phone, 'review.action.approve').click();
	await expect(reviewTab(phone)).toBeVisible();
}

/** Returns the record that is open for review. */
export async function returnOnScreen(phone, comment) {
	await buttonOf(phone, 'review.action.return').click();
	await phone.page.getByLabel(phone.t('review.comment')).fill(comment);
	await buttonOf(phone, 'review.sendBack').click();
	await expect(buttonOf(phone, 'review.sendBack')).toBeHidden();
}
