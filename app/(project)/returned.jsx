import { useTranslation } from 'react-i18next';

import { ReturnedRow } from '@/components/home/Returned';
import { Group, List, Screen } from '@/components/ui';
import { useReturned } from '@/hooks/useRecords';

export default function ReturnedScreen() {
	const { t } = useTranslation();
	return (
		<Screen title={t('common.record.returned')} scroll={false}>
			<List
				query={useReturned()}
				keyOf={({ record }) => record.id}
				renderItem={(returned) => (
					<Group>
						<ReturnedRow {...returned} />
					</Group>
				)}
				empty={{
					icon: 'check-bold',
					tone: 'success',
					title: t('home.returned.emptyTitle'),
					message: t('home.returned.emptyMessage'),
				}}
			/>
		</Screen>
	);
}
