import assert from 'node:assert/strict';

/** Asserts that a request is declined with this status and code, and about `field` if one is given. */
export async function assertRefused(request, status, code, field) {
	const reply = await request;
	assert.deepEqual([reply.status, reply.body.error?.code], [status, code]);
	assert.doesNotMatch(reply.body.error.message, /^errors\./);
	if (field) assert.equal(reply.body.error.field, field);
}
