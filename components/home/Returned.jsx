import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StateTag, useRecordTitle } from '@/components/records';
import { Button, Group, Text } from '@/components/ui';
import { LinkRow } from '@/components/ui/LinkRow';
import { useReturned } from '@/hooks/useRecords';
import { editHref } from '@/lib/routes';
import { toolOf } from '@/lib/tools';

/** A returned record with its reviewer's comment, cut to `lines` if given. It opens the form. */
export function ReturnedRow({ entity, record, lines }) {
	const { t } = useTranslation();
	return (
		<LinkRow title={useRecordTitle(entity, record)} href={editHref(entity, record)}>
			<Text numberOfLines={lines}>{record.reviewComment}</Text>
			<View className="flex-row flex-wrap items-center gap-x-2 py-0.5">
				<StateTag state="returned" />
				<Text variant="caption">{t(`records.tool.${toolOf(entity, record) ?? entity}`)}</Text>
			</View>
		</LinkRow>
	);
}

/** The first returned record, and a way to the others, so that many never bury the month's work. */
export function Returned() {
	const { t } = useTranslation();
	const router = useRouter();
	const returned = useReturned().data ?? [];
	if (returned.length === 0) return null;
	return (
		<Group>
			<ReturnedRow {...returned[0]} lines={2} />
			{returned.length > 1 && (
				<Button
					variant="plain"
					label={t('home.returned.all', { count: returned.length })}
					onPress={() => router.navigate('/returned')}
				/>
			)}
		</Group>
	);
}
