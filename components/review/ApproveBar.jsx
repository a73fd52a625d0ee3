import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useConfirm } from '@/context/DialogProvider';
import { useApproveMany } from '@/hooks/useReview';
import { useRules } from '@/hooks/useSetup';
import { warningsOf } from '@/lib/reviewing';

/** Approves the ticked items, after saying how many of them carry a warning. */
export function ApproveBar({ items, onAgreed }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const rules = useRules();
	const approval = useApproveMany();
	const count = items.length;

	async function approve() {
		const warned = items.filter((item) => warningsOf(item, rules).length > 0).length;
		const warning = warned > 0 ? `${t('review.many.warned', { count: warned })} ` : '';
		const agreed = await confirm({
			title: t('review.many.question', { count }),
			message: warning + t('review.many.follows'),
			label: t('review.action.approve'),
		});
		if (!agreed) return;
		approval.mutate(items.map(({ record }) => record));
		onAgreed();
	}

	return (
		<Button
			icon="check-all"
			label={t('review.many.action', { count })}
			busy={approval.isPending}
			disabled={approval.isPending}
			onPress={approve}
		/>
	);
}
