import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { changeRow } from '@/api/admin';
import { AdminList } from '@/components/admin/AdminList';
import { Text, toast } from '@/components/ui';
import { useAdminAction, useAdminProject } from '@/hooks/useAdmin';
import { useFigures } from '@/hooks/useFigures';
import { joinParts } from '@/lib/format';

export default function TemplatesScreen() {
	const { t } = useTranslation();
	const figures = useFigures();
	const act = useAdminAction();
	const project = useAdminProject().data;
	const activeId = project?.settings.activeTemplateId;
	const describe = useCallback(
		({ id, name, nameHi, groupBy, indicatorCodes }) => ({
			label: figures.name({ name, nameHi }),
			detail: joinParts(
				t(`reports.groupings.${groupBy}`),
				t('admin.templates.size', { count: indicatorCodes.length }),
			),
			tag: id === activeId && { tone: 'success', label: t('admin.templates.active') },
		}),
		[t, figures, activeId],
	);

	const activate = (activeTemplateId) => ({
		label: t('admin.templates.activate'),
		icon: 'check-circle-outline',
		onPress: () =>
			act(
				(client) => changeRow(client, 'projects', project.id, { settings: { activeTemplateId } }),
				() => toast(t('forms.saved')),
			),
	});
	return (
		<AdminList
			collection="templates"
			formPath="/admin/edit/template"
			describe={describe}
			actionsOf={({ id }) => (project && id !== activeId ? [activate(id)] : [])}
			header={<Text variant="muted">{t('admin.templates.about')}</Text>}
		/>
	);
}
