import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/collectives/MemberPicker';
import { RecordField, RecordSheet } from '@/components/forms';
import { CorrectableVillageField } from '@/components/households/CorrectableVillageField';
import { useDuplicateWarning } from '@/hooks/useDuplicateWarning';
import { useRecordForm } from '@/hooks/useRecordForm';

const LinkDateField = () =>
	useWatch({ name: 'bankLinked' }) && <RecordField name="bankLinkedOn" optional={false} />;

export default function CollectiveForm() {
	const { t } = useTranslation();
	const { id, villageId, show } = useLocalSearchParams();
	const form = useRecordForm({
		entity: 'collective',
		id,
		defaults: { villageId },
		beforeSave: useDuplicateWarning('collective'),
	});
	return (
		<RecordSheet form={form} title={t(form.isNew ? 'collectives.new' : 'collectives.edit')}>
			{show === 'members' && <MemberPicker />}
			<CorrectableVillageField opened={form.opened} />
			<RecordField name="name" autoCapitalize="words" />
			<RecordField name="type" fill />
			<RecordField name="formedOn" />
			<RecordField name="bankLinked" />
			<LinkDateField />
			{show !== 'members' && <MemberPicker />}
		</RecordSheet>
	);
}
