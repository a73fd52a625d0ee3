import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Dropdown } from '@/components/ui/Dropdown';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { classes } from '@/lib/classes';
import { monthOfDate } from '@/lib/dates';

const A_WEEK_FROM_SUNDAY = [1, 2, 3, 4, 5, 6, 7].map((day) => `2023-01-0${day}`);
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
// The grid's cells have a fixed size.
const MAX_FONT_SCALE = 1.3;

const yearOf = (date) => Number(date.slice(0, 4));

function Weekdays() {
	const format = useFormat();
	return (
		<View className="flex-row">
			{A_WEEK_FROM_SUNDAY.map((date) => (
				<Text
					key={date}
					variant="caption"
					numberOfLines={1}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					className="flex-1 text-center"
				>
					{format.weekday(date)}
				</Text>
			))}
		</View>
	);
}

function Day({ date, state, marking, onPress }) {
	const format = useFormat();
	const chosen = marking?.selected;
	const disabled = state === 'disabled';
	return (
		<Pressable
			role="button"
			aria-label={format.date(date.dateString)}
			disabled={disabled}
			onPress={() => onPress(date)}
			className={classes(
				'h-11 w-full items-center justify-center rounded-card active:bg-pressed',
				chosen ? 'bg-tint' : 'bg-card',
				disabled && 'opacity-30',
			)}
		>
			<Text maxFontSizeMultiplier={MAX_FONT_SCALE} className={chosen && 'font-strong text-on-tint'}>
				{date.day}
			</Text>
		</Pressable>
	);
}

function YearJump({ month, first, last, onChange }) {
	const { t } = useTranslation();
	const years = useMemo(
		() =>
			Array.from({ length: yearOf(last) - yearOf(first) + 1 }, (_, back) => {
				const value = yearOf(last) - back;
				return { value, label: String(value) };
			}),
		[first, last],
	);
	const withinRange = (wanted) => [first, wanted, last].sort()[1];
	return (
		<View className="flex-row items-center gap-3 px-3 pt-3">
			<Text variant="muted">{t('forms.year')}</Text>
			<View className="flex-1">
				<Dropdown
					label={t('forms.year')}
					options={years}
					value={yearOf(month)}
					onChange={(year) => onChange(withinRange(`${year}${month.slice(4)}`))}
				/>
			</View>
		</View>
	);
}

/** A month of days between `min` and `max`, opened at `start`, with a jump to any year. */
export function InlineCalendar({ value, start, min, max, onChange }) {
	const [month, setMonth] = useState(monthOfDate(start));
	const [first, last] = [min, max].map(monthOfDate);
	return (
		<View className="gap-1 rounded-card bg-card pb-2">
			<YearJump month={month} first={first} last={last} onChange={setMonth} />
			<MonthStepper value={month} min={first} max={last} onChange={setMonth} />
			<Calendar
				initialDate={`${month}-15`}
				minDate={min}
				maxDate={max}
				markedDates={value ? { [value]: { selected: true } } : {}}
				onDayPress={({ dateString }) => onChange(dateString)}
				customHeader={Weekdays}
				dayComponent={Day}
				theme={CALENDAR_THEME}
				hideExtraDays
			/>
		</View>
	);
}
