import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RecordField, RecordSheet } from '@/components/forms';
import { CorrectableVillageField } from '@/components/households/CorrectableVillageField';
import { HamletField } from '@/components/households/HamletField';
import { HeadNameField } from '@/components/households/HeadNameField';
import { JoiningMembers } from '@/components/households/JoiningMembers';
import { useDevice } from '@/context/DeviceProvider';
import { useDuplicateWarning } from '@/hooks/useDuplicateWarning';
import { useHandBack } from '@/hooks/useHandBack';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRules } from '@/hooks/useSetup';
import { blankMember, headRenaming, joiningMembers } from '@/lib/memberValues';
import { readFamily } from '@/lib/rosters';

async function renamedHead(store, values, opened) {
	const { member, isWanted } = headRenaming(values, opened, await readFamily(store, opened)) ?? {};
	const record = { ...member, name: values.headName, villageId: values.villageId };
	return isWanted ? [{ entity: 'member', record, opened: member, errorField: 'headName' }] : [];
}

export default function HouseholdForm() {
	const { t } = useTranslation();
	const { id, villageId } = useLocalSearchParams();
	const { newId } = useDevice();
	const rules = useRules();
	const handBack = useHandBack();
	const membersOf = (values) => joiningMembers(values, rules.today);
	const form = useRecordForm({
		entity: 'household',
		id,
		defaults: () => ({ villageId, members: [{ ...blankMember(newId(), rules), isHead: true }] }),
		related: (values, store) =>
			form.opened ? renamedHead(store, values, form.opened) : membersOf(values),
		beforeSave: useDuplicateWarning('household'),
		onSaved: () => handBack(membersOf(form.getValues()).map(({ record }) => record.id)),
	});
	return (
		<RecordSheet form={form} title={t(form.isNew ? 'households.new' : 'households.edit')}>
			<CorrectableVillageField opened={form.opened} />
			<HeadNameField opened={form.opened} />
			<RecordField name="phone" />
			<RecordField name="landAcres" placeholder={t('households.form.noLand')} />
			<RecordField name="category" fill />
			<HamletField />
			<RecordField name="registeredOn" />
			{form.isNew && <JoiningMembers />}
		</RecordSheet>
	);
}
