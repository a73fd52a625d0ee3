import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { classes } from '@/lib/classes';

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyState({ icon = 'text-box-outline', tone = 'info', title, message, action }) {
	return (
		<View className="grow items-center justify-center gap-2 px-6 py-8">
			<View
				className={classes(
					'mb-2 h-20 w-20 items-center justify-center rounded-full',
					TONES[tone].ground,
				)}
			>
				<Icon name={icon} color={TONES[tone].color} size={40} />
			</View>
			<Text variant="heading" className="text-center">
				{title}
			</Text>
			{Boolean(message) && (
				<Text variant="muted" className="text-center">
					{message}
				</Text>
			)}
			{action && <Button className="mt-3 px-6" {...action} />}
		</View>
	);
}
