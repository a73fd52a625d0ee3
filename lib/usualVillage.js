const keyOf = ({ user }) => `usualVillage:${user.id}`;

/** The village to preset in a new form: her only one, or the one that she last saved in. */
export async function readUsualVillage(storage, setup) {
	const ids = setup.villages.filter(({ status }) => status !== 'retired').map(({ id }) => id);
	if (ids.length === 1) return ids[0];
	const last = await storage.getItem(keyOf(setup));
	return ids.includes(last) ? last : null;
}

/** Remembers a village for the next new form. It is only a convenience, so it never fails. */
export const rememberVillage = (storage, setup, villageId) =>
	storage.multiSet([[keyOf(setup), villageId]]).catch(() => {});
