import { useTranslation } from 'react-i18next';

import { Checklist } from '@/components/ui/Checklist';
import { QueryState } from '@/components/ui/QueryState';
import { useMemberOptions } from '@/hooks/useMemberOptions';

/**
 * Ticks members: those of `villageId`, or only those `among` some ids, as for a group's attendance.
 * Each shows her household and age. An id that cannot be shown stays in `value`.
 */
export function MemberChecklist({ villageId, among, emptyText, ...checklist }) {
	const { t } = useTranslation();
	const query = useMemberOptions({ villageId, among, chosen: checklist.value });
	return (
		<QueryState query={query}>
			{(options) => (
				<Checklist options={options} emptyText={emptyText ?? t('forms.noMembers')} {...checklist} />
			)}
		</QueryState>
	);
}
