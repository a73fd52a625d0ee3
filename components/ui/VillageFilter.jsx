import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Dropdown } from '@/components/ui/Dropdown';
import { useVillageOptions } from '@/hooks/useVillageOptions';

const EVERY = 'every';

/**
 * Narrows a screen to one village; no `value` means all. Online screens pass `online` to list
 * villages that this phone does not hold too. With one village there is nothing to show.
 */
export function VillageFilter({ value, onChange, online }) {
	const { t } = useTranslation();
	const villages = useVillageOptions({ online, chosen: value });
	const options = useMemo(
		() => [{ value: EVERY, label: t('common.allVillages') }, ...villages],
		[t, villages],
	);
	if (villages.length < 2 && !value) return null;
	return (
		<Dropdown
			label={t('records.field.villageId')}
			options={options}
			value={value || EVERY}
			onChange={(id) => onChange(id === EVERY ? undefined : id)}
		/>
	);
}
