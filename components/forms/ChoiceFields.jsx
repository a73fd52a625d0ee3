import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/Field';
import { MemberChecklist } from '@/components/records/MemberChecklist';
import { Group } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Checklist } from '@/components/ui/Checklist';
import { Chips } from '@/components/ui/Chips';
import { Dropdown } from '@/components/ui/Dropdown';
import { useVillageOptions } from '@/hooks/useVillageOptions';

const MOST_CHIPS = 8;
const NONE = [];

/** One of many `{ value, label, detail? }` options. `onChosen(value)` hears of a change. */
export function DropdownField({ options, placeholder, disabled, onChosen, ...frame }) {
	const { t } = useTranslation();
	const listed = frame.optional ? [{ value: '', label: t('forms.none') }, ...options] : options;
	return (
		<Field {...frame}>
			{({ value, onChange, invalid }) => (
				<Dropdown
					{...{ value, invalid, placeholder, disabled }}
					label={frame.label}
					options={listed}
					onChange={(chosen) => {
						if (chosen === value) return;
						onChange(chosen === '' ? null : chosen);
						onChosen?.(chosen);
					}}
				/>
			)}
		</Field>
	);
}

/** One option: chips for a few, else a dropdown. A second tap clears an optional chip. */
export function ChoiceField({ fill, ...props }) {
	const { options, onChosen, ...frame } = props;
	if (options.length > MOST_CHIPS) return <DropdownField {...props} />;
	return (
		<Field {...frame}>
			{({ value, onChange }) => (
				<Chips
					{...{ options, value, fill }}
					label={frame.label}
					onChange={(tapped) => {
						const chosen = frame.optional && tapped === value ? null : tapped;
						onChange(chosen);
						if (chosen !== value) onChosen?.(chosen);
					}}
				/>
			)}
		</Field>
	);
}

/** Yes or no, as two chips. */
export function YesNoField(props) {
	const { t } = useTranslation();
	const options = [
		{ value: true, label: t('common.yes') },
		{ value: false, label: t('common.no') },
	];
	return <ChoiceField fill options={options} {...props} />;
}

/** A statement to tick, such as consent. */
export function CheckboxField({ label, hint, ...frame }) {
	return (
		<Field {...frame}>
			{({ value, onChange }) => (
				<Group>
					<Checkbox label={label} detail={hint} checked={value === true} onChange={onChange} />
				</Group>
			)}
		</Field>
	);
}

/** Any number of options; see `Checklist`. */
export function ChecklistField({ options, allLabel, emptyText, ...frame }) {
	return (
		<Field errorAbove {...frame}>
			{({ value, onChange }) => (
				<Checklist
					{...{ options, allLabel, emptyText, onChange }}
					label={frame.label}
					value={value ?? NONE}
				/>
			)}
		</Field>
	);
}

/** A list of members; see `MemberChecklist`. */
export function MemberListField({ villageId, among, allLabel, emptyText, ...frame }) {
	return (
		<Field errorAbove {...frame}>
			{({ value, onChange }) => (
				<MemberChecklist
					{...{ villageId, among, allLabel, emptyText, onChange }}
					label={frame.label}
					value={value ?? NONE}
				/>
			)}
		</Field>
	);
}

/** A record's village. `useRecordForm` presets her only one, or the one she last used. */
export function VillageField(props) {
	const { t } = useTranslation();
	const options = useVillageOptions({ chosen: useWatch({ name: 'villageId' }) });
	return (
		<DropdownField
			name="villageId"
			label={t('records.field.villageId')}
			hint={options.length === 0 && t('forms.noVillages')}
			options={options}
			{...props}
		/>
	);
}
