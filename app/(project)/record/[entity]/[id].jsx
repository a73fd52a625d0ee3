import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RecordFields, RecordHeading, RecordLinks, RecordNotices } from '@/components/records';
import { ConflictCopies } from '@/components/review/ConflictCopies';
import { StoryPhotos } from '@/components/stories/StoryPhotos';
import { Button, QueryState, Screen, Text } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecords';
import { useRetireActions } from '@/hooks/useRetire';
import { useReviewItem } from '@/hooks/useReview';
import { useSetup } from '@/hooks/useSetup';
import { HEADING_FIELDS, kindName, standingOf } from '@/lib/activityText';
import { isEditable } from '@/lib/recordLife';
import { editHref } from '@/lib/routes';
import { isReviewer } from '@/schemas/account';
import { ACTIVITY_NAMES } from '@/schemas/entities';

/** Only the server has them, so with no signal the rest of the screen stands without. */
function ServerCopies({ id }) {
	const { data } = useReviewItem(id);
	return data ? <ConflictCopies item={data} /> : null;
}

function Details({ entity, record }) {
	const { t } = useTranslation();
	const reviews = isReviewer(useSetup().user);
	return (
		<>
			<RecordHeading entity={entity} record={record} />
			<RecordNotices record={record} />
			{reviews && record.syncState === 'synced' && <ServerCopies id={record.id} />}
			{!reviews && !isEditable(entity, record) && (
				<Text variant="muted" className="px-1">
					{t(`forms.locked.${standingOf(record)}`)}
				</Text>
			)}
			<RecordFields entity={entity} record={record} omit={HEADING_FIELDS} />
			<StoryPhotos storyId={record.id} names={record.photoPaths} />
			<RecordLinks record={record} />
		</>
	);
}

function Activity({ entity, id, hint }) {
	const { t } = useTranslation();
	const router = useRouter();
	const goBack = useGoBack();
	const retireActions = useRetireActions();
	const query = useRecord(entity, id, hint);
	const record = query.data;
	const edit = () => router.navigate(editHref(entity, record));
	return (
		<Screen
			title={kindName(entity, record ?? {}, t)}
			actions={record ? retireActions(entity, record, goBack) : []}
			footer={
				record &&
				isEditable(entity, record) && (
					<Button icon="pencil-outline" label={t('common.edit')} onPress={edit} />
				)
			}
		>
			<QueryState query={query}>{() => <Details entity={entity} record={record} />}</QueryState>
		</Screen>
	);
}

export default function RecordScreen() {
	const { entity, id, villageId, month } = useLocalSearchParams();
	if (!ACTIVITY_NAMES.includes(entity)) return <Redirect href="/" />;
	return <Activity entity={entity} id={id} hint={{ villageId, month }} />;
}
