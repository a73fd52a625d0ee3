import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Decisions } from '@/components/review/Decisions';
import { ItemDetails } from '@/components/review/ItemDetails';
import { QueryState, Screen } from '@/components/ui';
import { useConfirm } from '@/context/DialogProvider';
import { useGoBack } from '@/hooks/useGoBack';
import { useReviewAction, useReviewItem } from '@/hooks/useReview';
import { kindName } from '@/lib/activityText';
import { canReview } from '@/schemas/review';

export default function ReviewItemScreen() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams();
	const confirm = useConfirm();
	const goBack = useGoBack();
	const query = useReviewItem(id);
	const decision = useReviewAction();
	const item = query.data;
	const can = (action) => Boolean(item) && canReview(action, item.record);

	function act(action, comment) {
		decision.mutate({ action, record: item.record, comment }, { onSuccess: goBack });
	}

	async function retire() {
		const agreed = await confirm({
			title: t('common.retire.unnamed'),
			message: t('common.retire.follows'),
			label: t('common.retire.action'),
			destructive: true,
		});
		if (agreed) act('retire');
	}

	const retiring = {
		label: t('common.retire.action'),
		icon: 'archive-outline',
		destructive: true,
		onPress: retire,
	};
	const hasDecisions = can('return') || can('restore');
	return (
		<Screen
			title={item ? kindName(item.entity, item.record, t) : t('common.tabs.review')}
			actions={can('retire') ? [retiring] : []}
			footer={hasDecisions && <Decisions item={item} decision={decision} act={act} />}
		>
			<QueryState query={query}>
				{() => (
					<ItemDetails
						key={id}
						item={item}
						isSettled={decision.isSuccess}
						onReload={() => query.refetch()}
					/>
				)}
			</QueryState>
		</Screen>
	);
}
