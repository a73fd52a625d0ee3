import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxField, RecordField, RecordSheet, VillageField } from '@/components/forms';
import { PhotosField } from '@/components/stories/PhotosField';
import { ReferenceField } from '@/components/tools/ReferenceField';
import { toast } from '@/components/ui';
import { useAddPhoto } from '@/hooks/useAddPhoto';
import { useRecordForm } from '@/hooks/useRecordForm';
import { ENTITIES } from '@/schemas/entities';

const TYPES = ENTITIES.story.fields.linkedType.choices;

/** A new story's values. One that the route links to a record starts in that record's village. */
function startOf({ linkedType, linkedId, villageId }) {
	if (!linkedId || !TYPES.includes(linkedType)) {
		return { defaults: { linkedType: TYPES[0], villageId } };
	}
	return {
		fixed: { linkedType, linkedId },
		defaults: async (store) => ({ villageId: (await store.get(linkedType, linkedId))?.villageId }),
	};
}

export default function StoryForm() {
	const { t } = useTranslation();
	const params = useLocalSearchParams();
	const form = useRecordForm({ entity: 'story', id: params.id, ...startOf(params) });
	const adding = useAddPhoto(form);
	const [id, linkedType] = useWatch({ control: form.control, name: ['id', 'linkedType'] });
	const unlink = () => form.setValue('linkedId', null);
	const askToWait = () => toast(t('tools.story.stillAdding'), 'info');
	return (
		<RecordSheet form={adding.isPending ? { ...form, save: askToWait } : form}>
			<RecordField name="title" />
			<RecordField name="body" />
			<RecordField name="date" />
			<VillageField onChosen={unlink} />
			<RecordField name="linkedType" onChosen={unlink} />
			<ReferenceField name="linkedId" entities={[linkedType]} emptyText={t('tools.story.nobody')} />
			<PhotosField storyId={id} adding={adding} />
			<CheckboxField
				name="consent"
				label={t('records.field.consent')}
				hint={t('tools.story.consentHint')}
			/>
		</RecordSheet>
	);
}
