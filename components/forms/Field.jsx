import { memo, useCallback } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormParts } from '@/components/forms/Form';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { classes } from '@/lib/classes';

function FieldError({ error }) {
	const format = useFormat();
	return (
		<View role="alert" aria-live="polite" className="flex-row gap-1.5">
			<Icon name="alert-circle" color="danger" size={22} />
			<Text className="flex-1 text-danger">
				{format.error({ code: error.message, params: error.params })}
			</Text>
		</View>
	);
}

// Memoized, because `handleSubmit` re-renders every `useController`, even if nothing has changed.
const FieldLayout = memo(function FieldLayout({
	name,
	label,
	optional,
	hint,
	beside,
	below,
	errorAbove,
	className,
	children,
	value,
	error,
	onChange,
	onBlur,
}) {
	const { t } = useTranslation();
	const { places } = useFormParts();
	const notePlace = useCallback((view) => places.setFrame(name, view), [places, name]);
	const message = error && <FieldError error={error} />;
	const control = children({ value, onChange, onBlur, invalid: error !== null });
	return (
		<View ref={notePlace} collapsable={false} className={classes('gap-1.5', className)}>
			{Boolean(label) && (
				<Text variant="strong">
					{label}
					{optional === true && <Text variant="muted"> {t('forms.optional')}</Text>}
				</Text>
			)}
			{Boolean(hint) && (
				<Text variant="caption" className="-mt-1">
					{hint}
				</Text>
			)}
			{errorAbove && message}
			{beside ? (
				<View className="flex-row gap-2">
					<View className="flex-1">{control}</View>
					{beside}
				</View>
			) : (
				control
			)}
			{!errorAbove && message}
			{below}
		</View>
	);
});

/**
 * The frame of every field: its label, a `hint`, the control with anything `beside` it, its error,
 * and anything `below`. `children({ value, onChange, onBlur, invalid })` draws the control.
 * `optional` is said in the label, unless it is `'unsaid'`. A control that is taller than the screen
 * takes `errorAbove`.
 */
export function Field(props) {
	const { field, fieldState } = useController({ name: props.name });
	const { value, onChange, onBlur } = field;
	const error = fieldState.error?.message ? fieldState.error : null;
	return <FieldLayout {...props} value={value} error={error} onChange={onChange} onBlur={onBlur} />;
}
