import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatsFor } from '@/lib/format';

/** Writers of money, numbers, dates, labels and errors in the current language. */
export function useFormat() {
	const { t, i18n } = useTranslation();
	return useMemo(() => formatsFor(i18n.language, t), [i18n.language, t]);
}
