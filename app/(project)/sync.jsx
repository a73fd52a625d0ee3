import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncSummary } from '@/components/sync/SyncSummary';
import { UnsentCard } from '@/components/sync/UnsentCard';
import { Banner, List, Screen, SectionHeading } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSyncStatus, useUnsent } from '@/hooks/useSync';
import { needsHer, syncLines } from '@/lib/syncList';

const section = (heading, lines) => (lines.length > 0 ? [{ heading }, ...lines] : []);

const sectionsOf = (lines) => [
	...section('needsHer', lines.filter(needsHer)),
	...section(
		'waiting',
		lines.filter((line) => !needsHer(line)),
	),
];

function Problem() {
	const { t } = useTranslation();
	const format = useFormat();
	const code = useSyncStatus(({ problem }) => problem);
	// An expired sign-in has its own banner on every screen.
	if (!code || code === 'signed_out') return null;
	return <Banner tone="warning" message={`${format.error({ code })} ${t('sync.safe')}`} />;
}

export default function SyncScreen() {
	const { t } = useTranslation();
	const unsent = useUnsent();
	const items = useMemo(() => sectionsOf(syncLines(unsent.data ?? [])), [unsent.data]);
	return (
		<Screen title={t('sync.title')} scroll={false}>
			<List
				query={unsent}
				items={items}
				keyOf={({ heading, record }) => heading ?? record.id}
				renderItem={(item) =>
					item.heading ? (
						<SectionHeading title={t(`sync.section.${item.heading}`)} />
					) : (
						<UnsentCard line={item} />
					)
				}
				header={
					<>
						<SyncSummary linked={false} />
						<Problem />
					</>
				}
				empty={{
					icon: 'check-all',
					tone: 'success',
					title: t('sync.emptyTitle'),
					message: t('sync.emptyMessage'),
				}}
			/>
		</Screen>
	);
}
