import { act, screen, waitFor } from 'expo-router/testing-library';

import { aChange, aGroup, anEntry } from '@/dev/records';
import { editHref } from '@/lib/routes';
import { openStore } from '@/offline/store';

import { choose, press, type } from './support/gestures';
import { renderApp, startApi, visit } from './support/renderApp';

const PROGRESS = 'collective_progress';
const HOUSEHOLDS = 'program_household';

/** A phone with one group, its household and members, and the `entriesOf` them. */
async function aPhone(entriesOf = () => [], prepare) {
	const api = await startApi();
	const group = aGroup(api.villages[0].id);
	const entries = entriesOf(group).map((entry) => aChange('entry', entry));
	api.pushAs(api.worker.user, [...group.changes, ...entries]);
	prepare?.(api);
	const { device } = await renderApp({ api });
	const { user } = api.worker;
	return {
		...group,
		store: await openStore({ ...device, clock: Date, user, project: api.project }),
	};
}

const openEntry = (toolCode, { id }, month = '2025-06') =>
	visit(editHref('entry', { toolCode, subjectId: id, month }));

const expectEntries = (store, entries) =>
	waitFor(async () => expect(await store.list('entry')).toMatchObject(entries));

async function expectRefusal(message, count = 1) {
	await press('Save');
	expect(await screen.findAllByText(message)).toHaveLength(count);
}

async function fillProgress() {
	await type('Meetings held', '4');
	await type('Savings total', '1,25,000');
	await type('Loans outstanding', '०');
}

test("each broken rule of a group's entry shows its message and saves nothing", async () => {
	const { collective, store } = await aPhone();
	await openEntry(PROGRESS, collective);
	await expectRefusal('This is needed.', 3);
	await fillProgress();
	for (const [label, text, message] of [
		['Meetings held', '5001', 'Enter a whole number from 0 to 5000.'],
		['Meetings held', '2.5', 'Enter a whole number from 0 to 5000.'],
		['Savings total', '1,5', 'Enter a number, such as 12 or 2.5.'],
		['Savings total', '100000001', 'Enter an amount from ₹0 to ₹10,00,00,000.'],
		['Loans outstanding', '-1', 'Enter an amount from ₹0 to ₹10,00,00,000.'],
		['Loans outstanding', '10.005', 'Use at most 2 digits after the point.'],
	]) {
		await type(label, text);
		await expectRefusal(message);
		await type(label, '1');
		expect(screen.queryByText(message)).toBeNull();
	}
	expect(store.unsentCount()).toBe(0);
});

test("a technician's entry needs every field, and a household's one valid answer", async () => {
	const { members, household, store } = await aPhone();
	await openEntry('technician', members[0]);
	await expectRefusal('This is needed.', 4);
	await press('Close');

	await openEntry(HOUSEHOLDS, household);
	await expectRefusal('Answer at least one question.');
	await type('How many goats and cattle?', '-2');
	await expectRefusal('Enter a number from 0 to 10,00,00,000.');
	await type('How many goats and cattle?', '');
	await choose('Both together');
	await press('Save');
	await expectEntries(store, [{}]);
	expect((await store.list('entry'))[0].values).toEqual({ money_decisions: 'both' });
});

test('a forbidden month cannot be stepped to, nor saved when a link opens it', async () => {
	const { collective, store } = await aPhone();
	for (const [month, barred, message] of [
		['2025-03', 'Previous month', 'The month is before the project started.'],
		['2999-01', 'Next month', 'The month cannot be in the future.'],
	]) {
		await openEntry(PROGRESS, collective, month);
		await fillProgress();
		expect(screen.getByRole('button', { name: barred })).toBeDisabled();
		await expectRefusal(message);
		await press('Close');
	}
	expect(store.unsentCount()).toBe(0);
});

test('figures typed under the wrong month go along to the right one', async () => {
	const { collective, store } = await aPhone();
	await openEntry(PROGRESS, collective, '2025-07');
	await fillProgress();
	await press('Previous month');
	await press('June 2025');
	await screen.findByText(/Your earlier typing is back/);
	await press('Save');
	await expectEntries(store, [{ month: '2025-06', values: { savingsTotal: 125000 } }]);
	expect(await store.drafts()).toEqual([]);
});

test('after a gap the last entry is offered under its own month, and nothing is prefilled', async () => {
	const { collective } = await aPhone((group) => [anEntry(PROGRESS, group.collective, '2025-04')]);
	await openEntry(PROGRESS, collective);
	await expectRefusal('This is needed.', 3);
	await press('Apr 2025: ₹12,000. Use for Savings total');
	expect(screen.getByLabelText('Savings total')).toHaveDisplayValue('12000');
	expect(screen.getAllByText('This is needed.')).toHaveLength(2);
});

test('a submitted entry is read-only, and its month is entered afresh once it is retired', async () => {
	const { collective, store } = await aPhone((group) => [
		anEntry(PROGRESS, group.collective, '2025-06'),
	]);
	await openEntry(PROGRESS, collective);
	await screen.findByText('₹12,000');
	expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
	await act(async () => store.retire('entry', (await store.list('entry'))[0]));
	await fillProgress();
	await press('Save');
	await expectEntries(store, [{ syncState: 'synced', values: { savingsTotal: 125000 } }]);
});

test('an answer to a question that is no longer asked is shown and kept', async () => {
	const stopAsking = (api) => (api.project.settings.activeTemplateId = null);
	const { household, store } = await aPhone(undefined, stopAsking);
	const values = anEntry(HOUSEHOLDS, household, '2025-06');
	await store.putDraft({ id: values.id, entity: 'entry', values, opened: null });
	await openEntry(HOUSEHOLDS, household);
	await screen.findByText('No longer asked. The answer is kept.');
	expect(screen.queryByText('How many goats and cattle?')).toBeNull();
	await press('Save');
	await expectEntries(store, [{ syncState: 'synced', values: { kitchen_garden: true } }]);
});
