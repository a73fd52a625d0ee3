import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, MemberListField, YesNoField } from '@/components/forms/ChoiceFields';
import { DateField } from '@/components/forms/DateField';
import { useFormParts } from '@/components/forms/Form';
import {
	LongTextField,
	MoneyField,
	NumberField,
	PhoneField,
	TextField,
} from '@/components/forms/TextFields';
import { useFormat } from '@/hooks/useFormat';
import { useRules } from '@/hooks/useSetup';
import { fieldLabel, optionsOf } from '@/lib/recordText';
import { ENTITIES } from '@/schemas/entities';

function FixedChoice({ field, ...props }) {
	const format = useFormat();
	const options = field.choices.map((value) => ({ value, label: format.choice(field.set, value) }));
	return <ChoiceField options={options} {...props} />;
}

/** A hidden option is offered only to a record that already has it. */
function PickList({ field, ...props }) {
	const format = useFormat();
	const chosen = useWatch({ name: props.name });
	const options = optionsOf(field, useRules())
		.filter(({ code, hidden }) => !hidden || code === chosen)
		.map(({ code, label }) => ({ value: code, label: format.label(label) }));
	return <ChoiceField options={options} {...props} />;
}

const CONTROLS = {
	text: (props) => <TextField {...props} />,
	longText: (props) => <LongTextField {...props} />,
	phone: (props) => <PhoneField {...props} />,
	count: (props) => <NumberField {...props} />,
	year: (props) => <NumberField {...props} />,
	decimal: (props) => <NumberField decimal {...props} />,
	money: (props) => <MoneyField {...props} />,
	flag: (props) => <YesNoField {...props} />,
	date: (props) => <DateField {...props} />,
	memberList: (props) => <MemberListField {...props} />,
	choice: (props, field) => <FixedChoice field={field} {...props} />,
	option: (props, field) => <PickList field={field} {...props} />,
};

/**
 * The right labelled control for a field described in schemas/. The description is the form's own
 * entity's; pass `field` for any other, as with `values.savingsTotal` or `members.0.sex`.
 */
export function RecordField({ name, field, ...props }) {
	const { t } = useTranslation();
	const format = useFormat();
	const { entity } = useFormParts();
	const described = field ?? ENTITIES[entity].fields[name];
	const label = fieldLabel(name, described, { t, format });
	// Every household question may be skipped, and saying so on each would invite it.
	const optional = described.label ? 'unsaid' : described.optional;
	return CONTROLS[described.kind]({ name, label, optional, ...props }, described);
}
