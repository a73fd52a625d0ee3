import { useLocalSearchParams, useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DropdownField } from '@/components/forms';
import { Banner } from '@/components/ui';
import { useStoreQuery } from '@/hooks/useRecords';
import { groupBy } from '@/lib/collections';
import { joinParts } from '@/lib/format';
import { sortByText } from '@/lib/sorting';

const NONE = [];

/** Each names its other members, which tells namesakes apart and shows who is there already. */
async function readOptions(store, villageId) {
	const households = await store.list('household', { villageId });
	const members = groupBy(await store.list('member', { villageId }), (one) => one.householdId);
	return sortByText(households, ({ headName }) => headName).map(({ id, headName, hamlet }) => {
		const others = members.get(id)?.flatMap(({ name }) => (name === headName ? [] : name));
		return { value: id, label: headName, detail: joinParts(hamlet, others?.join(', ')) };
	});
}

/** Asks which household a new member belongs to, or leads to a new one. Then shows `children`. */
export function HouseholdStep({ children }) {
	const { t } = useTranslation();
	const router = useRouter();
	const params = useLocalSearchParams();
	const [villageId, householdId] = useWatch({ name: ['villageId', 'householdId'] });
	const { data: options = NONE } = useStoreQuery(
		['householdOptions', villageId],
		['household', 'member'],
		(store) => readOptions(store, villageId),
	);
	const register = {
		label: t('households.new'),
		icon: 'plus',
		onPress: () => router.replace({ pathname: '/edit/household', params }),
	};
	return (
		<>
			<DropdownField name="householdId" label={t('records.field.householdId')} options={options} />
			{householdId ? (
				children
			) : (
				<Banner message={t('households.member.noHousehold')} action={register} />
			)}
		</>
	);
}
