import { useMemo } from 'react';

import { useSetup } from '@/hooks/useSetup';
import { joinParts } from '@/lib/format';

/** The villages on this phone as options, by name. `online` gives all of the user's. */
export function useVillageOptions({ online } = {}) {
	const { villages, allVillages } = useSetup();
	const listed = online ? allVillages : villages;
	return useMemo(
		() =>
			listed
				.filter(({ status }) => status !== 'retired')
				.map(({ id, name, block, district }) => ({
					value: id,
					label: name,
					detail: joinParts(block, district),
				}))
				.sort((a, b) => a.label.localeCompare(b.label)),
		[listed],
	);
}
