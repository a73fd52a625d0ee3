import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

export default function CollectivesScreen() {
	const { t } = useTranslation();
	return <Screen title={t('common.tabs.collectives')} />;
}
