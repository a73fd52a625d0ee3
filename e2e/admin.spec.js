import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { addVillages } from '../dev/staff.js';
import { codeIn, startSmtpListener } from '../server/__tests__/support/mail.js';
import { aUser, canSignIn } from '../server/__tests__/support/signIns.js';
import { createSmtpMailer } from '../server/mailer.js';
import { test as base, expect } from './support/fixtures.js';
import { importFile } from './support/importing.js';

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
	const phone = await openPhone(person, options);
	await phone.pressButton(phone.t('home.admin'));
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
	const adminPhone = await openAdmin(openPhone, founder);

	await adminPhone.pressButton('Villages');
	await adminPhone.expectText('No villages yet');
	for (const name of ['Rampur', 'Sonpur']) {
		await adminPhone.pressButton('New village');
		await adminPhone.getTextbox('Name').fill(name);
		await adminPhone.getTextbox('Block').fill('Sadar');
		await adminPhone.getTextbox('District').fill('Gumla');
		await adminPhone.pressButton('Save');
		await expect(adminPhone.getRow(name)).toContainText('Sadar · Gumla');
	}
	await adminPhone.pressButton('Back');

	await adminPhone.pressButton('Users');
	await adminPhone.pressButton('New user');
	await adminPhone.getTextbox('Name').fill(invited.name);
	await adminPhone.getTextbox('E-mail').fill(invited.email);
	await adminPhone.page.getByRole('checkbox', { name: 'Rampur' }).click();
	await adminPhone.audit();
	await adminPhone.pressButton('Save');
	// The list takes village names from this phone's set-up, so that has followed.
	await expect(adminPhone.getRow(invited.name)).toContainText('Field worker · Rampur');
	await adminPhone.pressButton('Back');

	await adminPhone.pressButton('Import');
	await importFile(adminPhone, 'households', HOUSEHOLDS);
	await adminPhone.pressButton('Back');

	const workerPhone = await openPhone(null, { language: 'hi' });
	const { t } = workerPhone;
	expect(smtp.mails[0].text).toContain(t('auth.setPassword'));
	await workerPhone.getControl('link', t('auth.setPassword')).click();
	await workerPhone.fillFields({
		[t('auth.email')]: smtp.mails[0].to,
		[t('account.code')]: codeIn(smtp.mails[0]),
		[t('account.newPassword')]: invited.password,
	});
	await workerPhone.pressButton(t('account.setAndSignIn'));
	await workerPhone.openTab('households');
	await expect(workerPhone.getRow('Sita Devi').first()).toContainText('Rampur');
	await expect(workerPhone.getRow('Sonpur')).toHaveCount(0);

	await adminPhone.pressButton('Clone project');
	await adminPhone.getTextbox('Project name').fill('Second phase');
	await adminPhone.pressButton('Create project');
	await adminPhone.openRow('Switch to this project');
	await expect(adminPhone.page.getByText('Now in Second phase')).toBeVisible();
	await adminPhone.pressButton('Admin');
	await adminPhone.pressButton('Villages');
	await adminPhone.expectText('No villages yet');
	await adminPhone.pressButton('Back');
	await adminPhone.pressButton('Report templates');
	await expect(adminPhone.getRow('Progress by month')).toContainText('Active');
});

test('a new question, template and option are set up with no code typed', async ({
	project: { admin, worker },
	openPhone,
}) => {
	const adminPhone = await openAdmin(openPhone, admin);
	const formulaFor = (code) => `count(latest(program_household), cooking_fuel == '${code}')`;
	await adminPhone.pressButton('Indicators');
	await adminPhone.pressButton('New indicator');
	await adminPhone.getTextbox('Name in English').fill('Cooking fuel');
	await adminPhone.selectRadio('Choice');
	await adminPhone.getTextbox('Question in English').fill('What do they cook on?');
	await adminPhone.pressButton('Add an option');
	for (const [index, label] of ['Coal', 'Gas', 'Fire wood'].entries()) {
		await adminPhone.getTextbox(`Option ${index + 1} in English`).fill(label);
	}
	await adminPhone.getButton('Remove').first().click();
	await adminPhone.getTextbox('Formula').fill(formulaFor('coal'));
	await adminPhone.pressButton('Save');
	await expect(adminPhone.page.getByRole('alert')).toContainText('coal');
	await adminPhone.audit();
	await adminPhone.pressButton('Close');
	await adminPhone.pressButton('Cancel');
	await adminPhone.getTextbox('Formula').fill(formulaFor('gas'));
	await adminPhone.pressButton('Save');
	await adminPhone.pressButton('Back');

	await adminPhone.pressButton('Report templates');
	await adminPhone.pressButton('New template');
	await adminPhone.getTextbox('Name in English').fill('Clean kitchens');
	await adminPhone.page.getByRole('checkbox', { name: 'Cooking fuel' }).click();
	await adminPhone.pressButton('Save');
	await adminPhone.selectMenuItem('Options for Clean kitchens', 'Make active');
	await expect(adminPhone.getRow('Clean kitchens')).toContainText('Active');
	await adminPhone.pressButton('Back');

	await adminPhone.pressButton('Pick lists');
	await adminPhone.openRow('Collective grades');
	await adminPhone.getControl('checkbox', 'Hide from forms').last().click();
	await adminPhone.pressButton('Add an option');
	await adminPhone.getTextbox('Option 5 in English').fill('Not graded');
	await adminPhone.pressButton('Save');
	await adminPhone.pressButton('Back');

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
	const adminPhone = await openAdmin(openPhone, admin, { language: 'hi', colorScheme: 'dark' });
	const { t } = adminPhone;
	await adminPhone.pressButton(t('admin.users.title'));
	await adminPhone.openRow('Anita Toppo');
	await adminPhone.page.getByRole('group').getByRole('searchbox').fill('toli ४३२');
	await adminPhone.page.getByRole('checkbox', { name: 'Toli 432' }).click();
	await admin.ok('PATCH', `/admin/users/${worker.user.id}`, { name: 'Anita Kujur' });
	await adminPhone.pressButton(t('forms.save'));
	await expect(adminPhone.getRow('Anita Kujur')).toContainText('Rampur, Toli 432');

	await adminPhone.selectMenuItem(
		t('common.optionsFor', { name: 'Anita Kujur' }),
		t('admin.users.retire'),
	);
	await adminPhone.pressButton(t('admin.users.retire'));
	await expect(adminPhone.getRow('Anita Kujur')).toContainText(t('admin.users.retired'));
	await adminPhone.audit();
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
	const adminPhone = await openAdmin(openPhone, admin);
	await adminPhone.pressButton('Users');
	await adminPhone.pressButton('New user');
	await adminPhone.getTextbox('Name').fill(person.name);
	await adminPhone.getTextbox('E-mail').fill(person.email);
	await adminPhone.pressButton('Save');
	await adminPhone.expectText(adminPhone.t('errors.mail_failed'));
	await adminPhone.getControl('button', 'Close', adminPhone.page.getByRole('alertdialog')).click();
	await adminPhone.openRow('No password yet');
	await adminPhone.getTextbox('New password').fill(person.password);
	await adminPhone.pressButton('Save');
	await expect(adminPhone.getRow(person.name)).not.toContainText('No password yet');

	const workerPhone = await openPhone(person);
	await workerPhone.openTab('more');
	await workerPhone.pressButton('Change password');
	await workerPhone.getTextbox('Current password').fill(person.password);
	await workerPhone.getTextbox('New password').fill('one of her own');
	await workerPhone.pressButton('Save');
	await workerPhone.expectText('Password saved');
	expect(await canSignIn(server, { ...person, password: 'one of her own' })).toBe(true);
});

test('a form that could not load opens after one retry', async ({ project, openPhone }) => {
	const adminPhone = await openPhone(project.admin);
	await adminPhone.blockApi();
	await adminPhone.page.goto('/admin/edit/user');
	await adminPhone.expectText('This needs a connection');
	await adminPhone.unblockApi();
	await adminPhone.pressButton('Try again');
	await expect(adminPhone.page.getByRole('checkbox', { name: 'Sonpur' })).toBeVisible();
});
