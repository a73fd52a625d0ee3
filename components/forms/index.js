export {
	CheckboxField,
	ChecklistField,
	ChoiceField,
	DropdownField,
	MemberListField,
	VillageField,
	YesNoField,
} from './ChoiceFields';
export { DateField } from './DateField';
export { Field } from './Field';
export { Form, FormProblem, ScrollingForm } from './Form';
export { FormSheet, Sheet } from './FormSheet';
export { RecordField } from './RecordField';
export { RecordSheet } from './RecordSheet';
export {
	EmailField,
	LongTextField,
	MoneyField,
	NumberField,
	PasswordField,
	PhoneField,
	TextField,
} from './TextFields';
