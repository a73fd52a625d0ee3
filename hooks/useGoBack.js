import { useNavigation, useRouter } from 'expo-router';

/** Leaves this screen for the one before, or for Home. It does nothing once the screen is left. */
export function useGoBack() {
	const router = useRouter();
	const navigation = useNavigation();
	return () => {
		if (!navigation.isFocused()) return;
		if (router.canGoBack()) router.back();
		else router.replace('/');
	};
}
