import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { aHousehold } from '../../dev/records.js';
import { listAuditEntries } from '../queries/audit.js';
import { assertRefused } from './support/refusals.js';
import { aUser, canSignIn, cloneOf, isSignedIn, signInAs, switchTo } from './support/signIns.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

const password = 'a new password';
const pathOf = ({ user }) => `/admin/users/${user.id}`;

test('a user who is given a password signs in to her villages, and gets no mail', async () => {
	const { admin, villages } = await server.newProject();
	const person = aUser({ password, villageIds: [villages[1].id] });
	const { id } = await admin.ok('POST', '/admin/users', person);
	const { user } = await signInAs(server, person);
	assert.deepEqual(user, { id, name: person.name, role: 'field', villageIds: person.villageIds });
	assert.ok(!server.mails.some(({ to }) => to === person.email));
});

test("a taken address and another project's village are refused, and leave nothing behind", async () => {
	const { admin, worker } = await server.newProject();
	const other = await server.newProject();
	const listed = await admin.ok('GET', '/admin/users');
	const person = aUser();
	for (const [method, path, base] of [
		['POST', '/admin/users', person],
		['PATCH', pathOf(worker), { name: 'Renamed' }],
	]) {
		const send = (fields) => admin.request(method, path, { ...base, ...fields });
		await assertRefused(
			send({ email: other.worker.email.toUpperCase() }),
			409,
			'email_taken',
			'email',
		);
		await assertRefused(send({ villageIds: [other.villages[0].id] }), 400, 'foreign_village');
		await assertRefused(send({ password: 'short' }), 400, 'password_length', 'password');
		await assertRefused(send({ role: 'owner' }), 400, 'unknown_option', 'role');
	}
	assert.deepEqual(await admin.ok('GET', '/admin/users'), listed);
	await admin.ok('POST', '/admin/users', person);
});

test('a change of role or villages holds from the next request and leaves the rest alone', async () => {
	const { admin, worker, villages } = await server.newProject();
	const household = await admin.save('household', aHousehold(villages[1].id));
	await admin.ok('PATCH', pathOf(worker), { villageIds: [villages[1].id] });
	assert.equal((await worker.pull()).records.household[0].id, household.id);

	const changed = await admin.ok('PATCH', pathOf(worker), { role: 'supervisor' });
	assert.deepEqual(
		[changed.name, changed.email, changed.villageIds],
		[worker.user.name, worker.email, [villages[1].id]],
	);
	assert.equal((await worker.review('retire', household)).status, 'retired');
});

test('deactivating ends sign-ins for good, and reactivating lets her sign in anew', async () => {
	const { admin, worker } = await server.newProject();
	await admin.ok('PATCH', pathOf(worker), { status: 'retired' });
	assert.deepEqual([await isSignedIn(worker), await canSignIn(server, worker)], [false, false]);
	await admin.ok('PATCH', pathOf(worker), { status: 'active' });
	assert.deepEqual([await isSignedIn(worker), await canSignIn(server, worker)], [false, true]);
});

test('a new password ends sign-ins, and reaches neither a reply nor the audit log', async () => {
	const { admin, worker } = await server.newProject();
	const { email } = aUser();
	const reply = await admin.ok('PATCH', pathOf(worker), { email, password });
	assert.deepEqual(
		[await isSignedIn(worker), await canSignIn(server, { ...worker, email })],
		[false, false],
	);
	assert.ok(await canSignIn(server, { email, password }));

	const audit = await listAuditEntries(server.pool, worker.user.id);
	const { userId, record } = audit.at(-1);
	assert.deepEqual([userId, record.email, record.accessReset], [admin.user.id, email, true]);
	const shown = [reply, audit, await admin.ok('GET', '/admin/users'), await admin.pull()];
	assert.doesNotMatch(JSON.stringify(shown), /password|scrypt|hash/i);
});

test('the last administrator who can sign in stays', async () => {
	const { admin, worker } = await server.newProject();
	await admin.ok('POST', '/admin/users', aUser({ role: 'admin' }));
	for (const change of [{ role: 'field' }, { status: 'retired' }]) {
		await assertRefused(admin.request('PATCH', pathOf(admin), change), 409, 'last_administrator');
	}
	await admin.ok('PATCH', pathOf(worker), { role: 'admin' });
	await admin.ok('PATCH', pathOf(admin), { role: 'field' });
	await assertRefused(admin.request('GET', '/admin/users'), 403, 'forbidden');
});

test('of several administrators who step down at once, one stays', async () => {
	const { admin, addPerson } = await server.newProject();
	const admins = [admin, ...(await Promise.all([1, 2, 3].map(() => addPerson({ role: 'admin' }))))];
	const replies = await Promise.all(
		admins.map((one) => one.request('PATCH', pathOf(one), { role: 'field' })),
	);
	assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 409]);
});

test('only its owner changes the address or password of an account with a second project', async () => {
	const { admin, addPerson } = await server.newProject();
	const colleague = await addPerson({ role: 'admin' });
	const inClone = await switchTo(server, admin, await cloneOf(admin));
	for (const change of [{ password }, { email: aUser().email }]) {
		await assertRefused(colleague.request('PATCH', pathOf(admin), change), 403, 'shared_account');
	}
	await colleague.ok('PATCH', pathOf(admin), { email: admin.email, status: 'retired' });
	assert.deepEqual([await isSignedIn(admin), await isSignedIn(inClone)], [false, true]);

	await inClone.ok('PATCH', pathOf(inClone), { password });
	assert.equal((await signInAs(server, { ...admin, password })).project.id, inClone.project.id);
});
