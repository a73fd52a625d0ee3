import { useState } from 'react';

import { HistoryLink, RecordFields, RecordHeading, RecordNotices } from '@/components/records';
import { Changes } from '@/components/review/Changes';
import { ConflictCopies } from '@/components/review/ConflictCopies';
import { Figures } from '@/components/review/Figures';
import { StoryPhotos } from '@/components/stories/StoryPhotos';
import { Banner, Card, Group, Text } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { HEADING_FIELDS } from '@/lib/activityText';

const SHOWN_ELSEWHERE = [...HEADING_FIELDS, 'values'];

function Warnings({ item, words, isSettled, onReload }) {
	const { entity, record, missingPhotos, parentRetired } = item;
	const { t } = words;
	const [opened] = useState(record);
	return (
		<>
			{record.updatedAt !== opened.updatedAt && !isSettled && (
				<Banner tone="warning" title={t('review.changed')} message={t('review.lookAgain')}>
					<Changes entity={entity} before={opened} after={record} words={words} />
				</Banner>
			)}
			{missingPhotos.length > 0 && (
				<Banner
					tone="warning"
					message={t('errors.photos_missing')}
					action={{ label: t('common.retry'), onPress: onReload }}
				/>
			)}
			{parentRetired && <Banner tone="warning" message={t('review.retired.parent')} />}
		</>
	);
}

/** All of a record for its reviewer. Until `isSettled` by her, a newer version says what changed. */
export function ItemDetails({ item, isSettled, onReload }) {
	const { entity, record, names } = item;
	const words = useWords(entity, [], names);
	return (
		<>
			<RecordHeading entity={entity} record={record} names={names} />
			<Warnings item={item} words={words} isSettled={isSettled} onReload={onReload} />
			<RecordNotices record={record} />
			<ConflictCopies item={item} />
			{entity === 'entry' && (
				<Card>
					<Text variant="strong">{words.format.month(record.month)}</Text>
					<Figures item={item} words={words} />
				</Card>
			)}
			<RecordFields entity={entity} record={record} names={names} omit={SHOWN_ELSEWHERE} />
			<StoryPhotos key={item.missingPhotos.join()} storyId={record.id} names={record.photoPaths} />
			<Group>
				<HistoryLink record={record} />
			</Group>
		</>
	);
}
