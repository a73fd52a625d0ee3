/**
 * What Home tells a user who cannot start her month yet, or null. One who must choose the villages
 * of her phone is told so beside the sync count.
 */
export function firstStep(
	{ user, villages, allVillages },
	{ hasSynced, isSyncing, hasHouseholds },
) {
	if (!hasSynced) return isSyncing ? 'firstSync' : 'needsSignal';
	if (!allVillages.some(({ status }) => status !== 'retired')) {
		return user.role === 'admin' ? 'addVillages' : 'noVillage';
	}
	return villages.length > 0 && !hasHouseholds ? 'addHousehold' : null;
}
