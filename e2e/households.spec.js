import { aChange, aGroup, aHousehold, aMember, aStory } from '../dev/records.js';
import { expect, test } from './support/fixtures.js';
import { fillHousehold, fillMember, saveForm } from './support/forms.js';
import { expectServerRecords, getServerRecords } from './support/serverRecords.js';
import { readStoredText } from './support/storage.js';

const HOUSEHOLD_INPUT = {
	headName: 'Mohan Oraon',
	phone: '+91 90000 00001',
	landAcres: '२.५',
	head: { age: '१९८५', sex: 'm' },
	otherMembers: [{ name: 'Sita Oraon', age: 1990, relation: 'spouse' }],
};
const EXPECTED_MEMBERS = [
	{ name: 'Mohan Oraon', birthYear: 1985, sex: 'm', relation: 'head' },
	{ name: 'Sita Oraon', birthYear: 1990, sex: 'f', relation: 'spouse' },
];

async function fillNewHousehold(phone, input) {
	await phone.openTab('households');
	await phone.pressButton('New household');
	await fillHousehold(phone, input);
}

async function addHouseholdOffline(phone) {
	await phone.goOffline();
	await fillNewHousehold(phone, HOUSEHOLD_INPUT);
	await saveForm(phone);
}

/** Pushes a household headed by Sita Devi, with one member, to the project's first village. */
async function pushHousehold({ worker, villages }, memberFields) {
	const household = await worker.save('household', aHousehold(villages[0].id));
	const member = await worker.save('member', aMember(household, memberFields));
	return { household, member };
}

async function openHousehold(phone, headName) {
	await phone.openTab('households');
	await phone.openRow(headName);
}

test('Acceptance 1: New household offline', async ({ project, openPhone }) => {
	const phone = await openPhone(project.worker);
	await addHouseholdOffline(phone);

	await expect(phone.getRow('Mohan Oraon')).toContainText(/Rampur.*Pending.*No update yet/);
	await phone.audit();
	await phone.openTab('index');
	await phone.expectText('1 unsynced record');
	expect(await getServerRecords(project, 'household')).toEqual([]);
});

test('Acceptance 2: Sync on reconnect', async ({ project, openPhone }) => {
	const phone = await openPhone(project.worker);
	await addHouseholdOffline(phone);
	await phone.goOnline();

	await expect(phone.getRow('Mohan Oraon')).toContainText('Synced', { timeout: 60_000 });
	await phone.openTab('index');
	await phone.expectText('0 unsynced records');
	await expectServerRecords(project, 'household', [{ phone: '9000000001', landAcres: 2.5 }]);
	await expectServerRecords(project, 'member', EXPECTED_MEMBERS);
});

test('a second phone shows the household that the first one saved', async ({
	project,
	openPhone,
}) => {
	const geolocation = { latitude: 23.04, longitude: 84.54 };
	const firstPhone = await openPhone(project.worker, { geolocation });
	await fillNewHousehold(firstPhone, HOUSEHOLD_INPUT);
	await saveForm(firstPhone);
	await expectServerRecords(project, 'member', EXPECTED_MEMBERS);

	const secondPhone = await openPhone(project.supervisor, { language: 'hi', colorScheme: 'dark' });
	await openHousehold(secondPhone, 'Mohan Oraon');
	await expect(secondPhone.getRow('Sita Oraon')).toContainText('पत्नी या पति');
	await secondPhone.expectText('23.04000, 84.54000');
	await secondPhone.audit();
});

test('Acceptance 11: Village scoping', async ({ project, openPhone }) => {
	const [assignedVillage, otherVillage] = project.villages;
	await project.admin.save('household', aHousehold(assignedVillage.id, { headName: 'Sita Devi' }));
	await project.admin.save('household', aHousehold(otherVillage.id, { headName: 'Gita Devi' }));
	const phone = await openPhone(project.worker);
	await phone.openTab('households');

	await expect(phone.getRow('Sita Devi')).toContainText(assignedVillage.name);
	await phone.expectText('1 household');
	await expect(phone.page.getByText(/Gita Devi|Sonpur/)).toHaveCount(0);
});

test('a household form is restored with its members after the app is killed', async ({
	project,
	openPhone,
}) => {
	const phone = await openPhone(project.worker);
	await fillNewHousehold(phone, { ...HOUSEHOLD_INPUT, otherMembers: [{ name: 'Sita Oraon' }] });
	await expect.poll(() => readStoredText(phone.page)).toContain('Sita Oraon');

	await phone.page.goto('/edit/household');
	await phone.pressButton('Continue');
	await expect(phone.getTextbox('Land (acres)')).toHaveValue('२.५');
	await fillMember(phone, { age: 1990, relation: 'spouse' }, phone.getControl('group', 'Member 2'));
	await saveForm(phone);
	await expectServerRecords(project, 'member', EXPECTED_MEMBERS);
});

test('the duplicate warning opens the existing household and still allows the save', async ({
	project,
	openPhone,
}) => {
	await pushHousehold(project);
	const phone = await openPhone(project.worker);
	await fillNewHousehold(phone, { headName: 'Seeta Devi' });
	await phone.pressButton('Save');
	await phone.pressButton('Open that one');
	await phone.expectHeading('Sita Devi');

	await phone.pressButton('Back');
	await phone.pressButton('Save');
	await phone.pressButton('Save anyway');
	await expect.poll(() => getServerRecords(project, 'household')).toHaveLength(2);
});

test("search finds a household by a member's name typed in Devanagari", async ({
	project,
	openPhone,
}) => {
	await pushHousehold(project, { name: 'Kamla Oraon', relation: 'child' });
	await pushHousehold(project);
	const phone = await openPhone(project.worker);
	await phone.openTab('households');
	await phone.page.getByRole('searchbox').fill('कमला');

	await expect(phone.getRow('Sita Devi')).toHaveText([/Found: Kamla Oraon/]);
});

test('the head member follows a correction of the village and the spelling', async ({
	project,
	openPhone,
}) => {
	await pushHousehold(project);
	const phone = await openPhone(project.admin);
	await openHousehold(phone, 'Sita Devi');
	await phone.pressButton('Edit');
	await phone.selectDropdownOption('Village', 'Sonpur');
	await phone.fillFields({ 'Head name': 'Seeta Devi' });
	await saveForm(phone);

	await expectServerRecords(project, 'member', [
		{ name: 'Seeta Devi', villageId: project.villages[1].id },
	]);
});

test('the village is read-only once a member is in a collective', async ({
	project,
	openPhone,
}) => {
	await project.worker.push(aGroup(project.villages[0].id).changes);
	const phone = await openPhone(project.admin);
	await openHousehold(phone, 'Sita Devi');
	await phone.pressButton('Edit');

	await phone.expectText(phone.t('errors.village_locked'));
	await expect(phone.getButton(/^Village:/)).toHaveCount(0);
});

test("a member's case story is listed on the household's screen", async ({
	project,
	openPhone,
}) => {
	const { member } = await pushHousehold(project, { name: 'Kamla Oraon', relation: 'child' });
	const story = await project.worker.save('story', aStory(member, { linkedType: 'member' }));
	const phone = await openPhone(project.worker);
	await openHousehold(phone, 'Sita Devi');

	await expect(phone.getRow(story.title)).toContainText('Kamla Oraon');
});

test('the list keeps its scroll offset while a household is open', async ({
	project,
	openPhone,
}) => {
	const changes = Array.from({ length: 300 }, (_, index) =>
		aChange('household', aHousehold(project.villages[0].id, { headName: `Ghar ${index + 1}` })),
	);
	await project.worker.push(changes);
	const phone = await openPhone(project.worker);
	const lastRow = phone.getRow('Ghar 300');
	await phone.openTab('households');
	await phone.getRow('Ghar').first().hover();
	await expect(async () => {
		await phone.page.mouse.wheel(0, 50_000);
		await expect(lastRow).toBeInViewport({ timeout: 200 });
	}).toPass({ intervals: [0] });

	await lastRow.click();
	await phone.pressButton('Back');
	await expect(lastRow).toBeInViewport();
});
