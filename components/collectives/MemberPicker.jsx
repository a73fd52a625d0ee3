import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms';
import { useFormParts } from '@/components/forms/Form';
import { MemberChecklist } from '@/components/records';
import { Banner, Button } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { unique } from '@/lib/collections';

/** The ids of the people whom a form has just handed back. One alone is ticked at once. */
function useNewcomers() {
	const { places } = useFormParts();
	const { getValues, setValue, formState } = useFormContext();
	const { added } = useLocalSearchParams();
	const [addedEarlier] = useState(added);
	const ids = useMemo(
		() => (added && added !== addedEarlier ? added.split(',') : []),
		[added, addedEarlier],
	);
	const welcome = useEffectEvent(() => {
		if (ids.length === 1) {
			const memberIds = unique([...getValues('memberIds'), ...ids]);
			setValue('memberIds', memberIds, { shouldValidate: formState.isSubmitted });
		}
		places.scrollToFirst(['memberIds']);
	});
	useEffect(() => {
		if (ids.length > 0) welcome();
	}, [ids]);
	return ids;
}

/** Ticks a collective's members. Someone who is missing is registered on top of this form. */
export function MemberPicker() {
	const { t } = useTranslation();
	const router = useRouter();
	const villageId = useWatch({ name: 'villageId' });
	const newcomerIds = useNewcomers();
	const label = t('records.field.memberIds');
	const hint = t('collectives.form.minimum', { minimum: LIMITS.collectiveMinimum });
	const newPerson = { pathname: '/edit/member', params: { villageId, forCollective: 'yes' } };
	const addPerson = villageId && (
		<Button
			variant="secondary"
			icon="account-plus-outline"
			label={t('collectives.form.addPerson')}
			onPress={() => router.navigate(newPerson)}
			className="mt-1"
		/>
	);
	return (
		<Field name="memberIds" label={label} hint={hint} below={addPerson} errorAbove>
			{({ value, onChange }) => (
				<>
					{newcomerIds.length > 1 && <Banner message={t('collectives.form.tickNewcomers')} />}
					<MemberChecklist
						key={[villageId, ...newcomerIds].join()}
						{...{ label, villageId, value, onChange }}
						pinned={newcomerIds}
						emptyText={villageId ? undefined : t('collectives.form.villageFirst')}
					/>
				</>
			)}
		</Field>
	);
}
