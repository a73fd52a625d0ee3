import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecordField, RecordSheet, VillageField } from '@/components/forms';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRetireActions } from '@/hooks/useRetire';

/** A session's form opens this with its `villageId`, and gets the new cohort's id as `added`. */
export default function CohortForm() {
	const { t } = useTranslation();
	const { id, villageId } = useLocalSearchParams();
	const navigation = useNavigation();
	const goBack = useGoBack();
	const retireActions = useRetireActions();
	const handBack = (cohort) =>
		navigation.popTo('edit/session', { added: cohort.id }, { merge: true });
	const form = useRecordForm({
		entity: 'cohort',
		id,
		fixed: { villageId },
		onSaved: villageId ? handBack : goBack,
	});
	const chosenVillageId = useWatch({ control: form.control, name: 'villageId' });
	const close = () => form.dropDraft().finally(goBack);
	return (
		<RecordSheet
			form={form}
			actions={form.opened ? retireActions('cohort', form.opened, close) : []}
		>
			<VillageField
				disabled={Boolean(villageId) || !form.isNew}
				onChosen={() => form.setValue('memberIds', [])}
			/>
			<RecordField name="name" hint={t('tools.cohort.hint')} />
			<RecordField name="memberIds" villageId={chosenVillageId} />
		</RecordSheet>
	);
}
