import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { aMeeting } from '../../dev/records.js';
import { createApp } from '../app.js';
import { readHead } from '../queries/counters.js';
import { openSignIn } from '../services/signIns.js';
import { callerAt } from './support/caller.js';
import { ROUTE_TABLE } from './support/routeTable.js';
import { startTestServer } from './support/testServer.js';
import { unzip } from './support/zips.js';

const server = await startTestServer();
after(server.stop);

const ours = await server.newProject({ villageNames: ['Hamarpur', 'Apnagaon'] });
const outsider = (await server.newProject()).admin;
const [village] = ours.villages;
await ours.worker.save('meeting', aMeeting(village.id));
await ours.admin.review('approve', await ours.worker.save('meeting', aMeeting(village.id)));
const OUR_TRACES = new RegExp(
	[
		ours.project.id,
		ours.project.settings.activeTemplateId,
		village.id,
		village.name,
		ours.worker.user.id,
	].join('|'),
);

const routesOf = ({ stack = [] }) =>
	stack.flatMap(({ route, handle }) =>
		route
			? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
			: routesOf(handle),
	);

// Some routes end sign-ins, so every request gets a token of its own.
const signedInAnew = async ({ user }) =>
	callerAt(server.url, (await openSignIn(server.deps, user.id)).token);

const countChanges = async () => (await readHead(server.pool, ours.project.id)).seq;

async function textOf({ headers, body }) {
	if (/zip/.test(headers.get('content-type'))) return Object.values(await unzip(body)).join();
	return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

/** Sends a route's valid request as a person, or as nobody. */
async function call(route, person) {
	const [method, pattern] = route.split(' ');
	const [, prepare] = ROUTE_TABLE[route];
	const admin = await signedInAnew(ours.admin);
	const world = { ...ours, admin, deps: server.deps, person: person ?? ours.worker };
	const { query, body, namesOurs, ...params } = (await prepare?.(world)) ?? {};
	const path = `${pattern.replace(/:(\w+)/g, (_, name) => params[name])}?${new URLSearchParams(query)}`;

	const caller = person ? await signedInAnew(person) : server.nobody;
	const before = await countChanges();
	const reply = await caller.request(method, path, method === 'GET' ? undefined : body);
	return {
		...reply,
		namesOurs: namesOurs || 'id' in params,
		changes: (await countChanges()) - before,
	};
}

test('the table has exactly the routes of the app', () => {
	const { router } = createApp(server.deps, () => {});
	assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), routesOf(router).sort());
});

for (const [route, [allowed]] of Object.entries(ROUTE_TABLE)) {
	test(`${route} serves ${allowed.join(', ')}, and nothing of ours to another project`, async () => {
		for (const who of ['nobody', 'worker', 'supervisor', 'admin']) {
			const { status, body, changes } = await call(route, ours[who]);
			if (allowed.includes(who)) assert.equal(status, 200, `${who}: ${body.error?.message}`);
			else assert.deepEqual([status, changes], [who === 'nobody' ? 401 : 403, 0], who);
		}
		const reply = await call(route, outsider);
		assert.deepEqual([reply.status, reply.changes], [reply.namesOurs ? 404 : 200, 0]);
		assert.doesNotMatch(await textOf(reply), OUR_TRACES);
	});
}
