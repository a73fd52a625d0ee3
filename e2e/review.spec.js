import { aChange, aGroup, aMeeting, anEntry } from '../dev/records.js';
import { expect, test } from './support/fixtures.js';
import { openForReview, returnOnScreen } from './support/review.js';
import { expectServerRecords, getServerRecords } from './support/serverRecords.js';

test('Acceptance 8: Return for correction', async ({ openPhone, project }) => {
	const [worker, supervisor] = await Promise.all([
		openPhone(project.worker),
		openPhone(project.supervisor),
	]);
	await worker.goOffline();
	await worker.openRow('Interface meetings');
	await worker.pressButton('New meeting');
	await worker.fillFields({ 'Men attending': '4', 'Women attending': '6' });
	await worker.pressButton('Save');
	await worker.expectText('Pending');
	await worker.goOnline();
	await worker.openRow('Submitted');
	await worker.expectText('Who changed what');
	await expect(worker.getButton('Edit')).toBeHidden();

	await openForReview(supervisor, '6 women · 4 men');
	await returnOnScreen(supervisor, 'Count the men again.');
	await worker.page.goto('/');
	await worker.openRow('Count the men again.');
	await worker.fillFields({ 'Men attending': '5' });
	await worker.expectText('Count the men again.');
	await worker.pressButton('Save');
	await expectServerRecords(project, 'meeting', [{ reviewState: 'submitted', menCount: 5 }]);

	await test.step('a change made while she has it open refuses her approval and is shown', async () => {
		await supervisor.openTab('index');
		await openForReview(supervisor, '6 women · 5 men');
		await supervisor.expectText('By Anita Toppo');
		const [meeting] = await getServerRecords(project, 'meeting');
		await project.worker.save('meeting', { ...meeting, womenCount: 60 });
		await supervisor.pressButton('Approve');
		await supervisor.expectText('This record changed after you opened it');
		await supervisor.expectText('After: 60');
		await expectServerRecords(project, 'meeting', [{ reviewState: 'submitted' }]);

		await supervisor.pressButton('Approve');
		await expectServerRecords(project, 'meeting', [{ reviewState: 'approved', womenCount: 60 }]);
	});
});

test('a supervisor works through a long queue, then returns, retires and restores', async ({
	openPhone,
	project,
}) => {
	const { worker, villages } = project;
	const { collective, changes } = aGroup(villages[0].id);
	const entryFor = (month, savingsTotal) =>
		anEntry('collective_progress', collective, month, { values: { savingsTotal } });
	await worker.push(changes);
	await project.admin.review('approve', await worker.save('entry', entryFor('2025-04', 12_000)));
	const entry = await worker.save('entry', entryFor('2025-05', 120_000));
	await (await project.addPerson()).push([aChange('entry', entryFor('2025-05', 12_500))]);
	const meeting = await worker.save('meeting', aMeeting(villages[0].id));
	await worker.push(Array.from({ length: 50 }, () => aChange('meeting', aMeeting(villages[0].id))));
	const supervisor = await openPhone(project.supervisor);
	const { page } = supervisor;

	await supervisor.goOffline();
	await supervisor.openTab('review');
	await supervisor.expectText('This needs a connection');
	await supervisor.goOnline();
	await supervisor.expectText('More than 50 waiting');
	await supervisor.expectText('April 2025: ₹12,000');
	await supervisor.expectText('Large change');

	await supervisor.pressButton('Select all');
	await worker.save('meeting', { ...meeting, menCount: 40 });
	await supervisor.pressButton('Approve 50');
	await supervisor.expectText(/^1 has a warning on it/);
	await supervisor.pressButton('Approve');
	await supervisor.expectText('49 approved. 1 had changed and was left as it is.');
	await supervisor.expectText('3 waiting');
	await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
	await supervisor.selectDropdownOption('Tool', 'Events');
	await supervisor.expectText('Nothing to review');

	await page.goto(`/record/entry/${entry.id}`);
	await supervisor.expectText('In the copy: ₹12,500');
	await supervisor.openRow('Return or retire');
	await supervisor.selectMenuItem('Options', 'Retire');
	await supervisor.pressButton('Retire');
	await supervisor.expectText('Restore');
	await page.goto('/retired');
	await supervisor.openRow(collective.name);
	await supervisor.pressButton('Restore');
	await supervisor.expectText('No retired records');

	await page.goto(`/record/entry/${entry.id}`);
	await supervisor.openRow('Return or retire');
	await returnOnScreen(supervisor, 'One zero too many?');
	await expect(supervisor.getButton('Edit')).toBeVisible();
	await supervisor.openRow('Who changed what');
	await supervisor.expectText('Restored');
	await supervisor.expectText('One zero too many?');
	await supervisor.audit();
});
