import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxField, TextField } from '@/components/forms';
import { Button, Card, Text } from '@/components/ui';
import { optionCodes } from '@/schemas/options';

/** A stored label as form values. English that only stands in for Hindi shows as a blank. */
export const labelValues = ({ en, hi } = { en: '', hi: '' }) => ({ en, hi: hi === en ? '' : hi });

/** A stored option, or a new one, as form values. */
export const optionValues = ({ code = null, label, hidden = false } = {}) => ({
	code,
	label: labelValues(label),
	hidden,
});

function Option({ name, number, code, onRemove }) {
	const { t } = useTranslation();
	return (
		<View role="group" aria-label={t('admin.options.numbered', { number })}>
			<Card className="gap-3">
				<TextField name={`${name}.label.en`} label={t('admin.options.english', { number })} />
				<TextField name={`${name}.label.hi`} label={t('admin.options.hindi')} optional />
				<Text variant="caption">{t('admin.options.code', { code })}</Text>
				{onRemove ? (
					<Button
						variant="plain"
						icon="close"
						label={t('admin.options.remove')}
						onPress={onRemove}
					/>
				) : (
					<CheckboxField name={`${name}.hidden`} label={t('admin.options.hide')} className="-m-3" />
				)}
			</Card>
		</View>
	);
}

/** Edits the options at `name`. A saved one can be hidden, and only an unsaved one removed. */
export function OptionFields({ name }) {
	const { t } = useTranslation();
	const { fields, append, remove } = useFieldArray({ name });
	const codes = optionCodes(useWatch({ name }));
	return (
		<>
			{fields.map(({ id, code }, index) => (
				<Option
					key={id}
					name={`${name}.${index}`}
					number={index + 1}
					code={codes[index]}
					onRemove={code ? undefined : () => remove(index)}
				/>
			))}
			<Button
				variant="secondary"
				icon="plus"
				label={t('admin.options.add')}
				onPress={() => append(optionValues(), { shouldFocus: false })}
			/>
		</>
	);
}
