import { aGroup, aMember } from '../dev/records.js';
import { expect, test } from './support/fixtures.js';
import { fillCollective, fillHousehold, fillMember, saveForm } from './support/forms.js';
import { getServerRecords } from './support/serverRecords.js';

const EXISTING_COLLECTIVE = 'Ujala Mahila Samuh';
const NEW_COLLECTIVE = 'समूह १२';
const FOUR_MEMBERS = ['Gita Devi', 'Mina Kumari', 'Rita Kumari', 'Sita Devi'];

/** Pushes a household whose five members form EXISTING_COLLECTIVE. */
async function pushGroup({ worker, villages }) {
	const group = aGroup(villages[0].id, { name: EXISTING_COLLECTIVE });
	await worker.push(group.changes);
	return group;
}

/** Fills a new collective with FOUR_MEMBERS while offline, then opens "Add a missing person". */
async function openMissingPersonForm(phone) {
	await phone.goOffline();
	await phone.openTab('collectives');
	await phone.pressButton('New collective');
	await fillCollective(phone, { name: NEW_COLLECTIVE, memberNames: FOUR_MEMBERS });
	await phone.pressButton('Add a missing person');
}

async function getServerMemberNames(project, collectiveName) {
	const collectives = await getServerRecords(project, 'collective');
	const memberIds = collectives.find(({ name }) => name === collectiveName)?.memberIds ?? [];
	const members = await getServerRecords(project, 'member');
	return members
		.filter(({ id }) => memberIds.includes(id))
		.map(({ name }) => name)
		.sort();
}

test('a missing member is added without losing the collective form', async ({
	project,
	openPhone,
}) => {
	await pushGroup(project);
	const phone = await openPhone(project.worker);
	await openMissingPersonForm(phone);
	await phone.selectDropdownOption('Household', 'Sita Devi');
	await fillMember(phone, { name: 'Asha', age: 22, relation: 'child', sex: 'f' });
	await saveForm(phone);
	await expect(phone.getControl('checkbox', /^Asha,/)).toBeChecked();
	await saveForm(phone);
	await phone.goOnline();

	await expect
		.poll(() => getServerMemberNames(project, NEW_COLLECTIVE))
		.toEqual(['Asha', ...FOUR_MEMBERS]);
});

test('a namesake from a new household is distinguished by household and age', async ({
	project,
	openPhone,
}) => {
	await pushGroup(project);
	const phone = await openPhone(project.worker);
	await openMissingPersonForm(phone);
	await phone.pressButton('New household');
	await fillHousehold(phone, {
		headName: 'Mohan Ram',
		head: { sex: 'm' },
		otherMembers: [{ name: 'Gita Devi', age: 31, relation: 'spouse' }],
	});
	await saveForm(phone);
	await phone.toggleCheckbox('Gita Devi, Household of Mohan Ram · Age 31');
	await phone.audit();
	await saveForm(phone);
	await phone.goOnline();

	await expect
		.poll(() => getServerMemberNames(project, NEW_COLLECTIVE))
		.toEqual(['Gita Devi', ...FOUR_MEMBERS]);
});

test('retiring one of five members warns that the collective has too few', async ({
	project,
	openPhone,
}) => {
	await pushGroup(project);
	const phone = await openPhone(project.worker);
	await phone.openTab('collectives');
	await phone.openRow(EXISTING_COLLECTIVE);
	await phone.pressButton(/^Rita Kumari/);
	await phone.selectMenuItem('Options for Rita Kumari', 'Retire');
	await expect(phone.page.getByRole('alertdialog')).toContainText(
		`${EXISTING_COLLECTIVE} will have too few active members.`,
	);
	await phone.pressButton('Retire');
	await phone.pressButton('Back');

	await phone.expectText(/^Active members: 4\./);
	await phone.audit();
});

test('a membership is added from the member form', async ({ project, openPhone }) => {
	const { household } = await pushGroup(project);
	await project.worker.save('member', aMember(household, { name: 'Asha', relation: 'child' }));
	const phone = await openPhone(project.worker);
	await phone.openTab('households');
	await phone.openRow(household.headName);
	await phone.openRow('Asha');
	await phone.toggleCheckbox(new RegExp(`^${EXISTING_COLLECTIVE}`));
	await saveForm(phone);

	await expect.poll(() => getServerMemberNames(project, EXISTING_COLLECTIVE)).toContain('Asha');
});
