import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { classes } from '@/lib/classes';

const VARIANTS = {
	primary: { box: 'bg-tint', text: 'text-on-tint', color: 'on-tint' },
	secondary: { box: 'border border-tint bg-card', text: 'text-tint', color: 'tint' },
	plain: { box: 'px-3', text: 'text-tint', color: 'tint' },
	destructive: { box: 'bg-danger', text: 'text-on-tint', color: 'on-tint' },
};

/** `variant` is `primary`, `secondary`, `plain` or `destructive`. `busy` shows a spinner. */
export function Button({ label, icon, variant = 'primary', busy, className, ...props }) {
	const { colors } = useTheme();
	const { box, text, color } = VARIANTS[variant];
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={busy}
			className={classes(
				'min-h-12 flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-70',
				box,
				props.disabled && 'opacity-40',
				className,
			)}
			{...props}
		>
			{busy && <ActivityIndicator aria-hidden color={colors[color]} />}
			{!busy && icon && <Icon name={icon} color={color} size={22} />}
			<Text variant="strong" className={classes('shrink text-center', text)}>
				{label}
			</Text>
		</Pressable>
	);
}

/** A button that shows only an icon; `label` is read aloud. */
export function IconButton({ label, icon, color = 'foreground', ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			{...props}
			className={classes(
				'h-12 w-12 items-center justify-center rounded-full active:bg-pressed',
				props.disabled && 'opacity-30',
			)}
		>
			<Icon name={icon} color={color} />
		</Pressable>
	);
}
