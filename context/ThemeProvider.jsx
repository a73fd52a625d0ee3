import { DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { useColorScheme, View } from 'react-native';

import { usePreferences } from '@/context/PreferencesProvider';
import { PALETTES } from '@/lib/palettes';

function buildTheme(name) {
	const colors = PALETTES[name];
	const { tint, background, card, foreground, line, danger } = colors;
	return {
		name,
		colors,
		fonts: { regular: 'NotoSans_400Regular', strong: 'NotoSans_600SemiBold' },
		variables: vars(colors),
		navigation: {
			...DefaultTheme,
			dark: name === 'dark',
			colors: {
				primary: tint,
				background,
				card,
				text: foreground,
				border: line,
				notification: danger,
			},
		},
	};
}

const THEMES = { light: buildTheme('light'), dark: buildTheme('dark') };

const ThemeContext = createContext(THEMES.light);

/** Applies the chosen palette, or the phone's own. */
export function ThemeProvider({ children }) {
	const phoneScheme = useColorScheme();
	const theme = THEMES[usePreferences().theme] ?? THEMES[phoneScheme] ?? THEMES.light;
	return (
		<ThemeContext value={theme}>
			<NavigationTheme value={theme.navigation}>
				<StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
				<View style={theme.variables} className="flex-1 bg-background">
					{children}
				</View>
			</NavigationTheme>
		</ThemeContext>
	);
}

/**
 * `{ name, colors, fonts, variables }`, for what classes cannot reach. A view drawn outside the
 * app's root, as in a portal, takes `style={variables}` so that colour classes work in it.
 */
export const useTheme = () => useContext(ThemeContext);
