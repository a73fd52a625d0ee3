import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { useSetup } from '@/hooks/useSetup';
import { standingOf } from '@/lib/activityText';
import { isReviewer } from '@/schemas/account';

/** The row that leads to who changed what. */
export function HistoryLink({ record }) {
	const { t } = useTranslation();
	return (
		<LinkRow icon="history" title={t('review.history.title')} href={`/history/${record.id}`} />
	);
}

/** The ways from a record on this phone to the server's: its history, and a reviewer's actions. */
export function RecordLinks({ record }) {
	const { t } = useTranslation();
	const { user } = useSetup();
	const state = standingOf(record);
	if (!record.updatedAt) return null;
	return (
		<Group>
			{isReviewer(user) && state && record.syncState === 'synced' && (
				<LinkRow
					icon="check-decagram-outline"
					title={t(`review.open.${state}`)}
					href={`/review/${record.id}`}
				/>
			)}
			<HistoryLink record={record} />
		</Group>
	);
}
