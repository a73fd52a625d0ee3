import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { phoneModules } from '@/device';
import Root from '@/Root';

import { browserStandIns } from './browser';

/**
 * Under `npm run dev` the API has its own port on the machine that serves the bundle. An exported
 * build is served with the API beside it.
 */
function apiUrl(bundleUrl) {
	const { origin, hostname } = new URL(bundleUrl);
	return __DEV__ ? `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}` : `${origin}/api`;
}

const device =
	Platform.OS === 'web'
		? { ...phoneModules, ...browserStandIns, apiUrl: apiUrl(window.location.href) }
		: { ...phoneModules, apiUrl: apiUrl(`http://${Constants.expoConfig.hostUri}`) };

registerRootComponent(() => <Root device={device} />);
