import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

export default function HouseholdsScreen() {
	const { t } = useTranslation();
	return <Screen title={t('common.tabs.households')} />;
}
