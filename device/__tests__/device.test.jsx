import { startRelease } from './support/releaseEntry';

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';

import { DEVICE_ERROR_CODES } from '@/device/errors';
import { resources } from '@/locales';

import { never } from './support/replies';

describe('the release entry', () => {
	test.each(['http://api.example.org', 'api.example.org', 'https://', ''])(
		'refuses to start with the address "%s"',
		(address) => expect(() => startRelease(address)).toThrow('must be an https:// address'),
	);

	test('hands the app an https address', () => {
		expect(startRelease().apiUrl).toBe('https://api.example.org');
	});

	test('keeps secrets in the secure store and out of ordinary storage', async () => {
		const { secrets, storage } = startRelease();
		await secrets.set('token', 'abc');
		expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'abc');
		expect(await storage.getAllKeys()).toEqual([]);
	});
});

test.each(Object.keys(resources))('every DeviceError code has a message in "%s"', (language) => {
	const { errors } = resources[language].translation;
	expect(DEVICE_ERROR_CODES.filter((code) => !errors[code])).toEqual([]);
});

describe('network', () => {
	test('makes no reachability calls of its own', () => {
		startRelease();
		expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
	});

	test('counts the phone as online unless Android says that it is not', () => {
		const heard = [];
		startRelease().network.subscribe((isOnline) => heard.push(isOnline));
		const [report] = NetInfo.addEventListener.mock.lastCall;
		for (const isConnected of [null, false, true])
			report({ isConnected, isInternetReachable: false });
		expect(heard).toEqual([true, false, true]);
	});
});

describe('location', () => {
	const capture = () => startRelease().location.capture();

	function userWillAnswer(status) {
		let permission = { status: 'undetermined', granted: false };
		Location.getForegroundPermissionsAsync.mockImplementation(async () => permission);
		Location.requestForegroundPermissionsAsync
			.mockReset()
			.mockImplementation(async () => (permission = { status, granted: status === 'granted' }));
	}

	beforeEach(async () => {
		jest.useFakeTimers();
		await AsyncStorage.clear();
		userWillAnswer('granted');
		Location.hasServicesEnabledAsync.mockResolvedValue(true);
		Location.getCurrentPositionAsync.mockResolvedValue({
			coords: { latitude: 23.04, longitude: 84.54, accuracy: 8, altitude: 650 },
		});
	});

	test('gives the point without showing the settings dialog', async () => {
		expect(await capture()).toEqual({ lat: 23.04, lng: 84.54, accuracy: 8 });
		expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
			accuracy: Location.Accuracy.High,
			mayShowUserSettingsDialog: false,
		});
	});

	test('does not ask again after a refusal', async () => {
		userWillAnswer('denied');
		expect([await capture(), await capture()]).toEqual([null, null]);
		expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
	});

	test('requests the permission again after a one-time grant has expired', async () => {
		await capture();
		Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
		expect(await capture()).toMatchObject({ lat: 23.04, lng: 84.54 });
	});

	test('is null at once when location is switched off', async () => {
		Location.hasServicesEnabledAsync.mockResolvedValue(false);
		expect(await capture()).toBeNull();
	});

	test('is null when the provider fails', async () => {
		Location.getCurrentPositionAsync.mockRejectedValue(new Error('unavailable'));
		expect(await capture()).toBeNull();
	});

	test('waits 15 seconds for a fix and no longer', async () => {
		Location.getCurrentPositionAsync.mockImplementation(never);
		const settled = jest.fn();
		capture().then(settled);
		await jest.advanceTimersByTimeAsync(14_999);
		expect(settled).not.toHaveBeenCalled();
		await jest.advanceTimersByTimeAsync(1);
		expect(settled).toHaveBeenCalledWith(null);
	});
});
