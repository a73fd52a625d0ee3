import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);
afterEach(() => server.clock.set());

const signIn = ({ email, password }) =>
	server.nobody.request('POST', '/auth/sign-in', { email, password });
const pullStatus = async (caller) => (await caller.request('GET', '/sync/pull')).status;

test('an address is the same in any letter case, with spaces around it', async () => {
	const { worker } = await server.newProject();
	const { body } = await signIn({ ...worker, email: ` ${worker.email.toUpperCase()} ` });
	assert.equal(body.user.id, worker.user.id);
});

test('an unknown address gets the same answer as a wrong password', async () => {
	const { worker } = await server.newProject();
	const unknown = await signIn({ email: 'nobody@example.org', password: worker.password });
	const wrong = await signIn({ ...worker, password: 'not this one' });
	assert.deepEqual([unknown.status, unknown.body], [401, wrong.body]);
});

test('neither token nor password is stored as it was given', async () => {
	const { worker } = await server.newProject();
	const { rows } = await server.pool.query(
		`SELECT hash, password_hash FROM tokens
		JOIN users ON users.id = user_id JOIN accounts ON accounts.id = account_id WHERE user_id = $1`,
		[worker.user.id],
	);
	assert.ok(
		!['utf8', 'base64url'].some((encoding) => rows[0].hash.toString(encoding) === worker.token),
	);
	assert.match(rows[0].password_hash, /^scrypt\$/);
	assert.ok(!rows[0].password_hash.includes(worker.password));
});

test('ten wrong passwords, even sent at once, close the account for 15 minutes', async () => {
	const { worker, supervisor } = await server.newProject();
	const replies = await Promise.all(
		Array.from({ length: 12 }, () => signIn({ ...worker, password: 'not this one' })),
	);
	assert.deepEqual(replies.map(({ status }) => status).sort(), [...Array(10).fill(401), 429, 429]);
	assert.equal((await signIn(worker)).status, 429);
	assert.equal((await signIn(supervisor)).status, 200);
	assert.equal(await pullStatus(worker), 200);
	server.clock.set(addMinutes(Date.now(), 16));
	assert.equal((await signIn(worker)).status, 200);
});

test('a token lasts while it is used and ends after 90 idle days', async () => {
	const { worker, supervisor } = await server.newProject();
	server.clock.set(addDays(Date.now(), 89));
	assert.equal(await pullStatus(worker), 200);
	server.clock.set(addDays(Date.now(), 91));
	assert.deepEqual([await pullStatus(worker), await pullStatus(supervisor)], [200, 401]);
});
