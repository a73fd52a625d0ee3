import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { labelValues, OptionFields, optionValues } from '@/components/admin/OptionFields';
import { ChoiceField, TextField } from '@/components/forms';
import { QUESTION_TYPES } from '@/schemas/entry';

/** A stored question, or none, as form values. A null `type` means that there is no question. */
export const questionValues = (question) => ({
	type: question?.type ?? null,
	label: labelValues(question?.label),
	options: (question?.options ?? [{}, {}]).map(optionValues),
});

/** An indicator's household question. Once one is `stored`, its type is the only one offered. */
export function QuestionFields({ stored }) {
	const { t } = useTranslation();
	const type = useWatch({ name: 'question.type' });
	const types = (stored ? [stored.type] : [null, ...QUESTION_TYPES]).map((value) => ({
		value,
		label: t(`admin.question.types.${value ?? 'none'}`),
	}));
	return (
		<>
			<ChoiceField
				name="question.type"
				label={t('admin.question.title')}
				hint={t('admin.question.hint')}
				options={types}
			/>
			{type && (
				<>
					<TextField name="question.label.en" label={t('admin.question.english')} />
					<TextField name="question.label.hi" label={t('admin.question.hindi')} optional />
				</>
			)}
			{type === 'choice' && <OptionFields name="question.options" />}
		</>
	);
}
