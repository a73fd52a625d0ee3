import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@/Root', () => 'Root');

// expo-file-system runs as it is, on the in-memory files that it ships for Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
	jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
	jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({
	...jest.requireActual('expo-image-manipulator'),
	ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');

/** Runs the release entry point over mocked native modules, and gives the device that it hands in. */
export function startRelease(apiUrl = 'https://api.example.org') {
	process.env.EXPO_PUBLIC_API_URL = apiUrl;
	jest.requireActual('@/index');
	const [App] = registerRootComponent.mock.lastCall;
	return App().props.device;
}
