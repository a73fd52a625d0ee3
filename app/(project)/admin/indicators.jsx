import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminList } from '@/components/admin/AdminList';
import { useFigures } from '@/hooks/useFigures';
import { joinParts } from '@/lib/format';

export default function IndicatorsScreen() {
	const { t } = useTranslation();
	const figures = useFigures();
	const describe = useCallback(
		({ name, nameHi, level, target, unit, question }) => ({
			label: figures.name({ name, nameHi }),
			detail: joinParts(
				t(`reports.levels.${level}`),
				target !== null && t('reports.target', { target: figures.value(target, unit) }),
			),
			tag: question && {
				tone: 'info',
				icon: 'comment-question-outline',
				label: t('admin.question.title'),
			},
		}),
		[t, figures],
	);
	return <AdminList collection="indicators" formPath="/admin/edit/indicator" describe={describe} />;
}
