import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { DeviceError } from '../../device/errors.js';
import { createClient } from '../client.js';
import { asRequest } from '../transfers.js';

const onUnauthorized = mock.fn();
const client = createClient({ baseUrl: 'https://api.example.org', onUnauthorized });
const failingWith = (error) => asRequest(client, Promise.reject(error));

test("a refused download has the server's code, and an expired token asks for the password", async () => {
	const body = JSON.stringify({ error: { code: 'signed_out' } });
	await assert.rejects(failingWith(new DeviceError('refused', { status: 401, body })), {
		name: 'ApiError',
		code: 'signed_out',
		status: 401,
	});
	assert.equal(onUnauthorized.mock.callCount(), 1);
});

test("a bad link is a request's failure, and a full disk is not", async () => {
	await assert.rejects(failingWith(new DeviceError('timeout')), {
		name: 'ApiError',
		code: 'timeout',
	});
	await assert.rejects(failingWith(new Error('No space left')), { name: 'Error' });
});
