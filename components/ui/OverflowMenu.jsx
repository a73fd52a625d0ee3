import * as Menu from '@rn-primitives/dropdown-menu';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { classes } from '@/lib/classes';

function Action({ label, icon, destructive, onPress }) {
	return (
		<Menu.Item textValue={label} onPress={onPress} className="active:bg-pressed">
			<View className="min-h-12 flex-row items-center gap-3 px-4 py-2">
				{icon && <Icon name={icon} color={destructive ? 'danger' : 'muted'} />}
				<Text className={classes('shrink', destructive && 'text-danger')}>{label}</Text>
			</View>
		</Menu.Item>
	);
}

/** Three dots that open `actions: [{ label, icon?, destructive?, onPress }]` for `name`. */
export function OverflowMenu({ name, actions }) {
	const { t } = useTranslation();
	const { variables } = useTheme();
	const insets = useSafeAreaInsets();
	return (
		// The menu is positioned without regard to the keyboard, which could cover it.
		<Menu.Root onOpenChange={() => Keyboard.dismiss()}>
			<Menu.Trigger asChild>
				<IconButton
					icon="dots-vertical"
					color="muted"
					label={name ? t('common.optionsFor', { name }) : t('common.options')}
				/>
			</Menu.Trigger>
			<Menu.Portal>
				<Menu.Overlay style={StyleSheet.absoluteFill}>
					<Menu.Content asChild align="end" insets={insets}>
						<View>
							<View
								style={variables}
								className="min-w-48 max-w-72 overflow-hidden rounded-card border border-outline bg-card py-1"
							>
								{actions.map((action) => (
									<Action key={action.label} {...action} />
								))}
							</View>
						</View>
					</Menu.Content>
				</Menu.Overlay>
			</Menu.Portal>
		</Menu.Root>
	);
}
