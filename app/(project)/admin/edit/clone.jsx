import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { cloneProject } from '@/api/admin';
import { ProjectFields } from '@/components/admin/ProjectFields';
import { FormSheet } from '@/components/forms';
import { Banner } from '@/components/ui';
import { useAdminForm } from '@/hooks/useAdminForm';
import { useRules, useSetup } from '@/hooks/useSetup';
import { projectSchema } from '@/schemas/project';

export default function CloneForm() {
	const { t } = useTranslation();
	const router = useRouter();
	const { project } = useSetup();
	const form = useAdminForm({
		schema: projectSchema,
		defaults: { name: '', activeFrom: useRules().today },
		send: (client, values) => cloneProject(client, project.id, values),
		onSaved: () => router.navigate('/account/projects'),
	});
	return (
		<FormSheet title={t('admin.clone.title')} form={form} saveLabel={t('admin.clone.action')}>
			<Banner message={t('admin.clone.about', { name: project.name })} />
			<ProjectFields />
		</FormSheet>
	);
}
