import { useTranslation } from 'react-i18next';

import { HouseholdList } from '@/components/households/HouseholdList';
import { Screen } from '@/components/ui';

export default function HouseholdsScreen() {
	const { t } = useTranslation();
	return (
		<Screen title={t('common.tabs.households')} scroll={false}>
			<HouseholdList />
		</Screen>
	);
}
