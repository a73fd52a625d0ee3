import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';

import { Field } from '@/components/forms/Field';
import { useFormParts } from '@/components/forms/Form';
import { InlineCalendar } from '@/components/forms/InlineCalendar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { useFormat } from '@/hooks/useFormat';
import { useRules } from '@/hooks/useSetup';
import { classes } from '@/lib/classes';

function DateButton({ label, value, open, invalid, onPress }) {
	const { t } = useTranslation();
	const format = useFormat();
	const text = value ? format.date(value) : t('forms.chooseDate');
	return (
		<Pressable
			role="button"
			aria-label={`${label}: ${text}`}
			aria-expanded={open}
			onPress={onPress}
			className={classes(
				'min-h-[52px] flex-row items-center gap-3 rounded-card border bg-card px-3 active:bg-pressed',
				invalid ? 'border-danger' : 'border-outline',
			)}
		>
			<Icon name="calendar-month-outline" color="tint" />
			<Text className={classes('flex-1', !value && 'text-muted')}>{text}</Text>
			<Icon name={open ? 'chevron-up' : 'chevron-down'} />
		</Pressable>
	);
}

/** A `YYYY-MM-DD` day from a calendar that opens in place. It ends today unless `max` is given. */
export function DateField({ min = `${LIMITS.firstYear}-01-01`, max, ...frame }) {
	const { today } = useRules();
	const { places } = useFormParts();
	const [open, setOpen] = useState(false);

	function toggle() {
		Keyboard.dismiss();
		setOpen(!open);
		requestAnimationFrame(() => places.scrollToFirst([frame.name]));
	}

	return (
		<Field {...frame}>
			{({ value, onChange, invalid }) => (
				<>
					<DateButton label={frame.label} {...{ value, open, invalid }} onPress={toggle} />
					{open && (
						<InlineCalendar
							value={value}
							start={value || today}
							min={min}
							max={max ?? today}
							onChange={(date) => {
								onChange(date);
								toggle();
							}}
						/>
					)}
				</>
			)}
		</Field>
	);
}
