import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/Field';
import { useFormParts } from '@/components/forms/Form';
import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';

/**
 * One typed line. It takes a `Field`'s props, and passes any other to the input. `autoCorrect` is
 * left unset: on Android, `false` also disables the suggestions that Hindi transliteration uses.
 */
export function TextField({ name, label, optional, hint, beside, below, className, ...input }) {
	const { places } = useFormParts();
	const noteInput = useCallback((node) => places.setInput(name, node), [places, name]);
	return (
		<Field {...{ name, label, optional, hint, beside, below, className }}>
			{({ value, onChange, onBlur, invalid }) => (
				<Input
					ref={noteInput}
					label={label}
					value={String(value ?? '')}
					onChangeText={onChange}
					onBlur={onBlur}
					invalid={invalid}
					autoComplete="off"
					{...(!input.multiline && {
						enterKeyHint: 'next',
						submitBehavior: 'submit',
						onSubmitEditing: () => places.moveOnFrom(name),
					})}
					{...input}
				/>
			)}
		</Field>
	);
}

/** A narrative of many lines. */
export const LongTextField = (props) => <TextField multiline autoCorrect {...props} />;

/** A number on a number pad. It stays text until the schema reads it, so `२.५` survives typing. */
export const NumberField = ({ decimal, ...props }) => (
	<TextField inputMode={decimal ? 'decimal' : 'numeric'} {...props} />
);

/** An amount in rupees. */
export const MoneyField = (props) => (
	<NumberField decimal before={<Text className="text-lg text-muted">₹</Text>} {...props} />
);

/** A phone number on the phone pad. */
export const PhoneField = (props) => <TextField inputMode="tel" {...props} />;

/** An e-mail address. */
export const EmailField = (props) => (
	<TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
);

/** A password, with a button that shows it. */
export function PasswordField(props) {
	const { t } = useTranslation();
	const [shown, setShown] = useState(false);
	const toggle = (
		<IconButton
			icon={shown ? 'eye-off-outline' : 'eye-outline'}
			color="muted"
			label={t(shown ? 'forms.hideTyping' : 'forms.showTyping')}
			onPress={() => setShown(!shown)}
		/>
	);
	return (
		<TextField
			secureTextEntry={!shown}
			autoCapitalize="none"
			autoCorrect={false}
			after={toggle}
			{...props}
		/>
	);
}
