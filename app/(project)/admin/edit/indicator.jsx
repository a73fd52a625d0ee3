import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RowSheet } from '@/components/admin/LoadedSheet';
import { QuestionFields, questionValues } from '@/components/admin/QuestionFields';
import { ChoiceField, FormSheet, NumberField, TextField } from '@/components/forms';
import { Group, ValueRow } from '@/components/ui';
import { useAdminForm } from '@/hooks/useAdminForm';
import { codeFrom } from '@/lib/codes';
import { INDICATOR_LEVELS, indicatorSchema } from '@/schemas/indicator';

const BLANK = {
	code: '',
	name: '',
	nameHi: '',
	level: 'performance',
	formula: '',
	unit: '',
	target: '',
};
const EXAMPLE_FORMULA = '100 * count(collectives, bankLinked) / count(collectives)';

const schemaWith = (suggestCode) =>
	z.preprocess(
		({ code, question, ...values }) => ({
			...values,
			code: code || suggestCode(values.name),
			question: question.type && question,
		}),
		indicatorSchema,
	);

function CodeField({ stored, suggestCode }) {
	const { t } = useTranslation();
	const name = useWatch({ name: 'name' });
	const label = t('admin.indicators.code');
	if (stored) {
		return (
			<Group>
				<ValueRow label={label} text={stored} />
			</Group>
		);
	}
	return (
		<TextField
			name="code"
			label={label}
			hint={t('admin.indicators.codeHint')}
			placeholder={name && suggestCode(name)}
			autoCapitalize="none"
			optional
		/>
	);
}

function IndicatorSheet({ title, row: indicator = BLANK, rows }) {
	const { t } = useTranslation();
	const suggestCode = (name) =>
		codeFrom(
			name,
			rows.map(({ code }) => code),
			'indicator',
		);
	const form = useAdminForm({
		collection: 'indicators',
		id: indicator.id,
		schema: schemaWith(suggestCode),
		defaults: { ...indicator, question: questionValues(indicator.question) },
	});
	return (
		<FormSheet title={title} form={form}>
			<TextField name="name" label={t('admin.nameInEnglish')} />
			<TextField name="nameHi" label={t('admin.nameInHindi')} optional />
			<CodeField stored={indicator.code} suggestCode={suggestCode} />
			<ChoiceField
				name="level"
				label={t('admin.indicators.level')}
				options={INDICATOR_LEVELS.map((value) => ({ value, label: t(`reports.levels.${value}`) }))}
			/>
			<QuestionFields stored={indicator.question} />
			<TextField
				name="formula"
				label={t('admin.indicators.formula')}
				hint={t('admin.suchAs', { example: EXAMPLE_FORMULA })}
				autoCapitalize="none"
				multiline
			/>
			<TextField
				name="unit"
				label={t('admin.indicators.unit')}
				hint={t('admin.suchAs', { example: '%, ₹, households' })}
				autoCapitalize="none"
				optional
			/>
			<NumberField name="target" label={t('admin.indicators.target')} decimal optional />
		</FormSheet>
	);
}

export default function IndicatorForm() {
	return <RowSheet collection="indicators" sheet={IndicatorSheet} />;
}
