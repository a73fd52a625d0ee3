import { useLocalSearchParams, useNavigation } from 'expo-router';

import { useGoBack } from '@/hooks/useGoBack';

/**
 * `handBack(memberIds)` closes a form that has saved those people. If a collective's form opened
 * it, with `forCollective`, that form gets them as its `added` parameter.
 */
export function useHandBack() {
	const { forCollective } = useLocalSearchParams();
	const navigation = useNavigation();
	const goBack = useGoBack();
	return (memberIds) =>
		forCollective
			? navigation.popTo('edit/collective', { added: memberIds.join() }, { merge: true })
			: goBack();
}
