import { recentMonths } from '../dev/seed/index.js';
import { expect, test } from './support/fixtures.js';
import { fillCollective, fillHousehold, fillRecordFields, saveForm } from './support/forms.js';
import { readStoredText } from './support/storage.js';

const [MONTH] = recentMonths(Date, 1).months;
const YEAR = Number(MONTH.slice(0, 4));

const daughter = (name, age) => ({ name, age, relation: 'child', sex: 'f' });
const FAMILIES = [
	{
		headName: 'Asha Oraon',
		phone: '+91 90000 00001',
		landAcres: '२.५',
		head: { isTechnician: true },
		otherMembers: [daughter('Bina Oraon', 21), daughter('Champa Oraon', 19)],
	},
	{ headName: 'Dulari Munda', landAcres: '0', otherMembers: [daughter('Etwari Munda', 20)] },
];
const NAMES = FAMILIES.flatMap(({ headName, otherMembers }) => [
	headName,
	...otherMembers.map(({ name }) => name),
]);

async function register(phone) {
	await phone.openTab('households');
	for (const family of FAMILIES) {
		await phone.pressButton('New household');
		await fillHousehold(phone, family);
		await saveForm(phone);
	}
	await phone.openTab('collectives');
	await phone.pressButton('New collective');
	await fillCollective(phone, { name: 'उजाला समूह', memberNames: NAMES });
	await saveForm(phone);
	await phone.openTab('index');
}

/** Goes from Home through a tool's whole round and back. `visits` is `{ name: fill() }`. */
async function doRound(phone, tool, visits) {
	await phone.openRow(tool);
	await phone.openRow(Object.keys(visits)[0]);
	for (const [name, fill] of Object.entries(visits)) {
		await phone.expectHeading(name);
		await fill();
		await phone.pressButton('Save and next');
	}
	await phone.pressButton('Done');
	await phone.pressButton('Back');
}

async function enterMonth(phone) {
	const { page } = phone;
	const garden = page.getByRole('radiogroup', { name: 'Is a kitchen garden growing?' });
	await doRound(phone, 'Collective progress', {
		async 'उजाला समूह'() {
			await fillRecordFields(phone, {
				meetingsHeld: '४',
				savingsTotal: '1,25,000.50',
				loansOutstanding: 0,
			});
			await phone.selectRadio('B (good)');
		},
	});
	await doRound(phone, 'Program households', {
		async 'Asha Oraon'() {
			await phone.selectRadio('Yes', garden);
			await phone.selectRadio('Both together');
			await page.getByLabel('Income this month (₹)').fill('६५००');
		},
		'Dulari Munda': () => phone.selectRadio('No', garden),
	});
	await doRound(phone, 'Technicians and entrepreneurs', {
		async 'Asha Oraon'() {
			await phone.selectRadio('Active');
			await phone.selectDropdownOption('Trade', 'Solar repair');
			await phone.selectRadio('Under ₹2,000');
			await fillRecordFields(phone, { trainingsDone: 2 });
		},
	});
}

async function readDatabase({ pool }, { project }) {
	const rows = async (text) =>
		(await pool.query({ text, values: [project.id], rowMode: 'array' })).rows;
	return {
		households: await rows(`SELECT head_name, category, phone, land_acres::float, lat, lng
			FROM households WHERE project_id = $1 ORDER BY 1`),
		members: await rows(`SELECT m.name, head_name, sex, birth_year, relation, is_technician
			FROM members m JOIN households h ON h.id = household_id WHERE m.project_id = $1 ORDER BY 1`),
		collectives: await rows(`SELECT name, type, formed_on::text, bank_linked,
				ARRAY(SELECT name::text FROM members WHERE id = ANY (member_ids) ORDER BY 1)
			FROM collectives WHERE project_id = $1`),
		entries: await rows(`SELECT tool_code, subject.name, month, "values", (location->>'lat')::float
			FROM entries JOIN (
				SELECT id, name FROM collectives UNION SELECT id, name FROM members
				UNION SELECT id, head_name FROM households
			) subject ON subject.id = subject_id WHERE project_id = $1 ORDER BY 1, 2`),
	};
}

const entry = (tool, name, values) => [tool, name, MONTH, values, 23.04];

test('a month done with no signal survives a reopening and ends in PostgreSQL', async ({
	project,
	server,
	openPhone,
}) => {
	test.slow();
	const phone = await openPhone(project.worker, {
		geolocation: { latitude: 23.04, longitude: 84.54 },
	});
	const { page } = phone;
	await expect(page.getByText('Start with a household')).toBeVisible();
	await phone.goOffline();
	await register(phone);
	await enterMonth(phone);
	// A change has `heldIn` until its location is stored, and a restart would send it without one.
	await expect.poll(() => readStoredText(page)).not.toContain('heldIn');

	await page.goto('/');
	for (const text of ['7 unsynced records', '1 of 1 group', '2 of 2 households', '1 of 1 person']) {
		await expect(page.getByText(text)).toBeVisible();
	}
	expect((await readDatabase(server, project)).households).toEqual([]);
	await phone.goOnline();
	await expect(page.getByText('0 unsynced records')).toBeVisible();

	expect(await readDatabase(server, project)).toEqual({
		households: [
			['Asha Oraon', 'sc', '9000000001', 2.5, 23.04, 84.54],
			['Dulari Munda', 'sc', null, 0, 23.04, 84.54],
		],
		members: [
			['Asha Oraon', 'Asha Oraon', 'f', YEAR - 40, 'head', true],
			['Bina Oraon', 'Asha Oraon', 'f', YEAR - 21, 'child', false],
			['Champa Oraon', 'Asha Oraon', 'f', YEAR - 19, 'child', false],
			['Dulari Munda', 'Dulari Munda', 'f', YEAR - 40, 'head', false],
			['Etwari Munda', 'Dulari Munda', 'f', YEAR - 20, 'child', false],
		],
		collectives: [['उजाला समूह', 'shg', `${MONTH}-01`, false, NAMES]],
		entries: [
			entry('collective_progress', 'उजाला समूह', {
				meetingsHeld: 4,
				savingsTotal: 125000.5,
				loansOutstanding: 0,
				grading: 'B',
			}),
			entry('program_household', 'Asha Oraon', {
				kitchen_garden: true,
				money_decisions: 'both',
				household_income: 6500,
			}),
			entry('program_household', 'Dulari Munda', { kitchen_garden: false }),
			entry('technician', 'Asha Oraon', {
				status: 'active',
				trade: 'solar_repair',
				incomeBand: 'under_2000',
				trainingsDone: 2,
			}),
		],
	});
});
