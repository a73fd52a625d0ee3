import '@/global.css';

import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { PortalHost } from '@rn-primitives/portal';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { Failure } from '@/components/session/ScreenFailure';
import { ICON_FONT } from '@/components/ui/Icon';
import { ToastHost } from '@/components/ui/Toast';
import { DialogProvider } from '@/context/DialogProvider';
import { PreferencesProvider } from '@/context/PreferencesProvider';
import { SessionProvider } from '@/context/SessionProvider';
import { ThemeProvider } from '@/context/ThemeProvider';

SplashScreen.preventAutoHideAsync();

function useHiddenSplash() {
	useEffect(() => {
		SplashScreen.hide();
	}, []);
}

function Screens() {
	useHiddenSplash();
	return (
		<DialogProvider>
			<Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
			<PortalHost />
			<ToastHost />
		</DialogProvider>
	);
}

/** Shown when the app cannot start. */
export function ErrorBoundary({ retry }) {
	useHiddenSplash();
	return (
		<ThemeProvider>
			<Failure retry={retry} />
		</ThemeProvider>
	);
}

export default function RootLayout() {
	const [loaded, failed] = useFonts({ NotoSans_400Regular, NotoSans_600SemiBold, ...ICON_FONT });
	return (
		<PreferencesProvider>
			<ThemeProvider>
				<SessionProvider>{(loaded || failed) && <Screens />}</SessionProvider>
			</ThemeProvider>
		</PreferencesProvider>
	);
}
