import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, test } from 'node:test';

import { aHousehold } from '../../dev/records.js';
import { openPhone } from '../../offline/__tests__/support/phone.js';
import { signIn } from '../auth.js';
import { addressOf, createClient, readReply } from '../client.js';

let answer, baseUrl;
const server = createServer((request, response) => answer(response, request));

before(async () => {
	await once(server.listen(0, '127.0.0.1'), 'listening');
	baseUrl = `http://127.0.0.1:${server.address().port}`;
});
after(() => server.close().closeAllConnections());

const text = (status, body) => (response) => response.writeHead(status).end(body);
const json = (status, body) => text(status, JSON.stringify(body));
const refusal = (status, error) => json(status, { error });

const BAD_REPLIES = {
	'a Wi-Fi login page': [text(200, '<html>Log in to continue</html>'), 'bad_reply'],
	"a proxy's own 401": [text(401, 'Unauthorized'), 'bad_reply'],
	'JSON of another shape': [json(200, { ok: true }), 'bad_reply'],
	'too few results': [json(200, { results: [] }), 'bad_reply'],
	"another record's result": [
		json(200, { results: [{ id: randomUUID(), result: 'synced', updatedAt: '2026' }] }),
		'bad_reply',
	],
	'JSON that is cut short': [text(200, '{"results":[{"id"'), 'bad_reply'],
	"a proxy's 502": [text(502, 'Bad Gateway'), 'server_error'],
	'a dropped connection': [(response) => response.destroy(), 'unreachable'],
	silence: [() => {}, 'timeout'],
};

for (const [name, [reply, problem]] of Object.entries(BAD_REPLIES)) {
	test(`${name} leaves records pending and is reported as ${problem}`, async () => {
		answer = reply;
		const phone = await openPhone({ url: baseUrl, person: { user: { id: randomUUID() } } });
		if (problem === 'timeout') phone.client.defaults.timeout = 20;
		await phone.add('household', aHousehold(randomUUID()));
		assert.equal(await phone.trySync(), problem);
		assert.deepEqual(phone.waiting(), ['pending']);
	});
}

test("a refusal keeps the server's code, field and params", async () => {
	const error = { code: 'too_large', field: 'photo', params: { limit: 5 } };
	answer = refusal(413, error);
	await assert.rejects(createClient({ baseUrl }).get('/'), {
		name: 'ApiError',
		status: 413,
		...error,
	});
});

test('an expired token is reported, and a wrong password is not taken for one', async (t) => {
	const onUnauthorized = t.mock.fn();
	const client = createClient({ baseUrl, onUnauthorized });
	for (const [code, reports] of [
		['wrong_password', 0],
		['signed_out', 1],
	]) {
		answer = refusal(401, { code });
		await assert.rejects(client.get('/'), { code });
		assert.equal(onUnauthorized.mock.callCount(), reports);
	}
});

test('a sign-in that brings no session fails', async () => {
	answer = json(200, { welcome: true });
	await assert.rejects(signIn(createClient({ baseUrl }), {}), { code: 'bad_reply' });
});

test("the device's own transfers get the same address, token and errors", () => {
	const client = createClient({ baseUrl, getToken: () => 'abc' });
	assert.deepEqual(addressOf(client, '/reports.zip', { period: '2026-04' }), {
		url: `${baseUrl}/reports.zip?period=2026-04`,
		headers: { Authorization: 'Bearer abc' },
	});
	assert.deepEqual(readReply(client, { status: 200, body: '{"total":9}' }), { total: 9 });
	assert.throws(() => readReply(client, { status: 200, body: '<html>' }), { code: 'bad_reply' });
});
