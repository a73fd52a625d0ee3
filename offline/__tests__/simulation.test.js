import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { aGroup } from '../../dev/records.js';
import { createLedger } from './simulation/ledger.js';
import { ACTIONS, weeksOf } from './simulation/steps.js';
import { assertMatchesServer, withServer } from './support/field.js';
import { several } from './support/several.js';

const PHONES = 3;
const RUNS = Number(process.env.SIMULATION_RUNS ?? 10);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

const newField = withServer();

async function createWorld() {
	const field = await newField();
	const villageIds = [field.rampur, field.sonpur];
	const ledger = createLedger();
	const { changes } = aGroup(field.rampur);
	await field.admin.push(changes);
	changes.forEach(({ record }) => ledger.rankOf(record.id));

	async function addPhone() {
		const person = await field.addPerson({ villageIds });
		const phone = Object.assign(await field.phoneOf(person), { person });
		phone.link.pageSize = 5;
		return phone;
	}
	const phones = await Promise.all(several(PHONES, addPhone));
	return { ...field, villageIds, ledger, phones, delayed: [] };
}

/** A request that its phone gave up on long ago reaches the server after all. */
const deliverDelayed = ({ delayed }) => delayed.shift()?.();

async function letAllGoQuiet(world) {
	for (const phone of [...world.phones, ...world.phones]) {
		await ACTIONS.sync(world, phone, { push: [], pull: [] });
	}
}

async function assertIndexesAreRight(phone) {
	const { entry = [], meeting = [] } = (await phone.person.pullAll()).records;
	const unsent = phone.store.unsent().map(({ record }) => record);
	const shown = [...entry, ...meeting]
		.filter(({ id }) => !unsent.some((record) => record.id === id))
		.concat(unsent)
		.filter(({ status }) => status === 'active');
	const idsOf = (records) => new Set(records.map(({ id }) => id));

	const returned = (await phone.store.returned()).map(({ record }) => record);
	assert.deepEqual(
		idsOf(returned),
		idsOf(shown.filter(({ reviewState }) => reviewState === 'returned')),
	);
	const latest = await phone.store.latestMonths('collective_progress');
	assert.deepEqual(
		[...latest.values()],
		shown
			.flatMap(({ month }) => month ?? [])
			.sort()
			.slice(-1),
	);
}

async function liveThrough(week) {
	const world = await createWorld();
	for (const [index, step] of week.entries()) {
		await ACTIONS[step.action](world, world.phones[step.phone], step);
		if (index % 5 === 0) await deliverDelayed(world);
	}
	await letAllGoQuiet(world);

	const sql =
		'SELECT entity, record FROM audit_log WHERE project_id = $1 AND change_id IS NOT NULL ORDER BY seq';
	world.ledger.check((await world.server.pool.query(sql, [world.project.id])).rows);
	for (const phone of world.phones) {
		assert.ok(!phone.waiting().includes('pending'), 'a record is still pending');
		await assertMatchesServer(phone, phone.person);
		await assertIndexesAreRight(phone);
	}
}

test(`in ${RUNS} weeks of bad links and kills, no save is lost or applied twice and phones agree`, () =>
	fc.assert(fc.asyncProperty(weeksOf(PHONES), liveThrough), {
		numRuns: RUNS,
		seed: SEED,
		endOnFailure: true,
	}));
