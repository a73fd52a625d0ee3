import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VillageField } from '@/components/forms';
import { Group, Row, Text } from '@/components/ui';
import { useStoreQuery } from '@/hooks/useRecords';
import { useVillageName } from '@/hooks/useVillageName';
import { isVillageLocked } from '@/lib/villageLock';

/** The village of a household or collective, which can be corrected until records depend on it. */
export function CorrectableVillageField({ opened }) {
	const { t } = useTranslation();
	const villageId = useWatch({ name: 'villageId' });
	const name = useVillageName(villageId);
	const { data: hasDependants } = useStoreQuery(
		['villageLocked', opened?.id, opened?.villageId],
		['member', 'collective', 'cohort', 'entry'],
		(store) => opened !== null && isVillageLocked(store, opened),
	);
	// A move that came too late, in a draft or refused by the server, must be able to go back.
	const isMoved = villageId !== opened?.villageId || opened.rejection?.field === 'villageId';
	if (!hasDependants || isMoved) return <VillageField />;
	return (
		<Group>
			<Row icon="lock-outline" tone="neutral" title={name}>
				<Text variant="caption">{t('errors.village_locked')}</Text>
			</Row>
		</Group>
	);
}
