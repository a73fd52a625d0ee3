import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

/** Names the cards below it. `action` is `{ label, icon?, onPress }`. */
export function SectionHeading({ title, action }) {
	return (
		<View className="-mb-1 mt-2 flex-row items-center gap-2 pl-1">
			<Text role="heading" aria-level={2} variant="strong" className="flex-1 text-muted">
				{title}
			</Text>
			{action && <Button variant="plain" {...action} />}
		</View>
	);
}
