import { useTranslation } from 'react-i18next';

import { AdminList } from '@/components/admin/AdminList';
import { joinParts } from '@/lib/format';

const describe = ({ name, block, district }) => ({
	label: name,
	detail: joinParts(block, district),
});

export default function VillagesScreen() {
	const { t } = useTranslation();
	const empty = {
		icon: 'map-marker-outline',
		title: t('admin.villages.emptyTitle'),
		message: t('admin.villages.emptyMessage'),
	};
	return (
		<AdminList
			collection="villages"
			formPath="/admin/edit/village"
			describe={describe}
			empty={empty}
		/>
	);
}
