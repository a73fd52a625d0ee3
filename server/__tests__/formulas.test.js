import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { inSnapshot } from '../database.js';
import { Refusal } from '../errors.js';
import { checkFormula, evaluateFormulas } from '../formulas/index.js';
import { loadRules } from '../services/rules.js';
import { anyFormula } from './support/anyFormula.js';
import { createQuarter } from './support/quarter.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

const MONTHS = ['2025-04', '2025-05', '2025-06'];
const { project, villages } = await createQuarter(server);
const { questions, lists } = await loadRules(server.pool, project.id, Date.now());
const check = (formula) => checkFormula(formula, questions, lists);

const evaluate = (formulas, scope) =>
	inSnapshot(server.pool, (db) =>
		evaluateFormulas(db, formulas.map(check), {
			villageIds: [villages[0].id],
			months: MONTHS,
			groupBy: 'month',
			...scope,
		}),
	);

async function assertTotals(expected) {
	const formulas = Object.keys(expected);
	const totals = (await evaluate(formulas)).map(({ total }, index) => [formulas[index], total]);
	assert.deepEqual(Object.fromEntries(totals), expected);
}

function problemOf(formula) {
	try {
		check(formula);
		return null;
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		assert.deepEqual([error.status, error.problem.field], [400, 'formula']);
		assert.doesNotMatch(error.message, /^errors\.|\{\{\w|undefined/);
		return error.problem;
	}
}

test('a refusal names the unknown word', () => {
	for (const [formula, code, word] of [
		['count(housholds)', 'formula_unknown_source', 'housholds'],
		['count(latest(meetings))', 'formula_unknown_source', 'meetings'],
		['count(lastMonth(members))', 'formula_unknown_source', 'members'],
		['total(meetings, menCount)', 'formula_unknown_function', 'total'],
		['count(newest(technician))', 'formula_unknown_function', 'newest'],
		['sum(meetings, savingsTotal)', 'formula_unknown_field', 'savingsTotal'],
		['distinct(households, phone)', 'formula_unknown_field', 'phone'],
		['count(members, constructor)', 'formula_unknown_field', 'constructor'],
		["count(members, sex == 'female')", 'formula_unknown_option', 'female'],
		["count(households, 'SC' == category)", 'formula_unknown_option', 'SC'],
		["count(program_household, money_decisions != 'men')", 'formula_unknown_option', 'men'],
		['count(members, isTechnician & isEntrepreneur)', 'formula_unknown_sign', '&'],
		['womenCount / 2', 'formula_loose_word', 'womenCount'],
	]) {
		const problem = problemOf(formula);
		assert.equal(problem?.code, code, formula);
		assert.ok(problem.message.includes(`“${word}”`), problem.message);
	}
});

test('a refusal names the place of a slip or of a value of the wrong kind', () => {
	for (const [formula, code, place] of [
		['count(meetings', 'formula_unfinished', 14],
		['count(meetings) * ', 'formula_unfinished', 17],
		["count(members, sex = 'f')", 'formula_syntax', 20],
		['count(meetings); count(events)', 'formula_syntax', 18],
		['1,000 * count(meetings)', 'formula_syntax', 3],
		['1e999 * count(meetings)', 'formula_syntax', 1],
		['sum(meetings, meetings.menCount)', 'formula_syntax', 15],
		['sum(meetings)', 'formula_too_few_parts', 1],
		['count(collective_progress, savingsTotal > 10,000)', 'formula_too_many_parts', 1],
		['sum(members, sex)', 'formula_needs_number', 14],
		['count(meetings) > 1', 'formula_needs_number', 1],
		['count(meetings, menCount)', 'formula_needs_condition', 17],
		["count(meetings, menCount == '4')", 'formula_mismatch', 17],
		['sum(meetings, count(events))', 'formula_nested', 15],
	]) {
		const problem = problemOf(formula);
		assert.deepEqual([problem?.code, problem?.params.place], [code, place], formula);
		assert.match(problem.message, new RegExp(`character ${place}\\b`));
	}
});

test('an empty or overlong formula is refused, and the deepest that fits runs', async () => {
	assert.equal(problemOf(' ').code, 'required');
	assert.equal(problemOf('1+'.repeat(500) + 1).code, 'formula_too_long');
	await assertTotals({
		[`sum(meetings, ${'-'.repeat(976)}menCount)`]: 25,
		[`${'('.repeat(490)}count(meetings)${')'.repeat(490)}`]: 2,
		[`sum(meetings, ${'999999999999999*'.repeat(60)}menCount)`]: null,
	});
});

test("a phone keyboard's quotes, signs and digits mean the plain ones", () =>
	assertTotals({
		'१०० × count(members,\u00a0sex == ‘m’) ÷ 4\n': 25,
		'count(members, sex === “f”) − 1': 4,
	}));

test('quoted text is compared as typed and never runs as SQL', async () => {
	assert.equal(
		check("count(sessions, topic == 'सत्र १ – बचत')").condition.operands[1].literal,
		'सत्र १ – बचत',
	);
	await assertTotals({
		"count(sessions, topic == 'Keeping the books')": 3,
		[`count(sessions, topic == "x' OR '1' = '1")`]: 0,
		"count(sessions, topic == '$1 \\' \u0000')": 0,
	});
});

test('no data or a zero divisor is blank, and records that fail a condition are 0', () =>
	assertTotals({
		'count(lastMonth(events))': null,
		'count(meetings) / 0': null,
		'1 / (count(meetings) / 0)': null,
		'sum(meetings, womenCount / 0)': null,
		'avg(meetings, menCount, menCount > 99)': null,
		'count(meetings, menCount > 99)': 0,
		'sum(meetings, menCount, menCount > 99)': 0,
		'count(meetings) + count(lastMonth(events))': null,
		'count(meetings) + orZero(count(lastMonth(events)))': 2,
		'orZero(count(lastMonth(events)))': null,
	}));

test('a blank answer is neither yes, no nor 0', () =>
	assertTotals({
		'count(program_household, enough_food)': 1,
		'count(program_household, !enough_food)': 1,
		'count(program_household, enough_food == null)': 2,
		'sum(program_household, livestock_kept, enough_food)': null,
		'avg(program_household, orZero(livestock_kept))': 55 / 4,
	}));

test('arithmetic keeps fractions and large products, and reads a register as it stood', () =>
	assertTotals({
		'max(meetings, womenCount / menCount)': 1.5,
		'max(members, birthYear * birthYear * birthYear)': 8e9,
		'avg(households, landAcres)': 2.5,
		'min(members, age)': 25,
		"count(members, category == 'st')": 2,
		'count(latest(collective_progress), bankLinked)': 1,
		'count(memberships)': 6 + 5 + 5 + 5,
	}));

test('any formula runs in every grouping, and a cell equals its own month or village asked alone', async () => {
	const formulas = fc.sample(anyFormula(questions), { seed: 6, numRuns: 400 });
	const villageIds = villages.map(({ id }) => id);
	const close = (a, b) =>
		a === b || (a !== null && b !== null && Math.abs(a - b) < 1e-9 * (1 + Math.abs(a)));
	function assertSame(outcomes, valueOf, expected) {
		const differs = (_, index) => !close(valueOf(outcomes[index]), expected[index].total);
		assert.deepEqual(formulas.filter(differs), []);
	}
	const run = (groupBy, scope) => evaluate(formulas, { villageIds, groupBy, ...scope });

	const [byMonth, byVillage] = [await run('month'), await run('village')];
	assert.ok(byMonth.filter(({ total }) => total).length > 100);
	assertSame(byVillage, ({ total }) => total, byMonth);
	assertSame(await run('collective_type'), ({ total }) => total, byMonth);
	for (const month of MONTHS) {
		assertSame(byMonth, ({ valueAt }) => valueAt(month), await run('village', { months: [month] }));
	}
	for (const id of villageIds) {
		assertSame(byVillage, ({ valueAt }) => valueAt(id), await run('month', { villageIds: [id] }));
	}
});

test('a damaged formula is either refused in words or runs', async () => {
	const damage = fc.constantFrom('', 'null', 'this', '()', '?1:2', ...'()[],.;\'"!-*=<& 1x');
	const damaged = fc
		.sample(fc.tuple(anyFormula(questions), fc.nat(), fc.nat(8), damage), {
			seed: 7,
			numRuns: 2000,
		})
		.map(([formula, place, length, piece]) => {
			const at = place % formula.length;
			return formula.slice(0, at) + piece + formula.slice(at + length);
		});
	const accepted = damaged.filter((formula) => problemOf(formula) === null);
	assert.ok(accepted.length > 10);
	for (const { total } of await evaluate(accepted))
		assert.ok(total === null || Number.isFinite(total));
});
