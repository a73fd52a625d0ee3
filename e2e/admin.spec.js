import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { addVillages } from '../dev/staff.js';
import { codeIn, startSmtpListener } from '../server/__tests__/support/mail.js';
import { aUser, canSignIn } from '../server/__tests__/support/signIns.js';
import { createSmtpMailer } from '../server/mailer.js';
import { test as base, expect } from './support/fixtures.js';
import { importFile } from './support/importing.js';
import { inHand } from './support/inHand.js';

const HOUSEHOLDS = 'server/__tests__/fixtures/import/households-clean.csv';

const test = base.extend({
	/** A real SMTP listener, through which the server sends its mail during the test. */
	async smtp({ server: { deps } }, use) {
		const { mailer } = deps;
		const smtp = await startSmtpListener();
		deps.mailer = createSmtpMailer({ url: smtp.url, from: 'office@example.org' });
		await use(smtp);
		deps.mailer = mailer;
		await smtp.stop();
	},
});

async function openAdmin(openPhone, person, options) {
	const phone = inHand(await openPhone(person, options));
	await phone.tap('home.admin');
	return phone;
}

function runCreateProject({ databaseUrl }, { name, email, password }) {
	const flags = {
		name: 'Sakhi',
		'active-from': '2025-04-01',
		'admin-name': name,
		'admin-email': email,
	};
	return promisify(execFile)(
		'npm',
		[
			'run',
			'create-project',
			'--',
			...Object.entries(flags).flatMap(([flag, value]) => [`--${flag}`, value]),
		],
		{ env: { ...process.env, DATABASE_URL: databaseUrl, ADMIN_PASSWORD: password } },
	);
}

test('a project goes from create-project through villages, an invitation and an import to a clone', async ({
	server,
	smtp,
	openPhone,
}) => {
	const founder = aUser({ name: 'Farah Ansari', password: 'the first password' });
	const invited = aUser({ password: 'one of her own' });
	await runCreateProject(server, founder);
	const office = await openAdmin(openPhone, founder);

	await office.tap('admin.villages.title');
	await office.sees('admin.villages.emptyTitle');
	for (const name of ['Rampur', 'Sonpur']) {
		await office.tap('admin.villages.add');
		await office.type('records.field.name', name);
		await office.type('admin.villages.block', 'Sadar');
		await office.type('admin.villages.district', 'Gumla');
		await office.tap('forms.save');
		await expect(office.row(name)).toContainText('Sadar · Gumla');
	}
	await office.back();

	await office.tap('admin.users.title');
	await office.tap('admin.users.add');
	await office.type('records.field.name', invited.name);
	await office.type('auth.email', invited.email);
	await office.page.getByRole('checkbox', { name: 'Rampur' }).click();
	await office.audit();
	await office.tap('forms.save');
	// The list takes village names from this phone's set-up, so that has followed.
	await expect(office.row(invited.name)).toContainText('Field worker · Rampur');
	await office.back();

	await office.tap('admin.import.title');
	await importFile(office, 'households', HOUSEHOLDS);
	await office.back();

	const field = inHand(await openPhone(null, { language: 'hi' }));
	expect(smtp.mails[0].text).toContain(field.t('auth.setPassword'));
	await field.find('link', 'auth.setPassword').click();
	await field.type('auth.email', smtp.mails[0].to);
	await field.type('account.code', codeIn(smtp.mails[0]));
	await field.type('account.newPassword', invited.password);
	await field.tap('account.setAndSignIn');
	await field.find('tab', 'common.tabs.households').click();
	await expect(field.row('Sita Devi').first()).toContainText('Rampur');
	await expect(field.row('Sonpur')).toHaveCount(0);

	await office.tap('admin.clone.title');
	await office.type('admin.project.name', 'Second phase');
	await office.tap('admin.clone.action');
	await office.tap('account.projects.switch');
	await expect(office.page.getByText('Now in Second phase')).toBeVisible();
	await office.tap('home.admin');
	await office.tap('admin.villages.title');
	await office.sees('admin.villages.emptyTitle');
	await office.back();
	await office.tap('admin.templates.title');
	await expect(office.row('Progress by month')).toContainText('Active');
});

test('a new question, template and option are set up with no code typed', async ({
	project: { admin, worker },
	openPhone,
}) => {
	const office = await openAdmin(openPhone, admin);
	const formulaFor = (code) => `count(latest(program_household), cooking_fuel == '${code}')`;
	await office.tap('admin.indicators.title');
	await office.tap('admin.indicators.add');
	await office.type('admin.nameInEnglish', 'Cooking fuel');
	await office.find('radio', 'admin.question.types.choice').click();
	await office.type('admin.question.english', 'What do they cook on?');
	await office.tap('admin.options.add');
	for (const [index, label] of ['Coal', 'Gas', 'Fire wood'].entries()) {
		await office.type('admin.options.english', label, { number: index + 1 });
	}
	await office.find('button', 'admin.options.remove').first().click();
	await office.type('admin.indicators.formula', formulaFor('coal'));
	await office.tap('forms.save');
	await expect(office.page.getByRole('alert')).toContainText('coal');
	await office.audit();
	await office.find('button', 'common.close').click();
	await office.tap('common.cancel');
	await office.type('admin.indicators.formula', formulaFor('gas'));
	await office.tap('forms.save');
	await office.back();

	await office.tap('admin.templates.title');
	await office.tap('admin.templates.add');
	await office.type('admin.nameInEnglish', 'Clean kitchens');
	await office.page.getByRole('checkbox', { name: 'Cooking fuel' }).click();
	await office.tap('forms.save');
	await office.pickFromMenu('Clean kitchens', 'admin.templates.activate');
	await expect(office.row('Clean kitchens')).toContainText('Active');
	await office.back();

	await office.tap('admin.lists.title');
	await office.tap('admin.lists.names.grades');
	await office.find('checkbox', 'admin.options.hide').last().click();
	await office.tap('admin.options.add');
	await office.type('admin.options.english', 'Not graded', { number: 5 });
	await office.tap('forms.save');
	await office.back();

	const {
		project: [{ settings }],
		indicator,
		template,
	} = (await worker.pullAll()).records;
	const { options } = indicator.find(({ code }) => code === 'cooking_fuel').question;
	expect(options.map(({ code }) => code)).toEqual(['gas', 'fire_wood']);
	expect(template.find(({ id }) => id === settings.activeTemplateId).indicatorCodes).toEqual([
		'cooking_fuel',
	]);
	expect(settings.lists.grades.slice(3)).toMatchObject([
		{ code: 'D', hidden: true },
		{ code: 'not_graded' },
	]);
});

test("a user is given one of 500 villages without undoing a colleague's edit, and is deactivated", async ({
	server,
	project: { admin, worker },
	openPhone,
}) => {
	await addVillages(
		server.deps,
		admin,
		Array.from({ length: 500 }, (_, index) => `Toli ${index + 1}`),
	);
	const office = await openAdmin(openPhone, admin, { language: 'hi', colorScheme: 'dark' });
	await office.tap('admin.users.title');
	await office.row('Anita Toppo').click();
	await office.page.getByRole('group').getByRole('searchbox').fill('toli ४३२');
	await office.page.getByRole('checkbox', { name: 'Toli 432' }).click();
	await admin.ok('PATCH', `/admin/users/${worker.user.id}`, { name: 'Anita Kujur' });
	await office.tap('forms.save');
	await expect(office.row('Anita Kujur')).toContainText('Rampur, Toli 432');

	await office.pickFromMenu('Anita Kujur', 'admin.users.retire');
	await office.tap('admin.users.retire');
	await expect(office.row('Anita Kujur')).toContainText(office.t('admin.users.retired'));
	await office.audit();
	expect(await canSignIn(server, worker)).toBe(false);
});

test('with the relay down, the administrator is told, and sets a password that the user then changes', async ({
	server,
	smtp,
	project: { admin },
	openPhone,
}) => {
	await smtp.stop();
	const person = aUser({ password: 'from the office' });
	const office = await openAdmin(openPhone, admin);
	await office.tap('admin.users.title');
	await office.tap('admin.users.add');
	await office.type('records.field.name', person.name);
	await office.type('auth.email', person.email);
	await office.tap('forms.save');
	await office.sees('errors.mail_failed');
	await office.tap('common.close');
	await office.tap('admin.users.invited');
	await office.type('account.newPassword', person.password);
	await office.tap('forms.save');
	await expect(office.row(person.name)).not.toContainText(office.t('admin.users.invited'));

	const field = inHand(await openPhone(person));
	await field.find('tab', 'common.tabs.more').click();
	await field.tap('more.password');
	await field.type('account.currentPassword', person.password);
	await field.type('account.newPassword', 'one of her own');
	await field.tap('forms.save');
	await field.sees('account.passwordSaved');
	expect(await canSignIn(server, { ...person, password: 'one of her own' })).toBe(true);
});

test('a form that could not load opens after one retry', async ({ project, openPhone }) => {
	const office = inHand(await openPhone(project.admin));
	await office.blockApi();
	await office.page.goto('/admin/edit/user');
	await office.sees('common.offline.title');
	await office.unblockApi();
	await office.tap('common.retry');
	await expect(office.page.getByRole('checkbox', { name: 'Sonpur' })).toBeVisible();
});
