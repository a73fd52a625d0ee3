/** The people in member lists. A list also keeps retired members, and ones from other villages. */
import { indexById } from './collections.js';
import { isTooFew } from './memberships.js';
import { sortByText } from './sorting.js';

async function readPerson(store, id, villageId) {
	const member = await store.get('member', id, { villageId });
	const household = member && (await store.get('household', member.householdId, member));
	return { member, household };
}

// Someone who is not on this phone counts as active.
const isActive = ({ member, household }) =>
	member?.status !== 'retired' && household?.status !== 'retired';

const readActive = async (store, ids, villageId) =>
	(await Promise.all(ids.map((id) => readPerson(store, id, villageId)))).filter(isActive);

async function readVillagers(store, villageId) {
	const households = indexById(await store.list('household', { villageId }));
	const members = await store.list('member', { villageId });
	return members.map((member) => ({ member, household: households.get(member.householdId) }));
}

/** By name, each active `{ member, household }` on this phone who is of the village or among `ids`. */
export async function readPeople(store, { villageId, ids }) {
	const villagers = villageId ? await readVillagers(store, villageId) : [];
	const found = new Set(villagers.map(({ member }) => member.id));
	const otherIds = ids.filter((id) => !found.has(id));
	const others = (await readActive(store, otherIds, villageId)).filter(({ member }) => member);
	return sortByText([...villagers, ...others], ({ member }) => member.name);
}

/** The active members of a household. Any other record has none. */
export const readFamily = (store, { id, villageId }) =>
	store.list('member', { villageId, where: { householdId: id } });

/** How many of a collective's members are active. */
export const countActive = async (store, { memberIds, villageId }) =>
	(await readActive(store, memberIds, villageId)).length;

const without = (collective, ids) => ({
	...collective,
	memberIds: collective.memberIds.filter((id) => !ids.has(id)),
});

/** The collectives of one village or of all, by name, each as `{ collective, activeCount }`. */
export async function readCollectives(store, villageId) {
	const collectives = sortByText(await store.list('collective', { villageId }), ({ name }) => name);
	const listedIds = new Set((await store.list('member', { villageId })).map(({ id }) => id));
	return Promise.all(
		collectives.map(async (collective) => {
			const rest = without(collective, listedIds);
			const listedCount = collective.memberIds.length - rest.memberIds.length;
			return { collective, activeCount: listedCount + (await countActive(store, rest)) };
		}),
	);
}

/** The collectives that would have too few active members if a Set of ids were retired. */
export async function collectivesLeftShort(store, leavingIds) {
	const short = [];
	for (const collective of await store.list('collective')) {
		if (!collective.memberIds.some((id) => leavingIds.has(id))) continue;
		if (isTooFew(await countActive(store, without(collective, leavingIds)))) short.push(collective);
	}
	return short;
}
