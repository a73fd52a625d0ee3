import { useTranslation } from 'react-i18next';

import { DateField, TextField } from '@/components/forms';
import { useRules } from '@/hooks/useSetup';

/** A project's name and start. The calendar runs to the end of next year, for one being planned. */
export function ProjectFields() {
	const { t } = useTranslation();
	const nextYear = Number(useRules().today.slice(0, 4)) + 1;
	return (
		<>
			<TextField name="name" label={t('admin.project.name')} />
			<DateField
				name="activeFrom"
				label={t('admin.project.start')}
				hint={t('admin.project.startHint')}
				max={`${nextYear}-12-31`}
			/>
		</>
	);
}
