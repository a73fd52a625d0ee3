import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getReport, reportZip } from '@/api/reports';
import { FigureFilters } from '@/components/reports/FigureFilters';
import { ReportView } from '@/components/reports/ReportView';
import { Button, Dropdown, EmptyState, Screen } from '@/components/ui';
import { useDownload } from '@/hooks/useDownload';
import { useFigureFilters } from '@/hooks/useFigureFilters';
import { useFigures } from '@/hooks/useFigures';
import { useServerQuery } from '@/hooks/useServer';
import { useSetup } from '@/hooks/useSetup';

function ExportButton({ file }) {
	const { t } = useTranslation();
	const { mutate, isPending } = useDownload();
	return (
		<Button
			icon="share-variant-outline"
			label={t('reports.export')}
			busy={isPending}
			disabled={isPending}
			onPress={() => mutate(file)}
		/>
	);
}

function TemplatePicker({ templates, value, onChange }) {
	const { t } = useTranslation();
	const figures = useFigures();
	const options = templates
		.map((one) => ({
			value: one.id,
			label: figures.name(one),
			detail: t(`reports.groupings.${one.groupBy}`),
		}))
		.sort((a, b) => a.label.localeCompare(b.label));
	return (
		<Dropdown label={t('reports.template')} options={options} value={value} onChange={onChange} />
	);
}

function Report({ template, templates, part }) {
	const { t } = useTranslation();
	const figures = useFigures();
	const filters = useFigureFilters();
	const params = { ...filters.params, template: template.id };
	const query = useServerQuery(['report', params], (client) => getReport(client, params), {
		gcTime: 0,
	});
	return (
		<Screen
			title={t('reports.reports')}
			subtitle={figures.period(filters.period)}
			scroll={false}
			footer={
				query.data?.hasData && <ExportButton file={reportZip(figures.name(template), params)} />
			}
		>
			<ReportView query={query} part={part} onPartChange={(next) => filters.change({ part: next })}>
				<FigureFilters filters={filters}>
					<TemplatePicker
						templates={templates}
						value={template.id}
						onChange={(id) => filters.change({ template: id })}
					/>
				</FigureFilters>
			</ReportView>
		</Screen>
	);
}

export default function ReportsScreen() {
	const { t } = useTranslation();
	const route = useLocalSearchParams();
	const setup = useSetup();
	const templates = setup.templates.filter(({ status }) => status === 'active');
	const withId = (wanted) => templates.find(({ id }) => id === wanted);
	const template = withId(route.template) ?? withId(setup.project.settings.activeTemplateId);
	if (template) {
		const part = route.part === 'summary' ? 'summary' : 'table';
		return <Report template={template} templates={templates} part={part} />;
	}
	return (
		<Screen title={t('reports.reports')}>
			<EmptyState
				icon="table"
				title={t('reports.noTemplates')}
				message={t('reports.noTemplatesMessage')}
			/>
		</Screen>
	);
}
