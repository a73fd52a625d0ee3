/** How households and their members are listed and found. */
import { groupBy } from './collections.js';
import { search, searchEntryOf } from './search.js';
import { sortByText } from './sorting.js';
import { searchKey } from './text.js';

const BY_URGENCY = ['conflict', 'rejected', 'pending', 'synced'];

/** By head name, but today's first, so that one just registered is in sight. */
export function sortHouseholds(households, today) {
	const sorted = sortByText(households, ({ headName }) => headName);
	const byDay = groupBy(sorted, ({ registeredOn }) => registeredOn === today);
	return [].concat(byDay.get(true) ?? [], byDay.get(false) ?? []);
}

/** Whether a member is the head of her household. */
export const isHead = ({ relation }) => relation === 'head';

/** The head, and then from the eldest down. */
export const sortMembers = (members) =>
	[...members].sort((a, b) => isHead(b) - isHead(a) || a.birthYear - b.birthYear);

/** The most urgent sync state among a household and its `unsent` members. */
export function familySyncState(household, unsent) {
	const states = unsent
		.filter(({ record }) => record.householdId === household.id)
		.map(({ syncState }) => syncState)
		.concat(household.syncState);
	return BY_URGENCY.find((state) => states.includes(state));
}

/** What a household is found by: head, hamlet, phone and its members' `names`. */
export function householdEntryOf({ headName, hamlet, phone }, members = []) {
	const names = members.map(({ name }) => name);
	return { names, ...searchEntryOf([headName, hamlet, phone, ...names]) };
}

/** The members' names and the phone by which a household was found, which its row does not show. */
export function hiddenMatches({ headName, phone }, { names }, typed) {
	const found = search([headName, ...names, phone], (text) => text && searchEntryOf([text]), typed);
	return found.includes(headName) ? [] : found;
}

/** The hamlets of these households, each in one spelling, the most used first. */
export function hamletsOf(households) {
	const named = households.flatMap(({ hamlet }) => hamlet ?? []);
	return [...groupBy(named, searchKey).values()]
		.sort((a, b) => b.length - a.length)
		.map(([hamlet]) => hamlet);
}
