import { Changes } from '@/components/review/Changes';
import { Banner, Text } from '@/components/ui';
import { useWords } from '@/hooks/useWords';

/** The copies that workers sent and that still disagree with a record, for its reviewer. */
export function ConflictCopies({ item: { entity, record, conflicts, names } }) {
	const words = useWords(entity, [], names);
	const { t, format } = words;
	return conflicts.map((copy, index) => (
		<Banner
			key={index}
			tone="warning"
			icon="call-split"
			title={t('review.conflict.title', { name: copy.userName })}
			message={format.dateTime(copy.at)}
		>
			<Changes isCopy entity={entity} before={record} after={copy.record} words={words} />
			{record.reviewState === 'approved' && <Text>{t('review.conflict.approved')}</Text>}
		</Banner>
	));
}
