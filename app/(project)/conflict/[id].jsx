import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RecordTitle } from '@/components/records';
import { Differences } from '@/components/sync/Differences';
import { Banner, Button, EmptyState, QueryState, Screen } from '@/components/ui';
import { useConfirm } from '@/context/DialogProvider';
import { useFormat } from '@/hooks/useFormat';
import { useGoBack } from '@/hooks/useGoBack';
import { useSetup } from '@/hooks/useSetup';
import { useStoreAction } from '@/hooks/useStoreAction';
import { useUnsent } from '@/hooks/useSync';
import { canKeepMine } from '@/offline/choices';

function WhatHappened({ conflict }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { user, users } = useSetup();
	const { updatedBy, updatedAt, reviewState, reviewComment } = conflict.server;
	// A reviewer's action leaves the last editor's name on the record, which may be her own.
	const editor = users.find(({ id }) => id === updatedBy && id !== user.id);
	return (
		<>
			<Banner
				icon="account-edit-outline"
				title={
					editor ? t('sync.conflict.changedBy', { name: editor.name }) : t('sync.conflict.changed')
				}
				message={format.dateTime(updatedAt)}
			/>
			{reviewState === 'returned' && (
				<Banner tone="warning" title={t('common.record.returned')} message={reviewComment} />
			)}
			{!canKeepMine(conflict) && (
				<Banner
					tone="warning"
					icon="lock-outline"
					title={t('common.state.approved')}
					message={t('sync.conflict.approved')}
				/>
			)}
		</>
	);
}

function Choices({ conflict }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const goBack = useGoBack();
	const act = useStoreAction();
	const { id } = conflict.record;

	async function keepMine() {
		if (await act((store) => store.keepMine(id), t('sync.conflict.kept'))) goBack();
	}

	async function takeServer() {
		const agreed = await confirm({
			title: t('sync.conflict.takeTitle'),
			message: t('sync.conflict.takeMessage'),
			label: t('sync.conflict.takeServer'),
		});
		if (agreed && (await act((store) => store.takeServer(id), t('sync.conflict.taken')))) goBack();
	}

	return (
		<>
			<Button
				label={t('sync.conflict.keepMine')}
				disabled={!canKeepMine(conflict)}
				onPress={keepMine}
			/>
			<Button variant="secondary" label={t('sync.conflict.takeServer')} onPress={takeServer} />
		</>
	);
}

export default function ConflictScreen() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams();
	const unsent = useUnsent();
	const conflict = unsent.data?.find(({ record, server }) => server && record.id === id);
	return (
		<Screen title={t('sync.conflict.title')} footer={conflict && <Choices conflict={conflict} />}>
			<QueryState query={unsent}>
				{() =>
					conflict ? (
						<>
							<RecordTitle variant="heading" entity={conflict.entity} record={conflict.record} />
							<WhatHappened conflict={conflict} />
							<Differences conflict={conflict} />
						</>
					) : (
						<EmptyState
							icon="check-all"
							tone="success"
							title={t('sync.conflict.settledTitle')}
							message={t('sync.conflict.settledMessage')}
						/>
					)
				}
			</QueryState>
		</Screen>
	);
}
