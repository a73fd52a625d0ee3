import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminList } from '@/components/admin/AdminList';
import { useFormat } from '@/hooks/useFormat';
import { joinParts } from '@/lib/format';

export default function IndicatorsScreen() {
	const { t } = useTranslation();
	const format = useFormat();
	const describe = useCallback(
		({ name, nameHi, level, target, question }) => ({
			label: format.label({ en: name, hi: nameHi }),
			detail: joinParts(
				t(`reports.levels.${level}`),
				target !== null && t('admin.indicators.targetOf', { target: format.number(target) }),
			),
			tag: question && {
				tone: 'info',
				icon: 'comment-question-outline',
				label: t('admin.question.title'),
			},
		}),
		[t, format],
	);
	return <AdminList collection="indicators" formPath="/admin/edit/indicator" describe={describe} />;
}
