import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aCollective, aHousehold, aMember, anEntry } from '../../dev/records.js';
import { conflictRows } from '../conflictRows.js';
import { formatsFor } from '../format.js';
import { syncLines } from '../syncList.js';

const t = (key) => key.split('.').pop();
const words = { t, format: formatsFor('en', t), rules: {}, nameOf: (id) => id };
const group = aCollective(['Gita', 'Sita'].map((id) => ({ id, villageId: 'Rampur' })));

const rowsOf = (conflict) =>
	conflictRows(conflict, words).map(({ key, mine, server, isHers }) => [key, mine, server, isHers]);

test('a conflict shows only what differs, and which of it she changed', () => {
	const record = { ...group, memberIds: ['Sita', 'Gita', 'Mina'] };
	const server = { ...group, name: 'Roshni', status: 'retired' };
	assert.deepEqual(rowsOf({ entity: 'collective', opened: group, record, server }), [
		['memberIds', '1 · Mina', '–', true],
		['status', 'active', 'retired', false],
		['name', group.name, 'Roshni', false],
	]);
});

test('two entries made for the same month are compared answer by answer', () => {
	const [record, server] = [125000, 900].map((savingsTotal) =>
		anEntry('collective_progress', group, '2025-06', { values: { savingsTotal } }),
	);
	assert.deepEqual(rowsOf({ entity: 'entry', opened: null, record, server }), [
		['values.savingsTotal', '₹1,25,000', '₹900', true],
	]);
});

test('members are listed with their household unless one has a fault of her own', () => {
	const household = aHousehold('Rampur');
	const faulty = { record: aMember(household), rejection: { code: 'birth_year_range' } };
	const alone = { record: aMember(aHousehold('Rampur')) };
	const lines = syncLines([
		{ record: household },
		{ record: aMember(household) },
		{ record: aMember(household), rejection: { code: 'missing_reference' } },
		faulty,
		alone,
	]);
	assert.deepEqual(
		lines.map(({ record, memberCount }) => [record, memberCount]),
		[
			[household, 2],
			[faulty.record, 0],
			[alone.record, 0],
		],
	);
});
