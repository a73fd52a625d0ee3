import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { add } from 'date-fns/add';
import pino from 'pino';

import { codeIn } from './support/mail.js';
import { assertRefused } from './support/refusals.js';
import { aUser, canSignIn, cloneOf, isSignedIn, signInAs, switchTo } from './support/signIns.js';
import { startTestServer } from './support/testServer.js';

const logged = [];
const server = await startTestServer({
	log: pino({ level: 'info' }, { write: (line) => logged.push(line) }),
});
const { admin, addPerson } = await server.newProject();
const { mailer } = server.deps;
after(server.stop);
afterEach(() => {
	server.clock.set();
	server.deps.mailer = mailer;
});

const password = 'a new password';
const mailsTo = ({ email }) => server.mails.filter(({ to }) => to === email);
const lastCodeOf = (person) => codeIn(mailsTo(person).at(-1));
const forgot = ({ email }) => server.nobody.request('POST', '/auth/forgot-password', { email });
const setPassword = ({ email }, code) =>
	server.nobody.request('POST', '/auth/set-password', { email, code, password });
const invite = (fields) => admin.ok('POST', '/admin/users', aUser(fields));
const statusesOf = async (requests) =>
	(await Promise.all(requests)).map(({ status }) => status).sort();

test('an invitation, in both languages, carries a code that sets the first password', async () => {
	const person = await invite({ name: 'Meena $t(errors.required) {{code}}' });
	assert.deepEqual([person.invitation, person.invited], ['sent', true]);
	const [english, hindi] = mailsTo(person)[0].text.split('----');
	assert.ok(english.includes(`Hello ${person.name}. Farah Ansari has added you to Test project`));
	assert.ok(hindi.includes(`आपका कोड: ${lastCodeOf(person)}`));

	const inDevanagari = lastCodeOf(person).replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);
	assert.equal((await setPassword(person, inDevanagari)).status, 200);
	assert.equal((await signInAs(server, { ...person, password })).user.id, person.id);
});

test('a code works once, even when sent twice at once, and ends sign-ins and other codes', async () => {
	const worker = await addPerson();
	await forgot(worker);
	await forgot(worker);
	const [first, second] = mailsTo(worker).map(codeIn);
	assert.ok(await isSignedIn(worker));
	assert.deepEqual(
		await statusesOf([setPassword(worker, first), setPassword(worker, first)]),
		[200, 400],
	);
	await assertRefused(setPassword(worker, second), 400, 'wrong_code', 'code');
	assert.equal(await isSignedIn(worker), false);
});

test('a code that was asked for lasts an hour, and an invitation a week', async () => {
	const [early, late] = [await invite(), await invite()];
	await forgot(early);
	const [invitation, asked] = mailsTo(early).map(codeIn);
	server.clock.set(add(Date.now(), { minutes: 61 }));
	await assertRefused(setPassword(early, asked), 400, 'wrong_code');
	assert.equal((await setPassword(early, invitation)).status, 200);
	server.clock.set(add(Date.now(), { days: 7, minutes: 1 }));
	await assertRefused(setPassword(late, lastCodeOf(late)), 400, 'wrong_code');
});

test('a code is void for another address, after a corrected one, and for a deactivated user', async () => {
	const [mistyped, leaver] = [await invite(), await invite()];
	const corrected = await admin.ok('PATCH', `/admin/users/${mistyped.id}`, {
		email: aUser().email,
	});
	for (const person of [leaver, corrected, mistyped]) {
		await assertRefused(setPassword(person, lastCodeOf(mistyped)), 400, 'wrong_code');
	}
	await admin.ok('PATCH', `/admin/users/${leaver.id}`, { status: 'retired' });
	await assertRefused(setPassword(leaver, lastCodeOf(leaver)), 400, 'wrong_code');
	await assertRefused(
		admin.request('POST', `/admin/users/${leaver.id}/invite`),
		409,
		'user_deactivated',
	);
});

test('a known and an unknown address get the same replies, five an hour', async () => {
	const people = [await addPerson(), aUser()];
	for (const person of people) {
		const requests = Array.from({ length: 6 }, () => forgot(person));
		assert.deepEqual(await statusesOf(requests), [200, 200, 200, 200, 200, 429]);
	}
	assert.deepEqual(
		people.map((person) => mailsTo(person).length),
		[5, 0],
	);
	server.clock.set(add(Date.now(), { minutes: 61 }));
	for (const person of people) assert.deepEqual((await forgot(person)).body, {});
});

test('the reply to a forgotten password does not wait for the mail', async () => {
	server.deps.mailer = { send: () => new Promise(() => {}) };
	assert.equal((await forgot(await addPerson())).status, 200);
});

test('after ten wrong codes even the right one must wait', async () => {
	const person = await invite();
	await Promise.all(
		Array.from({ length: 10 }, (_, digit) => setPassword(person, String(digit).repeat(10))),
	);
	await assertRefused(setPassword(person, lastCodeOf(person)), 429, 'too_many_attempts');
});

test('a mail that fails keeps the user and tells the administrator, who can send it again', async () => {
	server.deps.mailer = { send: ({ text }) => Promise.reject(new Error(`Refused: ${text}`)) };
	const person = await invite();
	assert.equal(person.invitation, 'mail_failed');
	assert.deepEqual((await forgot(person)).body, {});
	assert.match(logged.join(), /mail not sent/);
	assert.doesNotMatch(logged.join(), /Your code/);

	server.deps.mailer = mailer;
	assert.deepEqual(await admin.ok('POST', `/admin/users/${person.id}/invite`), {
		invitation: 'sent',
	});
	assert.equal((await setPassword(person, lastCodeOf(person))).status, 200);
});

test('a server with no mail says so, and still adds the user', async () => {
	server.deps.mailer = null;
	const { id, invitation } = await invite();
	assert.equal(invitation, 'mail_not_set_up');
	assert.ok((await admin.ok('GET', '/admin/users')).users.some((user) => user.id === id));
	for (const person of [admin, aUser()])
		await assertRefused(forgot(person), 409, 'mail_not_set_up');
});

test('a code is in its mail and nowhere else', async () => {
	const person = await invite();
	const code = lastCodeOf(person);
	const { rows } = await server.pool.query(
		"SELECT encode(hash, 'escape') FROM password_codes UNION ALL SELECT record::text FROM audit_log",
	);
	await setPassword(person, code);
	assert.doesNotMatch(
		JSON.stringify([person, rows, logged]),
		new RegExp(`${code.replace(' ', ' ?')}|${password}`),
	);
});

test('changing a password needs the current one, and signs out all but the phone that asked', async () => {
	const person = await addPerson({ role: 'admin' });
	const elsewhere = await switchTo(server, person, await cloneOf(person));
	const change = (currentPassword) =>
		person.request('POST', '/auth/change-password', { currentPassword, password });
	await assertRefused(change('not this one'), 400, 'wrong_current_password', 'currentPassword');
	assert.equal((await change(person.password)).status, 200);
	assert.deepEqual([await isSignedIn(person), await isSignedIn(elsewhere)], [true, false]);
	assert.ok(await canSignIn(server, { ...person, password }));
});
