import { useTranslation } from 'react-i18next';

import { RowSheet } from '@/components/admin/LoadedSheet';
import { FormSheet, TextField } from '@/components/forms';
import { useAdminForm } from '@/hooks/useAdminForm';
import { villageSchema } from '@/schemas/village';

const BLANK = { name: '', block: '', district: '' };

function VillageSheet({ title, row: village = BLANK }) {
	const { t } = useTranslation();
	const form = useAdminForm({
		collection: 'villages',
		id: village.id,
		schema: villageSchema,
		defaults: village,
	});
	return (
		<FormSheet title={title} form={form}>
			<TextField name="name" label={t('records.field.name')} autoCapitalize="words" />
			<TextField name="block" label={t('admin.villages.block')} autoCapitalize="words" />
			<TextField name="district" label={t('admin.villages.district')} autoCapitalize="words" />
		</FormSheet>
	);
}

export default function VillageForm() {
	return <RowSheet collection="villages" sheet={VillageSheet} />;
}
