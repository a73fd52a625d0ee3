import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createInstance } from 'i18next';

import { resources } from '../../locales/index.js';
import { PRESET_INDICATORS } from '../../server/presets/indicators.js';
import { figuresFor } from '../figures.js';
import { formatsFor } from '../format.js';
import { namedPeriod, periodsOf, writePeriod } from '../periods.js';
import { pageOfColumns } from '../reportPages.js';

const texts = createInstance({ resources });
await texts.init();
const [en, hi] = ['en', 'hi'].map((language) => {
	const t = texts.getFixedT(language);
	return figuresFor(language, t, formatsFor(language, t));
});

test('a named period ends with this month, and the year starts in April', () => {
	const periodsIn = (month) =>
		['month', 'quarter', 'year', 'last12'].map((name) => writePeriod(namedPeriod(name, month)));
	assert.deepEqual(periodsIn('2027-03'), [
		'2027-03',
		'2027-01..2027-03',
		'2026-04..2027-03',
		'2026-04..2027-03',
	]);
	assert.deepEqual(periodsIn('2027-04'), ['2027-04', '2027-04', '2027-04', '2026-05..2027-04']);
	assert.deepEqual(periodsIn('2026-11'), [
		'2026-11',
		'2026-10..2026-11',
		'2026-04..2026-11',
		'2025-12..2026-11',
	]);
});

test('months that follow each other are named as one stretch', () => {
	assert.deepEqual(periodsOf(['2025-11', '2025-12', '2026-01', '2026-03']).map(en.period), [
		'Nov 2025 to Jan 2026',
		'Mar 2026',
	]);
});

test('figures are rounded for reading, and no data is a dash and never 0', () => {
	assert.equal(en.value(2600 / 110, '%'), '23.6%');
	assert.equal(en.value(125000.4, '₹'), '₹1,25,000');
	assert.equal(en.value(2.5, '₹'), '₹2.50');
	assert.equal(en.value(0, 'people'), '0');
	assert.equal(en.value(null, '%'), '–');
});

test('progress shows at most 999%', () => {
	assert.deepEqual([99.64, 999, 25000].map(en.progress), ['99.6%', '999%', '999%']);
});

test("preloaded names and units have Hindi, and a project's own show as typed", () => {
	for (const indicator of PRESET_INDICATORS)
		assert.doesNotMatch(hi.nameWithUnit(indicator), /[a-z]/i);
	assert.equal(en.unitWord('people', 1), 'person');
	for (const unit of ['wells', 'sq. m: net', '{{count}}', 'constructor']) {
		assert.equal(hi.nameWithUnit({ name: 'Dug', nameHi: null, unit }), `Dug (${unit})`);
	}
});

test('long figures get fewer columns, and a page past the end shows the last', () => {
	const table = { count: 7, longest: 5, width: 296 };
	assert.deepEqual(pageOfColumns(table), { page: 0, pages: 3, start: 0, end: 3 });
	assert.deepEqual(pageOfColumns({ ...table, page: '9' }), { page: 2, pages: 3, start: 6, end: 7 });
	assert.equal(pageOfColumns({ ...table, longest: '₹12,34,56,789'.length }).end, 2);
});
