import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StateTag, useRecordTitle } from '@/components/records';
import { Card, List, Screen, Text } from '@/components/ui';
import { useDrafts } from '@/hooks/useRecords';
import { useRemoveDraft } from '@/hooks/useRemoveDraft';
import { joinParts } from '@/lib/format';
import { editHref } from '@/lib/routes';

function DraftCard({ draft: { id, entity, values, opened } }) {
	const { t } = useTranslation();
	const router = useRouter();
	const removeDraft = useRemoveDraft();
	const title = useRecordTitle(entity, values);
	const resume = () => router.navigate(editHref(entity, { ...values, id }));
	const actions = [
		{ label: t('forms.draft.resume'), icon: 'pencil-outline', onPress: resume },
		{
			label: t('forms.draft.remove'),
			icon: 'trash-can-outline',
			destructive: true,
			onPress: () => removeDraft(id),
		},
	];
	return (
		<Card name={title} onPress={resume} actions={actions}>
			<Text variant="heading">{title}</Text>
			<Text variant="muted">
				{joinParts(
					t(`records.entity.${entity}`),
					t(opened ? 'more.drafts.change' : 'more.drafts.new'),
				)}
			</Text>
			<StateTag state="local" />
		</Card>
	);
}

export default function DraftsScreen() {
	const { t } = useTranslation();
	const drafts = useDrafts();
	return (
		<Screen title={t('more.drafts.title')} scroll={false}>
			<List
				query={drafts}
				renderItem={(draft) => <DraftCard draft={draft} />}
				header={drafts.data?.length > 0 && <Text variant="muted">{t('more.drafts.about')}</Text>}
				empty={{
					icon: 'file-edit-outline',
					title: t('more.drafts.emptyTitle'),
					message: t('more.drafts.emptyMessage'),
				}}
			/>
		</Screen>
	);
}
