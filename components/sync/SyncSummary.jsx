import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Group, ProgressBar, Row, Tag, Text } from '@/components/ui';
import { useWorkspace } from '@/context/WorkspaceProvider';
import { useFormat } from '@/hooks/useFormat';
import { useSetup } from '@/hooks/useSetup';
import { useSyncStatus, useUnsent, useUnsentCount } from '@/hooks/useSync';
import { joinParts } from '@/lib/format';
import { needsHer, syncLines } from '@/lib/syncList';

function lookOf(unsentCount, needyCount) {
	if (needyCount > 0) return { tone: 'danger', icon: 'cloud-alert' };
	if (unsentCount > 0) return { tone: 'warning', icon: 'cloud-upload-outline' };
	return { tone: 'success', icon: 'cloud-check-outline' };
}

/** How far a sync has come, or else when the last one ended. */
function Progress() {
	const { t } = useTranslation();
	const format = useFormat();
	const { phase, done, remaining, lastSyncedAt } = useSyncStatus();
	if (remaining === 0) {
		const when = format.dateTime(lastSyncedAt);
		return (
			<Text variant="caption">{lastSyncedAt ? t('sync.last', { when }) : t('sync.never')}</Text>
		);
	}
	const label = t(`sync.phase.${phase}`);
	const figures = { done: format.number(done), total: format.number(done + remaining) };
	return (
		<>
			<Text variant="caption">{joinParts(label, t('sync.progress', figures))}</Text>
			<ProgressBar label={label} value={done} max={done + remaining} />
		</>
	);
}

function Warnings({ needyCount }) {
	const { t } = useTranslation();
	const online = useSyncStatus((status) => status.online);
	const hasStopped = useSyncStatus(({ problem, running }) => problem !== null && !running);
	if (needyCount === 0 && online && !hasStopped) return null;
	return (
		<View className="mt-0.5 flex-row flex-wrap gap-1.5">
			{needyCount > 0 && <Tag tone="danger" label={t('sync.needYou', { count: needyCount })} />}
			{!online && <Tag icon="wifi-off" label={t('sync.noSignal')} />}
			{online && hasStopped && <Tag tone="warning" label={t('sync.stopped')} />}
		</View>
	);
}

/**
 * The count of unsynced records, the progress of a sync and the sync button. It leads to the sync
 * screen, which shows it with `linked={false}`.
 */
export function SyncSummary({ linked = true }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { sync } = useWorkspace();
	const { villages, allVillages } = useSetup();
	const running = useSyncStatus((status) => status.running);
	const count = useUnsentCount();
	const needyCount = syncLines(useUnsent().data ?? []).filter(needsHer).length;
	return (
		<Group>
			<Row
				{...lookOf(count, needyCount)}
				title={t('sync.unsynced', { count })}
				onPress={linked ? () => router.navigate('/sync') : undefined}
			>
				<Progress />
				<Warnings needyCount={needyCount} />
			</Row>
			{villages.length === 0 && allVillages.length > 0 && (
				<Row
					icon="map-marker-multiple-outline"
					title={t('sync.villages.choose')}
					onPress={() => router.navigate('/account/villages')}
				/>
			)}
			<Button variant="plain" icon="sync" label={t('sync.now')} busy={running} onPress={sync.run} />
		</Group>
	);
}
