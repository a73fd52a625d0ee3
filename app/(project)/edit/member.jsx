import { useLocalSearchParams } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordField, RecordSheet } from '@/components/forms';
import { HouseholdStep } from '@/components/households/HouseholdStep';
import { MemberFields } from '@/components/households/MemberFields';
import { MembershipsField } from '@/components/households/MembershipsField';
import { Banner } from '@/components/ui';
import { useDuplicateWarning } from '@/hooks/useDuplicateWarning';
import { useHandBack } from '@/hooks/useHandBack';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecord } from '@/hooks/useRecords';
import { useRules } from '@/hooks/useSetup';
import { movedCollectives } from '@/lib/memberships';
import { memberRecordOf } from '@/lib/memberValues';

/** She is in her household's village. Where it has no member yet, its head is offered. */
async function startingValues(store, householdId) {
	const { villageId, headName } = (await store.get('household', householdId)) ?? {};
	const { length } = await store.list('member', { villageId, where: { householdId } });
	return { villageId, ...(length === 0 && { name: headName, relation: 'head' }) };
}

async function collectiveChanges({ id, moves }, store) {
	const moved = movedCollectives(await store.list('collective'), id, moves);
	return moved.map((change) => ({ ...change, entity: 'collective', errorField: 'moves' }));
}

export default function MemberForm() {
	const { t } = useTranslation();
	const { id, householdId, villageId, forCollective } = useLocalSearchParams();
	const { today } = useRules();
	const { data: household } = useRecord('household', householdId);
	const handBack = useHandBack();
	const form = useRecordForm({
		entity: 'member',
		id,
		fixed: { householdId, villageId },
		defaults: (store) => householdId && startingValues(store, householdId),
		// The household's village may have been corrected since a draft was begun.
		toRecord: (values) =>
			memberRecordOf({ ...values, villageId: (household ?? values).villageId }, today),
		related: collectiveChanges,
		beforeSave: useDuplicateWarning('member'),
		onSaved: (member) => handBack([member.id]),
	});
	const Frame = id || householdId ? Fragment : HouseholdStep;
	return (
		<RecordSheet
			form={form}
			title={t(form.isNew ? 'households.member.new' : 'households.member.edit')}
			subtitle={household && t('forms.householdOf', { name: household.headName })}
		>
			{household?.status === 'retired' && (
				<Banner tone="warning" message={t('households.member.householdRetired')} />
			)}
			<Frame>
				<MemberFields />
				{!forCollective && <MembershipsField />}
				<RecordField name="registeredOn" />
			</Frame>
		</RecordSheet>
	);
}
