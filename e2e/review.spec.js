import { aChange, aGroup, aMeeting, anEntry } from '../dev/records.js';
import { expect, test } from './support/fixtures.js';
import { openForReview, returnOnScreen } from './support/review.js';
import { expectOnServer, handsOn, onServer } from './support/tools.js';

test('Acceptance 8: Return for correction', async ({ openPhone, project }) => {
	const phones = await Promise.all([openPhone(project.worker), openPhone(project.supervisor)]);
	const [worker, supervisor] = phones.map(handsOn);
	await worker.goOffline();
	await worker.open('Interface meetings');
	await worker.press('New meeting');
	await worker.type({ 'Men attending': '4', 'Women attending': '6' });
	await worker.press('Save');
	await worker.sees('Pending');
	await worker.goOnline();
	await worker.open('Submitted');
	await worker.sees('Who changed what');
	await expect(worker.control('button', 'Edit')).toBeHidden();

	await openForReview(supervisor, '6 women · 4 men');
	await returnOnScreen(supervisor, 'Count the men again.');
	await worker.page.goto('/');
	await worker.open('Count the men again.');
	await worker.type({ 'Men attending': '5' });
	await worker.sees('Count the men again.');
	await worker.press('Save');
	await expectOnServer(project, 'meeting', [{ reviewState: 'submitted', menCount: 5 }]);

	await test.step('a change made while she has it open refuses her approval and is shown', async () => {
		await supervisor.control('tab', 'Home').click();
		await openForReview(supervisor, '6 women · 5 men');
		await supervisor.sees('By Anita Toppo');
		const [meeting] = await onServer(project, 'meeting');
		await project.worker.save('meeting', { ...meeting, womenCount: 60 });
		await supervisor.press('Approve');
		await supervisor.sees('This record changed after you opened it');
		await supervisor.sees('After: 60');
		await expectOnServer(project, 'meeting', [{ reviewState: 'submitted' }]);

		await supervisor.press('Approve');
		await expectOnServer(project, 'meeting', [{ reviewState: 'approved', womenCount: 60 }]);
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
	const supervisor = handsOn(await openPhone(project.supervisor));
	const { page, control, press, sees, open } = supervisor;

	await supervisor.goOffline();
	await control('tab', 'Review').click();
	await sees('This needs a connection');
	await supervisor.goOnline();
	await sees('More than 50 waiting');
	await sees('April 2025: ₹12,000');
	await sees('Large change');

	await press('Select all');
	await worker.save('meeting', { ...meeting, menCount: 40 });
	await press('Approve 50');
	await sees(/^1 has a warning on it/);
	await press('Approve');
	await sees('49 approved. 1 had changed and was left as it is.');
	await sees('3 waiting');
	await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
	await supervisor.pick('Tool', 'Events');
	await sees('Nothing to review');

	await page.goto(`/record/entry/${entry.id}`);
	await sees('In the copy: ₹12,500');
	await open('Return or retire');
	await press('Options');
	await control('menuitem', 'Retire').click();
	await press('Retire');
	await sees('Restore');
	await page.goto('/retired');
	await open(collective.name);
	await press('Restore');
	await sees('No retired records');

	await page.goto(`/record/entry/${entry.id}`);
	await open('Return or retire');
	await returnOnScreen(supervisor, 'One zero too many?');
	await expect(control('button', 'Edit')).toBeVisible();
	await open('Who changed what');
	await sees('Restored');
	await sees('One zero too many?');
	await supervisor.audit();
});
