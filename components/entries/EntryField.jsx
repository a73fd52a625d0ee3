import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { RecordField } from '@/components/forms';
import { Banner, Icon, Text } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { classes } from '@/lib/classes';
import { isNumeric, jumpOf } from '@/lib/largeJumps';
import { fieldLabel, fieldText } from '@/lib/recordText';

const TYPING_PAUSE_MS = 900;

/** Every figure starts with one digit, so a fall is told only once she stops typing. */
function useJump(name, field, earlierValue) {
	const typed = useWatch({ name });
	const [pausedAt, setPausedAt] = useState(typed);
	const jump = jumpOf(field, earlierValue, typed);
	useEffect(() => {
		if (jump !== 'down') return;
		const timer = setTimeout(() => setPausedAt(typed), TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [jump, typed]);
	return jump === 'down' && typed !== pausedAt ? null : jump;
}

function EarlierValue({ when, value, label, isBeside, isFarOff, onPress }) {
	const { ground, text, color } = TONES[isFarOff ? 'warning' : 'info'];
	const arrow = isBeside ? 'arrow-left' : 'arrow-up';
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={onPress}
			className={classes(
				'min-h-12 flex-row items-center gap-1.5 rounded-card px-2 active:opacity-70',
				isBeside ? 'min-w-[124px] max-w-[55%]' : 'mt-0.5 max-w-full self-start pr-3',
				ground,
			)}
		>
			<Icon name={isFarOff ? 'alert-outline' : arrow} color={color} size={20} />
			<View className={classes('shrink', !isBeside && 'flex-row flex-wrap items-center gap-x-2')}>
				<Text variant="caption">{when}</Text>
				<Text variant="strong" className={classes('shrink', text)}>
					{value}
				</Text>
			</View>
		</Pressable>
	);
}

/**
 * One value of a monthly entry. What the `earlier` entry said stands beside it, and one tap reuses
 * that. A figure far from it gets a warning, which never stops a save.
 */
export function EntryField({ code, field, hint, earlier, when, words }) {
	const { t, format } = words;
	const { setValue, getFieldState } = useFormContext();
	const name = `values.${code}`;
	const earlierValue = earlier?.values[code];
	const jump = useJump(name, field, earlierValue);
	if (earlierValue == null) return <RecordField name={name} field={field} hint={hint} />;

	const value = fieldText(earlierValue, field, words);
	const isBeside = isNumeric(field) || field.kind === 'flag';
	const reuse = (
		<EarlierValue
			{...{ when, value, isBeside }}
			label={t('entries.reuse', { when, value, field: fieldLabel(name, field, words) })}
			isFarOff={jump !== null}
			onPress={() => setValue(name, earlierValue, { shouldValidate: getFieldState(name).invalid })}
		/>
	);
	const warning = jump && (
		<Banner
			tone="warning"
			message={t(`entries.jump.${jump}`, { value, month: format.month(earlier.month) })}
		/>
	);
	return (
		<RecordField
			{...{ name, field, hint }}
			beside={isBeside && reuse}
			below={isBeside ? warning : reuse}
		/>
	);
}
