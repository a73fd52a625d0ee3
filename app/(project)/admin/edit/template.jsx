import { useTranslation } from 'react-i18next';

import { RowSheet } from '@/components/admin/LoadedSheet';
import { ChecklistField, ChoiceField, FormSheet, TextField } from '@/components/forms';
import { useAdminRows } from '@/hooks/useAdmin';
import { useAdminForm } from '@/hooks/useAdminForm';
import { useFigures } from '@/hooks/useFigures';
import { useFormat } from '@/hooks/useFormat';
import { GROUPINGS, templateSchema } from '@/schemas/template';

const BLANK = { name: '', nameHi: '', groupBy: 'month', indicatorCodes: [] };

function TemplateSheet({ title, row: template = BLANK, choices: indicators }) {
	const { t } = useTranslation();
	const figures = useFigures();
	const format = useFormat();
	const form = useAdminForm({
		collection: 'templates',
		id: template.id,
		schema: templateSchema,
		defaults: template,
	});
	const options = indicators
		.filter(({ code, status }) => status === 'active' || template.indicatorCodes.includes(code))
		.map(({ code, name, nameHi, question, status }) => ({
			value: code,
			label: figures.name({ name, nameHi }),
			detail:
				status === 'retired'
					? t('records.choices.status.retired')
					: question && format.label(question.label),
		}));
	return (
		<FormSheet title={title} form={form}>
			<TextField name="name" label={t('admin.nameInEnglish')} />
			<TextField name="nameHi" label={t('admin.nameInHindi')} optional />
			<ChoiceField
				name="groupBy"
				label={t('admin.templates.columns')}
				options={GROUPINGS.map((value) => ({ value, label: t(`reports.groupings.${value}`) }))}
			/>
			<ChecklistField
				name="indicatorCodes"
				label={t('admin.indicators.title')}
				hint={t('admin.templates.orderHint')}
				options={options}
			/>
		</FormSheet>
	);
}

export default function TemplateForm() {
	return (
		<RowSheet
			collection="templates"
			choicesQuery={useAdminRows('indicators')}
			sheet={TemplateSheet}
		/>
	);
}
