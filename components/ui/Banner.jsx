import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { classes } from '@/lib/classes';

/** News that stays on screen. `action` is `{ label, onPress }`; tones are those of a `Tag`. */
export function Banner({ tone = 'info', icon, title, message, action, children }) {
	const look = TONES[tone];
	return (
		<View
			role={tone === 'danger' ? 'alert' : 'status'}
			aria-live="polite"
			className={classes('gap-2 rounded-card p-3', look.ground)}
		>
			<View className="flex-row gap-3">
				<Icon name={icon ?? look.icon} color={look.color} />
				<View className="flex-1">
					{Boolean(title) && (
						<Text variant="strong" className={look.text}>
							{title}
						</Text>
					)}
					{Boolean(message) && <Text>{message}</Text>}
				</View>
			</View>
			{children}
			{action && <Button variant="secondary" {...action} />}
		</View>
	);
}
