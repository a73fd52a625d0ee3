import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { figuresFor } from '@/lib/figures';

/** Writers of indicator names, units, values and periods in the current language. */
export function useFigures() {
	const { t, i18n } = useTranslation();
	const format = useFormat();
	return useMemo(() => figuresFor(i18n.language, t, format), [i18n.language, t, format]);
}
