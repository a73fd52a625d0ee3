import { Children } from 'react';
import { Pressable, View } from 'react-native';

import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { classes } from '@/lib/classes';

/** A flat, padded card. `actions` go in an overflow menu, which is read aloud with `name`. */
export function Card({ onPress, actions = [], name, className, children }) {
	const body = classes('flex-1 gap-1 px-4 py-3', actions.length > 0 && 'pr-0', className);
	return (
		<View className="flex-row overflow-hidden rounded-card bg-card">
			{onPress ? (
				<Pressable role="button" onPress={onPress} className={classes(body, 'active:bg-pressed')}>
					{children}
				</Pressable>
			) : (
				<View className={body}>{children}</View>
			)}
			{actions.length > 0 && <OverflowMenu name={name} actions={actions} />}
		</View>
	);
}

/** One card that holds several rows, with a line between each two. */
export function Group({ children }) {
	return (
		<View className="overflow-hidden rounded-card bg-card">
			{Children.toArray(children).map((child, index) => (
				<View key={child.key} className={index > 0 ? 'border-t border-line' : 'border-line'}>
					{child}
				</View>
			))}
		</View>
	);
}
