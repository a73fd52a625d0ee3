import { useTranslation } from 'react-i18next';

import { CollectiveList } from '@/components/collectives/CollectiveList';
import { Screen } from '@/components/ui';

export default function CollectivesScreen() {
	const { t } = useTranslation();
	return (
		<Screen title={t('common.tabs.collectives')} scroll={false}>
			<CollectiveList />
		</Screen>
	);
}
