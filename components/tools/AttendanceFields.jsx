import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordField } from '@/components/forms';
import { ReferenceField } from '@/components/tools/ReferenceField';
import { Button } from '@/components/ui';
import { useRecord } from '@/hooks/useRecords';

/** Either tool takes either type of group, and lists its usual one first. */
const GROUPS = {
	attendance: ['collective', 'cohort'],
	enterprise_school: ['cohort', 'collective'],
};

function CohortButtons({ villageId, cohort }) {
	const { t } = useTranslation();
	const router = useRouter();
	const button = (icon, label, params) => (
		<Button
			variant="plain"
			{...{ icon, label }}
			onPress={() => router.navigate({ pathname: '/edit/cohort', params })}
		/>
	);
	return (
		<View className="-mb-2 flex-row flex-wrap">
			{button('plus', t('tools.cohort.add'), { villageId })}
			{cohort?.status === 'active' &&
				button('pencil-outline', t('tools.cohort.edit'), { id: cohort.id })}
		</View>
	);
}

/** Calls `onAdded(id)` once for a cohort that its own form has handed back. */
function useAddedCohort(onAdded) {
	const router = useRouter();
	const { added } = useLocalSearchParams();
	const take = useEffectEvent(() => {
		onAdded(added);
		router.setParams({ added: undefined });
	});
	useEffect(() => {
		if (added) take();
	}, [added]);
}

/** A session's group, and which of its members came. */
export function AttendanceFields() {
	const { t } = useTranslation();
	const { setValue, clearErrors } = useFormContext();
	const [kind, villageId, groupId] = useWatch({ name: ['kind', 'villageId', 'groupId'] });
	const collective = useRecord('collective', groupId, { villageId }).data;
	const cohort = useRecord('cohort', groupId, { villageId }).data;
	const memberIds = (collective ?? cohort)?.memberIds;
	const untickAll = () => setValue('presentMemberIds', []);

	useAddedCohort((id) => {
		setValue('groupId', id);
		clearErrors('groupId');
		untickAll();
	});

	return (
		<>
			<ReferenceField
				name="groupId"
				entities={GROUPS[kind]}
				emptyText={t('tools.session.noGroups')}
				onChosen={untickAll}
				below={villageId && <CohortButtons villageId={villageId} cohort={cohort} />}
			/>
			{memberIds && (
				<RecordField
					// Drawn anew when the group changes, so that someone ticked who has left it stays in sight.
					key={memberIds.join()}
					name="presentMemberIds"
					among={memberIds}
					allLabel={t('tools.session.allPresent')}
				/>
			)}
		</>
	);
}
