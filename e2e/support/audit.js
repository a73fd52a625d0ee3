import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import en from '../../locales/en/index.js';

const UNTRANSLATED = new RegExp(
	`(?<![\\w@.])(${Object.keys(en).join('|')})(\\.(?!(csv|xlsx?|zip)\\b)\\w+)+(?![\\w.]*@)|{{\\w+}}`,
	'g',
);

async function accessProblems(page) {
	// A phone has no page title, and its lists scroll by touch.
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ['violations'] })
		.disableRules(['document-title', 'scrollable-region-focusable'])
		.analyze();
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Runs in the page: text and controls that pass the screen's edge, outside a sideways scroller. */
function pastTheEdge() {
	const scrollsSideways = (node) =>
		node &&
		(/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
	return [...document.querySelectorAll('[dir=auto], input, textarea, [role=button], svg')]
		.filter((node) => {
			const { left, right, width } = node.getBoundingClientRect();
			return (
				width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(node.parentElement)
			);
		})
		.map((node) => `past the edge: ${node.textContent || node.ariaLabel || node.tagName}`);
}

/** Runs in the page: all that a user reads or a screen reader says. */
function wording() {
	const named = [...document.querySelectorAll('[aria-label], [placeholder]')];
	return [
		document.body.innerText,
		...named.flatMap((node) => [node.ariaLabel, node.placeholder]),
	].join('\n');
}

/** The serious faults of access, sideways overflow and untranslated keys on the screen. */
export async function screenProblems(page) {
	const keys = (await page.evaluate(wording)).match(UNTRANSLATED) ?? [];
	return [
		...keys.map((key) => `untranslated: ${key}`),
		...(await page.evaluate(pastTheEdge)),
		...(await accessProblems(page)),
	];
}

/** Fails unless the screen is free of such problems once it has stopped moving. */
export const auditScreen = (page) => expect.poll(() => screenProblems(page)).toEqual([]);
