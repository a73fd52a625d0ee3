import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordTags } from '@/components/records';
import { Card, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useVillageName } from '@/hooks/useVillageName';
import { joinParts } from '@/lib/format';
import { ownName } from '@/lib/recordText';

const UpdateTag = memo(function UpdateTag({ month }) {
	const { t } = useTranslation();
	const format = useFormat();
	if (!month) return <Tag icon="calendar-blank-outline" label={t('households.list.noUpdate')} />;
	const label = t('households.list.updated', { month: format.shortMonth(month) });
	return <Tag icon="calendar-check-outline" label={label} />;
});

/**
 * A household or collective in its list, with the `month` of its newest entry, a line of `note`
 * and a `warning` tag. It is drawn again only when one of these changes, not at every keystroke.
 */
export const RegisterCard = memo(function RegisterCard(props) {
	const { entity, record, syncState = record.syncState, month, note, warning } = props;
	const router = useRouter();
	const village = useVillageName(record.villageId);
	return (
		<Card onPress={() => router.navigate(`/${entity}/${record.id}`)}>
			<Text variant="heading">{ownName(record)}</Text>
			<Text variant="muted" className="-mt-1">
				{joinParts(village, record.hamlet)}
			</Text>
			{Boolean(note) && <Text className="-mt-1">{note}</Text>}
			<RecordTags entity={entity} record={{ ...record, syncState }}>
				<UpdateTag month={month} />
				{warning && <Tag tone="warning" label={warning} />}
			</RecordTags>
		</Card>
	);
});
