import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import iconv from 'iconv-lite';

import { rulesFor } from '../../schemas/rules.js';
import { readUpload } from '../import/readUpload.js';
import { PRESET_SETTINGS } from '../presets/settings.js';
import { HEADER, sample, workbookOf } from './support/uploads.js';

const aVillage = (name, block = 'Sadar', status = 'active') => ({
	id: randomUUID(),
	name,
	block,
	district: 'Gumla',
	status,
});
const context = {
	rules: rulesFor({ project: { settings: PRESET_SETTINGS }, now: Date.parse('2026-06-15') }),
	villages: [
		...['Rampur', 'Sonpur', 'Bardih'].map((name) => aVillage(name)),
		aVillage('Bardih', 'Raidih'),
		aVillage('Purana', 'Sadar', 'retired'),
	],
	registeredOn: '2026-06-15',
};
const CLEAN = sample('households-clean.csv').toString();
const GRID = CLEAN.trim()
	.split('\n')
	.map((line) => line.split(','));
const ROW = {
	Village: 'Rampur',
	'Head name': 'Sita Devi',
	Category: 'sc',
	Land: '2',
	Sex: 'f',
	'Birth year': '1985',
};

async function read(content, known = context) {
	const { rowBatches, ...layout } = await readUpload(Buffer.from(content), 'households', known);
	return { ...layout, rows: [...rowBatches].flat() };
}

const joined = (rows, separator = ',') => rows.map((row) => row.join(separator)).join('\n');

const peopleIn = async (...file) =>
	(await read(...file)).rows.map(({ problem, household, member }) => {
		const { id, householdId, ...fields } = { ...household, ...member };
		return problem ?? fields;
	});

/** A file with one row for each set of cells, which are laid over a valid row. */
const fileWith = (...rows) =>
	joined(
		[
			Object.keys({ ...ROW, ...rows[0] }),
			...rows.map((cells) => Object.values({ ...ROW, ...cells })),
		],
		'\t',
	);

const refusalOf = (content) =>
	read(content).then(
		() => assert.fail('it was read'),
		({ problem }) => problem,
	);

describe('a file gives the same people as the clean one', () => {
	const withHeader = (header) => CLEAN.replace(HEADER, header);
	const files = {
		'with Windows line ends': CLEAN.replaceAll('\n', '\r\n'),
		'with mixed line ends': CLEAN.replace('\n', '\r').replace('\n', '\r\n'),
		'with a line that names its separator': `sep=|\n${joined(GRID, '|')}`,
		'with quoted cells and spaces between them': joined(
			GRID.map((row) => row.map((cell) => `"${cell}"`)),
			', ',
		),
		'in UTF-16': iconv.encode(CLEAN, 'utf16-be', { addBOM: true }),
		'with reversed and extra columns': joined(
			GRID.map((row) => ['Remarks', ...row.toReversed(), '']),
		),
		'with a repeated header, spare serial numbers and a total': joined(
			[...GRID.slice(0, 4), GRID[0], ...GRID.slice(4), []]
				.map((row, index) => [index, ...row])
				.concat([['', 'Total', '', '', '', 8.5]]),
		),
		'with field names as headings': withHeader(
			'village,headName,category,phone,land_acres,name,sex,birthYear,relation',
		),
		'with headings in two languages': withHeader(
			"गांव (Village),Head's name,Caste / जाति,Mob. No.,Land in acres,नाम,Sex (M/F),YOB,Relation to HH head",
		),
		'as a web page named .xls': `<html><table>${GRID.map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`).join('')}</table></html>`,
		'with a row of units, in a table that starts at B2': workbookOf({
			List: [[], GRID[0], [null, null, null, null, 'acres'], ...GRID.slice(1)].map((row) => [
				null,
				...row,
			]),
		}),
		'split over two sheets after a sheet of notes': workbookOf({
			Notes: [['Village', 'Surveyed by']],
			Rampur: GRID.slice(0, 7),
			Sonpur: [GRID[0], ...GRID.slice(7)],
		}),
	};
	for (const [how, content] of Object.entries(files)) {
		test(how, async () => assert.deepEqual(await peopleIn(content), await peopleIn(CLEAN)));
	}

	test('with a household merged down over its members', async () => {
		const rows = GRID.map((row, index) =>
			[2, 3].includes(index) ? [...row].fill(null, 0, 5) : row,
		);
		const merges = [0, 1, 2, 3, 4].map((c) => ({ s: { r: 1, c }, e: { r: 3, c } }));
		const book = workbookOf(
			{ List: rows },
			{ amend: ({ Sheets }) => (Sheets.List['!merges'] = merges) },
		);
		assert.deepEqual(await peopleIn(book), await peopleIn(CLEAN));
	});
});

test('cells are read as people write them', async () => {
	const cases = [
		[{ Land: '1,5' }, { landAcres: 1.5 }],
		[{ Land: '0,750' }, { landAcres: 0.75 }],
		[{ Land: '२.५ एकड़' }, { landAcres: 2.5 }],
		[{ Land: '7.5E-01' }, { landAcres: 0.75 }],
		[{ Land: 'Landless' }, { landAcres: 0 }],
		[{ Phone: '9000000001.0' }, { phone: '9000000001' }],
		[{ Phone: '9.000000001E+09' }, { phone: '9000000001' }],
		[{ Phone: '0' }, { phone: null }],
		[{ Category: 'अ.ज.जा.' }, { category: 'st' }],
		[
			{ Name: 'Gita', Relation: 'Daughter in law', Technician: 'Y' },
			{ relation: 'in_law', isTechnician: true },
		],
		[{ Name: '-' }, { name: 'Sita Devi', relation: 'head', registeredOn: '2026-06-15' }],
		[{ 'Birth year': '', Age: '40 yrs' }, { birthYear: 1986 }],
		[
			{ 'Birth year': '', Age: '40', 'Survey date': '03/04/2020' },
			{ birthYear: 1980, registeredOn: '2020-04-03' },
		],
		[
			{ 'Birth year': '', DOB: '12-Mar-1979', 'Registered on': '7 Jan 2026' },
			{ birthYear: 1979, registeredOn: '2026-01-07' },
		],
		[{ Caste: 'Oraon' }, { category: 'sc' }],
		[{ Village: 'Bardih', Block: 'raidih' }, { villageId: context.villages[3].id }],
	];
	for (const [cells, expected] of cases) {
		const [person] = await peopleIn(fileWith(cells));
		assert.deepEqual(person, { ...person, ...expected }, JSON.stringify([cells, person]));
	}
});

test('a cell that is wrong or could mean two things is an error that names the cause', async () => {
	const cases = [
		[{ Land: '1,250' }, 'comma_unclear'],
		[{ Land: '2 bigha' }, 'not_a_number'],
		[{ Land: '' }, 'required'],
		[{ Land: '-1' }, 'land_range'],
		[{ Phone: '9.19E+11' }, 'phone_rounded'],
		[{ Phone: '900000001.0' }, 'phone_format'],
		[{ Category: 'Others' }, 'unknown_word'],
		[{ Sex: '1' }, 'unknown_word'],
		[{ 'Birth year': '85' }, 'year_unclear'],
		[{ Age: '6 months', 'Birth year': '' }, 'age_format'],
		[{ Age: '140', 'Birth year': '' }, 'birth_year_range'],
		[{ 'Head name': '#REF!' }, 'cell_error'],
		[{ 'Head name': '???? ???' }, 'letters_lost'],
		[{ 'Head name': '-do-' }, 'ditto'],
		[{ 'Head name': '' }, 'household_blank'],
		[{ Name: '', Relation: 'wife' }, 'member_unnamed'],
		[{ Village: 'Rampura' }, 'village_not_listed'],
		[{ Village: 'Bardih' }, 'village_unclear'],
		[{ Village: 'Purana' }, 'village_is_retired'],
		[{ Block: 'Raidih' }, 'village_elsewhere'],
		[{ 'Registered on': '31/02/2025' }, 'date_unclear'],
		[{ 'Registered on': '2030-01-01' }, 'date_in_future'],
	];
	for (const [cells, expected] of cases) {
		const [{ code, column, value }] = await peopleIn(fileWith(cells));
		assert.deepEqual([code, column, value], [expected, ...Object.entries(cells)[0]]);
	}
});

test('one date with its month first casts doubt on the others', async () => {
	const dates = ['03/04/2025', '04/25/2025'].map((date) => ({ 'Registered on': date }));
	const problems = await peopleIn(fileWith(...dates));
	assert.deepEqual(
		problems.map(({ code }) => code),
		['date_order', 'date_order'],
	);
});

test('a decimal comma that splits a row is not read as a whole number', async () => {
	const file = 'Village,Head,Category,Sex,Age,Land\nRampur,Sita Devi,sc,f,40,1,5';
	assert.equal((await peopleIn(file))[0].code, 'extra_cells');
});

test("a project's own option is known by its label", async () => {
	const categories = [{ code: 'pvtg', label: { en: 'Vulnerable tribe', hi: 'आदिम जनजाति' } }];
	const rules = { ...context.rules, lists: { ...context.rules.lists, categories } };
	const [person] = await peopleIn(fileWith({ Category: 'आदिम जनजाति' }), { ...context, rules });
	assert.equal(person.category, 'pvtg');
});

test('date cells and formula results in a workbook are read as they are shown', async () => {
	const cells = { ...ROW, Land: 0.1 + 0.2, 'Registered on': { t: 'n', v: 45748, z: 'm/d/yy' } };
	for (const bookType of ['xlsx', 'xls']) {
		const book = workbookOf({ List: [Object.keys(cells), Object.values(cells)] }, { bookType });
		const [{ landAcres, registeredOn }] = await peopleIn(book);
		assert.deepEqual([landAcres, registeredOn], [0.3, '2025-04-01']);
	}
});

test("rows carry the spreadsheet's numbers", async () => {
	const numbersIn = async (content) => (await read(content)).rows.map(({ number }) => number);
	const twoLines = 'Rampur,"Sita\nDevi",sc,,1,,f,1985,';
	assert.deepEqual(await numbersIn(`\nTitle\n${HEADER}\n${twoLines}\n\n${GRID[4]}`), [4, 6]);
	assert.deepEqual(await numbersIn(workbookOf({ List: [[], [], GRID[0], [], GRID[1]] })), [5]);
});

test('a hidden sheet is named and not read', async () => {
	const amend = (book) => (book.Workbook = { Sheets: [{ Hidden: 0 }, { Hidden: 1 }] });
	const { rows, otherSheets } = await read(workbookOf({ List: GRID, Old: GRID }, { amend }));
	assert.deepEqual([rows.length, otherSheets], [10, ['Old']]);
});

test('a file that cannot be read as a list is refused with the cause', async () => {
	const cases = [
		[sample('villages.csv'), /"Head name" .* is missing/],
		[CLEAN.replace('Birth year', 'Year'), /"Birth year" .* is missing/],
		[CLEAN.replace('Land acres', 'Land (bigha)'), /in acres.*"Land \(bigha\)"/],
		[CLEAN.replace('\n', '\n,,,,hectares\n'), /in acres.*"hectares"/],
		[fileWith({ 'Land (irrigated)': '1' }), /"Land" and "Land \(irrigated\)"/],
		[CLEAN.replace('Mohan', '"Mohan'), /Row 3 has a quotation mark/],
		['Village,Head,Caste,Sex,Age,Land,\n,,,,,Irrigated,Dry', /"Land" is split/],
		[HEADER, /no rows/],
		['', /no rows/],
		['%PDF-1.7', /not a spreadsheet/],
		[sample('households-office.xlsx').subarray(0, 5000), /damaged/],
	];
	for (const [content, cause] of cases) assert.match((await refusalOf(content)).message, cause);
});
