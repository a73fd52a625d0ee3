import { useTranslation } from 'react-i18next';

import { LoadedSheet } from '@/components/admin/LoadedSheet';
import { ProjectFields } from '@/components/admin/ProjectFields';
import { FormSheet, TextField } from '@/components/forms';
import { useAdminProject } from '@/hooks/useAdmin';
import { useAdminForm } from '@/hooks/useAdminForm';
import { projectChangeSchema } from '@/schemas/project';

function ProjectSheet({ title, project: { id, name, activeFrom, settings } }) {
	const { t } = useTranslation();
	const form = useAdminForm({
		collection: 'projects',
		id,
		schema: projectChangeSchema,
		defaults: { name, activeFrom, settings: { timeZone: settings.timeZone } },
	});
	return (
		<FormSheet title={title} form={form}>
			<ProjectFields />
			<TextField
				name="settings.timeZone"
				label={t('admin.project.timeZone')}
				hint={t('admin.project.timeZoneHint')}
			/>
		</FormSheet>
	);
}

export default function ProjectForm() {
	const title = useTranslation().t('admin.project.title');
	return (
		<LoadedSheet title={title} queries={[useAdminProject()]}>
			{(project) => <ProjectSheet title={title} project={project} />}
		</LoadedSheet>
	);
}
