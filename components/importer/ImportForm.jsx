import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { templateDownload } from '@/api/importer';
import { ChoiceField, DateField, FormProblem, ScrollingForm } from '@/components/forms';
import { Button, Screen, Text } from '@/components/ui';
import { useDownload } from '@/hooks/useDownload';

const KINDS = ['households', 'villages'];

/** The first step of an import: what the file lists, its blank template, and the file itself. */
export function ImportForm({ form }) {
	const { t, i18n } = useTranslation();
	const kind = useWatch({ control: form.control, name: 'kind' });
	const download = useDownload();

	const footer = (
		<>
			<FormProblem form={form} />
			<Button
				icon="file-upload-outline"
				label={t('importer.chooseFile')}
				busy={form.saving}
				onPress={form.save}
			/>
		</>
	);
	return (
		<Screen title={t('importer.title')} scroll={false} footer={footer}>
			<ScrollingForm form={form}>
				<Text>{t('importer.formats')}</Text>
				<ChoiceField
					fill
					name="kind"
					label={t('importer.kind')}
					options={KINDS.map((value) => ({ value, label: t(`importer.kinds.${value}`) }))}
					below={<Text variant="caption">{t(`importer.about.${kind}`)}</Text>}
				/>
				<Button
					variant="secondary"
					icon="share-variant"
					label={t('importer.shareTemplate')}
					busy={download.isPending}
					onPress={() => download.mutate(templateDownload(kind, i18n.language))}
				/>
				{kind === 'households' && (
					<DateField
						name="registeredOn"
						label={t('importer.column.registeredOn')}
						hint={t('importer.registeredOnHint')}
					/>
				)}
			</ScrollingForm>
		</Screen>
	);
}
