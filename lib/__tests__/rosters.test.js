import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { aCohort, aGroup, aHousehold, aMember, anEntry } from '../../dev/records.js';
import { openOfflinePhone, RAMPUR, SONPUR } from '../../offline/__tests__/support/offlinePhone.js';
import { collectivesLeftShort, countActive, readCollectives, readPeople } from '../rosters.js';
import { isVillageLocked } from '../villageLock.js';

async function storeWith(records) {
	const phone = await openOfflinePhone();
	await phone.receive(records);
	return phone.store;
}

test('a member is active unless she or her household is retired, wherever she lives', async () => {
	const { household, members, collective } = aGroup(RAMPUR);
	const others = [
		aHousehold(RAMPUR, { status: 'retired' }),
		aHousehold(SONPUR, { headName: 'Asha' }),
	];
	members[0].status = 'retired';
	members.push(...others.map((other) => aMember(other)));
	collective.memberIds = [...members.map(({ id }) => id), randomUUID()];
	const store = await storeWith({
		household: [household, ...others],
		member: members,
		collective: [collective],
	});

	const people = await readPeople(store, { villageId: RAMPUR, ids: collective.memberIds });
	assert.deepEqual(
		people.map(({ member }) => member.name),
		['Asha', 'Gita Devi', 'Lalita Devi', 'Mina Kumari', 'Rita Kumari'],
	);
	assert.equal(await countActive(store, collective), 6);
	assert.equal((await readCollectives(store, RAMPUR))[0].activeCount, 6);
});

test('retiring leaves a collective short only when fewer than five would be active', async () => {
	const { household, members, collective } = aGroup(RAMPUR);
	members.push(aMember(household));
	collective.memberIds.push(members[5].id);
	const store = await storeWith({
		household: [household],
		member: members,
		collective: [collective],
	});
	const shortWithout = async (count) =>
		(await collectivesLeftShort(store, new Set(collective.memberIds.slice(0, count)))).length;
	assert.deepEqual([await shortWithout(1), await shortWithout(2)], [0, 1]);
});

test("a village is locked by an entry, a member's entry or a member in a group", async () => {
	const group = aGroup(RAMPUR);
	const households = [0, 1, 2, 3].map(() => aHousehold(RAMPUR));
	const members = households.map((household) => aMember(household));
	const store = await storeWith({
		household: [...households, group.household],
		member: [...members, ...group.members],
		collective: [group.collective],
		cohort: [aCohort([members[3]])],
		entry: [
			anEntry('program_household', households[1], '2025-05'),
			anEntry('technician', members[2], '2025-05'),
		],
	});
	const records = [group.collective, ...households, group.household];
	const locks = await Promise.all(records.map((record) => isVillageLocked(store, record)));
	assert.deepEqual(locks, [false, false, true, true, true, true]);
});
