import { useMemo } from 'react';

import { useSetup } from '@/hooks/useSetup';
import { joinParts } from '@/lib/format';

/**
 * The villages on this phone as options; `online` gives all of the user's. A retired one is
 * listed only if it is already `chosen`.
 */
export function useVillageOptions({ online, chosen } = {}) {
	const { villages, allVillages } = useSetup();
	const listed = online ? allVillages : villages;
	return useMemo(
		() =>
			listed
				.filter(({ id, status }) => status !== 'retired' || id === chosen)
				.map(({ id, name, block, district }) => ({
					value: id,
					label: name,
					detail: joinParts(block, district),
				})),
		[listed, chosen],
	);
}
