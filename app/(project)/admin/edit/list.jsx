import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LoadedSheet } from '@/components/admin/LoadedSheet';
import { OptionFields, optionValues } from '@/components/admin/OptionFields';
import { FormSheet } from '@/components/forms';
import { Text } from '@/components/ui';
import { useAdminProject } from '@/hooks/useAdmin';
import { useAdminForm } from '@/hooks/useAdminForm';
import { projectChangeSchema } from '@/schemas/project';

const schema = projectChangeSchema.pick({ settings: true });

function PickListSheet({ title, name, project: { id, settings } }) {
	const { t } = useTranslation();
	const defaults = { settings: { lists: { [name]: settings.lists[name].map(optionValues) } } };
	const form = useAdminForm({ collection: 'projects', id, schema, defaults });
	return (
		<FormSheet title={title} form={form}>
			<Text variant="muted">{t('admin.options.about')}</Text>
			<OptionFields name={`settings.lists.${name}`} />
		</FormSheet>
	);
}

export default function PickListForm() {
	const { name } = useLocalSearchParams();
	const title = useTranslation().t(`admin.lists.names.${name}`);
	return (
		<LoadedSheet title={title} queries={[useAdminProject()]}>
			{(project) => <PickListSheet title={title} name={name} project={project} />}
		</LoadedSheet>
	);
}
