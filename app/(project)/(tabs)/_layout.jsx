import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ENTITY_ICONS } from '@/components/records';
import { ScreenFailure } from '@/components/session/ScreenFailure';
import { Icon, Text } from '@/components/ui';
import { useSetup } from '@/hooks/useSetup';
import { classes } from '@/lib/classes';
import { isReviewer } from '@/schemas/account';

const BAR_HEIGHT = 62;

const ICONS = {
	index: 'view-dashboard-outline',
	households: ENTITY_ICONS.household,
	collectives: ENTITY_ICONS.collective,
	review: 'check-decagram-outline',
	more: 'menu',
};

const tabOptions = (name, title) => ({
	title,
	tabBarAccessibilityLabel: title,
	// A longer word gets a wider tab, so that five fit a narrow phone unclipped.
	tabBarItemStyle: { flex: title.length > 8 ? 1.5 : 1 },
	tabBarIconStyle: { width: 48 },
	tabBarIcon: ({ focused }) => (
		<View
			className={classes(
				'h-7 w-12 items-center justify-center rounded-full',
				focused ? 'bg-tint-soft' : 'bg-card',
			)}
		>
			<Icon name={ICONS[name]} color={focused ? 'tint' : 'muted'} />
		</View>
	),
	tabBarLabel: ({ focused }) => (
		<Text
			numberOfLines={1}
			maxFontSizeMultiplier={1.1}
			className={classes(
				'font-strong text-[13px] leading-[22px]',
				focused ? 'text-tint' : 'text-muted',
			)}
		>
			{title}
		</Text>
	),
});

export default function TabsLayout() {
	const { t } = useTranslation();
	const { user } = useSetup();
	const { bottom } = useSafeAreaInsets();
	const tab = (name) => (
		<Tabs.Screen name={name} options={tabOptions(name, t(`common.tabs.${name}`))} />
	);
	return (
		<Tabs
			unstable_screenErrorBoundary={ScreenFailure}
			screenOptions={{
				headerShown: false,
				tabBarLabelPosition: 'below-icon',
				tabBarStyle: { height: BAR_HEIGHT + bottom },
			}}
		>
			{tab('index')}
			{tab('households')}
			{tab('collectives')}
			<Tabs.Protected guard={isReviewer(user)}>{tab('review')}</Tabs.Protected>
			{tab('more')}
		</Tabs>
	);
}
