import { fireEvent, screen } from 'expo-router/testing-library';

import { aChange, aHousehold, aMember } from '@/dev/records';

import { press, type } from './support/gestures';
import { renderApp, startApi, visit } from './support/renderApp';

/** Opens `route` with one household that has a member for each of `memberNames`. */
async function renderWithMembers(route, memberNames) {
	const api = await startApi();
	const household = aHousehold(api.villages[0].id);
	const members = memberNames.map((name) => aMember(household, { name }));
	api.pushAs(api.worker.user, [
		aChange('household', household),
		...members.map((member) => aChange('member', member)),
	]);
	await renderApp({ api, at: route });
	return members;
}

const searchFor = async (text) => fireEvent.changeText(await screen.findByRole('searchbox'), text);

test('the household search finds a member by her corrected name', async () => {
	const [member] = await renderWithMembers('/households', ['Phulmani']);
	await searchFor('Phulmani');
	await screen.findByText(/Phulmani/);
	await visit(`/edit/member?id=${member.id}`);
	await type('Name', 'Rukmini');
	await press('Save');

	await searchFor('Rukmini');

	expect(await screen.findByText(/Rukmini/)).toBeOnTheScreen();
});

test('a member ticked among search results stays ticked in the full checklist', async () => {
	const otherNames = Array.from({ length: 12 }, (_, index) => `Asha ${index + 1}`);
	await renderWithMembers('/edit/collective', [...otherNames, 'Rukmini']);
	await searchFor('Rukmini');
	fireEvent.press(screen.getByRole('checkbox', { name: /^Rukmini/ }));

	await searchFor('');

	expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Rukmini/);
});
