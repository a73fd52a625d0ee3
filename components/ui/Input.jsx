import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { classes } from '@/lib/classes';

/** The box that all typing goes in, with room `before` and `after` the text. */
export function Input({ label, invalid, before, after, onBlur, ...props }) {
	const { colors } = useTheme();
	const [focused, setFocused] = useState(false);
	return (
		<View
			className={classes(
				'flex-row items-center rounded-card bg-card',
				focused ? 'border-2 border-tint' : 'border border-outline p-px',
				invalid && 'border-danger',
			)}
		>
			{before && <View className="-mr-1 pl-3">{before}</View>}
			<TextInput
				aria-label={label}
				aria-invalid={invalid}
				cursorColor={colors.tint}
				textAlignVertical={props.multiline ? 'top' : 'center'}
				className={classes(
					'min-w-0 flex-1 px-3 py-2 font-sans text-lg text-foreground placeholder:text-muted web:outline-none web:placeholder-shown:text-foreground',
					props.multiline ? 'min-h-28' : 'min-h-12',
				)}
				onFocus={() => setFocused(true)}
				onBlur={() => {
					setFocused(false);
					onBlur?.();
				}}
				{...props}
			/>
			{after}
		</View>
	);
}
