import assert from 'node:assert/strict';

import { aChange } from '../../../dev/records.js';

/** Pushes `[entity, record]` pairs that must all sync, and returns the records with their versions. */
export async function saveAll(caller, pairs) {
	const answers = await caller.push(pairs.map(([entity, record]) => aChange(entity, record)));
	assert.deepEqual(
		answers.filter(({ result }) => result !== 'synced'),
		[],
	);
	return pairs.map(([, record], index) => ({ ...record, updatedAt: answers[index].updatedAt }));
}

/** Saves records as a reviewer, and takes each through the actions in turn. */
export async function saveReviewed(reviewer, actions, pairs) {
	const reviewed = [];
	for (let record of await saveAll(reviewer, pairs)) {
		for (const action of actions) record = await reviewer.review(action, record, 'Please check.');
		reviewed.push(record);
	}
	return reviewed;
}

export const saveApproved = (reviewer, pairs) => saveReviewed(reviewer, ['approve'], pairs);

const byCode = (items) => Object.fromEntries(items.map((item) => [item.code, item]));

/** A caller's dashboard, with each `card` by its code. */
export async function dashboardOf(caller, query) {
	const dashboard = await caller.ok('GET', `/dashboard?${new URLSearchParams(query)}`);
	return { ...dashboard, card: byCode(dashboard.cards) };
}

/** A caller's report, with each `row` by its code. */
export async function reportOf(caller, query) {
	const report = await caller.ok('GET', `/reports?${new URLSearchParams(query)}`);
	return { ...report, row: byCode(report.rows) };
}

/** The ids of the preloaded templates, by their grouping. */
export async function templateIds(caller) {
	const { records } = await caller.pull({ limit: 1 });
	return Object.fromEntries(records.template.map(({ id, groupBy }) => [groupBy, id]));
}

export const trendOf = (card) => card.trend.map(({ value }) => value);
