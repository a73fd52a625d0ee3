import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SessionBanners } from '@/components/session/SessionBanners';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { KeyboardFrame } from '@/components/ui/KeyboardFrame';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { TitleBar } from '@/components/ui/TitleBar';
import { useGoBack } from '@/hooks/useGoBack';

/**
 * A whole screen: title bar, back button, banners and scrolling, evenly spaced content. The bar
 * takes one `action` button and a menu of `actions`; `footer` stays at the bottom.
 * Pass `scroll={false}` around a `List`, which scrolls and pads itself.
 */
export function Screen({ title, subtitle, action, actions = [], footer, scroll = true, children }) {
	const { t } = useTranslation();
	const { bottom } = useSafeAreaInsets();
	const goBack = useGoBack();
	const isTab = useNavigation().getState().type === 'tab';
	const back = { icon: 'arrow-left', label: t('common.back'), onPress: goBack };
	return (
		<KeyboardFrame bottomInset={isTab ? 0 : bottom}>
			<TitleBar title={title} subtitle={subtitle} leave={isTab ? undefined : back}>
				{action && <Button variant="plain" {...action} />}
				{actions.length > 0 && <OverflowMenu actions={actions} />}
			</TitleBar>
			<SessionBanners />
			<View style={{ marginBottom: isTab || footer ? 0 : bottom }} className="flex-1">
				{scroll ? (
					<ScrollView
						keyboardShouldPersistTaps="handled"
						contentContainerClassName="grow gap-3 px-4 pb-6 pt-1"
					>
						{children}
					</ScrollView>
				) : (
					children
				)}
			</View>
			{footer && <ActionBar aboveTabs={isTab}>{footer}</ActionBar>}
		</KeyboardFrame>
	);
}
