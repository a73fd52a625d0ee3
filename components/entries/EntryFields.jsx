import { memo } from 'react';

import { EntryField } from '@/components/entries/EntryField';
import { Banner } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { shiftMonth } from '@/lib/dates';
import { valueFields } from '@/schemas/entry';

/**
 * What a tool asks, for a form that opened with `values`. A question that is no longer asked shows
 * only where it already has an answer.
 */
export const EntryFields = memo(function EntryFields({ values: formValues, earlier }) {
	const { toolCode, month, values } = formValues;
	const words = useWords('entry');
	const { t, format, rules } = words;
	const fields = Object.entries(valueFields(toolCode, rules)).filter(
		([code, { hidden }]) => !hidden || values[code] != null,
	);
	if (fields.length === 0) return <Banner tone="warning" message={t('entries.noQuestions')} />;

	const isLastMonth = earlier?.month === shiftMonth(month, -1);
	const when = isLastMonth ? t('entries.lastMonth') : format.shortMonth(earlier?.month);
	return fields.map(([code, field]) => (
		<EntryField
			key={code}
			{...{ code, field, earlier, when, words }}
			hint={field.hidden ? t('entries.noLongerAsked') : t(`entries.hint.${code}`, '')}
		/>
	));
});
