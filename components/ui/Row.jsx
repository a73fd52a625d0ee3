import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { classes } from '@/lib/classes';

/**
 * A line of a `Group`: icon, title, subtitle, a short `value` at the end and `children` (tags, a
 * progress bar) below. It ends in a menu if it has `actions`, or else in an arrow if it is pressed.
 */
export function Row({
	icon,
	tone = 'info',
	title,
	subtitle,
	value,
	onPress,
	actions = [],
	children,
}) {
	const Body = onPress ? Pressable : View;
	const hasMenu = actions.length > 0;
	return (
		<View className="flex-row items-center">
			<Body
				{...(onPress && { role: 'button', onPress })}
				className={classes(
					'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2.5',
					onPress && 'pr-2 active:bg-pressed',
				)}
			>
				{icon && (
					<View
						className={classes(
							'h-9 w-9 items-center justify-center rounded-card',
							TONES[tone].ground,
						)}
					>
						<Icon name={icon} color={TONES[tone].color} size={22} />
					</View>
				)}
				<View className="flex-1 gap-0.5">
					<Text variant="strong">{title}</Text>
					{Boolean(subtitle) && <Text variant="muted">{subtitle}</Text>}
					{children}
				</View>
				{value != null && (
					<Text variant="muted" className="max-w-[45%] text-right">
						{value}
					</Text>
				)}
				{onPress && !hasMenu && <Icon name="chevron-right" />}
			</Body>
			{hasMenu && <OverflowMenu name={title} actions={actions} />}
		</View>
	);
}

const SHORT_PAIR = 34;

/** A label and its value for a `Group`: side by side when short, else one above the other. */
export function ValueRow({ label, text }) {
	const isShort = `${label}${text}`.length <= SHORT_PAIR;
	return (
		<View className={classes('gap-x-4 px-4 py-3', isShort && 'flex-row flex-wrap justify-between')}>
			<Text variant="muted">{label}</Text>
			<Text>{text}</Text>
		</View>
	);
}
