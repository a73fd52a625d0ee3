import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

export default function HomeScreen() {
	const { t } = useTranslation();
	return <Screen title={t('common.tabs.index')} />;
}
