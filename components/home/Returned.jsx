import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRecordTitle } from '@/components/records';
import { Button, Group, Tag, Text } from '@/components/ui';
import { LinkRow } from '@/components/ui/LinkRow';
import { useReturned } from '@/hooks/useRecords';
import { editHref } from '@/lib/routes';

/** A returned record with its reviewer's comment, cut to `lines` if given. It opens the form. */
export function ReturnedRow({ entity, record, lines }) {
	const { t } = useTranslation();
	return (
		<LinkRow title={useRecordTitle(entity, record)} href={editHref(entity, record)}>
			<Text numberOfLines={lines}>{record.reviewComment}</Text>
			<Tag tone="danger" icon="undo-variant" label={t('common.record.returned')} />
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
			<ReturnedRow {...returned[0]} lines={3} />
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
