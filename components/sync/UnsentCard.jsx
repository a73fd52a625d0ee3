import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordNotices, RecordTags, RecordTitle } from '@/components/records';
import { Button, Card, Text } from '@/components/ui';
import { useConfirm } from '@/context/DialogProvider';
import { useStoreAction } from '@/hooks/useStoreAction';
import { joinParts } from '@/lib/format';
import { isEditable } from '@/lib/recordLife';
import { editHref } from '@/lib/routes';
import { goesAgainByItself, needsHer } from '@/lib/syncList';

/** Only a supervisor can end these, so the form is no help. */
const SUPERVISOR_REASONS = ['record_approved', 'record_retired'];

function RejectionActions({ entity, record, rejection }) {
	const { t } = useTranslation();
	const router = useRouter();
	const confirm = useConfirm();
	const act = useStoreAction();
	const isPassing = goesAgainByItself(rejection);
	const canFix =
		isEditable(entity, record) && !isPassing && !SUPERVISOR_REASONS.includes(rejection.code);

	async function withdraw() {
		const agreed = await confirm({
			title: t('sync.rejected.withdrawTitle'),
			message: t('sync.rejected.withdrawMessage'),
			label: t('sync.rejected.withdraw'),
		});
		if (agreed) await act((store) => store.withdraw(record.id), t('sync.rejected.withdrawn'));
	}

	return (
		<>
			{isPassing && <Text>{t(`sync.rejected.${rejection.code}`)}</Text>}
			{canFix && (
				<Button
					icon="pencil-outline"
					label={t('sync.rejected.fix')}
					onPress={() => router.navigate(editHref(entity, record))}
				/>
			)}
			<View className="flex-row flex-wrap justify-around">
				{!isPassing && (
					<Button
						variant="plain"
						label={t('common.retry')}
						onPress={() => act((store) => store.retry(record.id))}
					/>
				)}
				<Button variant="plain" label={t('sync.rejected.withdraw')} onPress={withdraw} />
			</View>
		</>
	);
}

/** A line from `syncLines`: what the record is, why it has not gone, and what mends that. */
export function UnsentCard({ line }) {
	const { t } = useTranslation();
	const { entity, record, names, rejection, memberCount, photosLeft } = line;
	const kind = t(
		entity === 'entry' ? `records.tool.${record.toolCode}` : `records.entity.${entity}`,
	);
	return (
		<Card>
			<RecordTitle variant="heading" entity={entity} record={record} names={names} />
			<Text variant="muted" className="-mt-1">
				{joinParts(kind, memberCount > 0 && t('sync.withMembers', { count: memberCount }))}
			</Text>
			<RecordTags entity={entity} record={record} />
			{photosLeft > 0 && <Text>{t('sync.photosLeft', { count: photosLeft })}</Text>}
			{needsHer(line) && (
				<View className="mt-2 gap-2">
					<RecordNotices record={record} />
					{rejection && <RejectionActions {...line} />}
				</View>
			)}
		</Card>
	);
}
