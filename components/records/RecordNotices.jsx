import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/hooks/useFormat';
import { joinParts } from '@/lib/format';
import { fieldLabel } from '@/lib/recordText';

/** What a record needs from her: a reviewer's comment, a rejection's reason or a conflict. */
export function RecordNotices({ record }) {
	const { t } = useTranslation();
	const format = useFormat();
	const router = useRouter();
	const { id, syncState, rejection, reviewState, reviewComment } = record;
	return (
		<>
			{reviewState === 'returned' && (
				<Banner
					tone="warning"
					icon="undo-variant"
					title={t('common.record.returned')}
					message={reviewComment}
				/>
			)}
			{syncState === 'rejected' && (
				<Banner
					tone="danger"
					title={t('common.record.rejected')}
					message={joinParts(
						rejection.field && fieldLabel(rejection.field, null, { t, format }),
						format.error(rejection),
					)}
				/>
			)}
			{syncState === 'conflict' && (
				<Banner
					tone="danger"
					icon="call-split"
					message={t('common.record.conflict')}
					action={{
						label: t('common.record.compare'),
						onPress: () => router.push(`/conflict/${id}`),
					}}
				/>
			)}
		</>
	);
}
