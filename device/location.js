import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 15_000;
const DENIED_KEY = 'locationPermissionDenied';

/**
 * Requests the permission unless the user has denied it before. The denial is stored here, because
 * Expo also reports the status `denied` after an "Only this time" grant has expired.
 */
async function ensurePermission() {
	if ((await Location.getForegroundPermissionsAsync()).granted) return true;
	if (await AsyncStorage.getItem(DENIED_KEY)) return false;
	const { granted } = await Location.requestForegroundPermissionsAsync();
	if (!granted) await AsyncStorage.setItem(DENIED_KEY, 'true');
	return granted;
}

async function currentPoint() {
	const { coords } = await Location.getCurrentPositionAsync({
		accuracy: Location.Accuracy.High,
		mayShowUserSettingsDialog: false,
	});
	return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
}

function nullAfter(ms, promise) {
	let timer;
	const expiry = new Promise((resolve) => (timer = setTimeout(() => resolve(null), ms)));
	return Promise.race([promise, expiry]).finally(() => clearTimeout(timer));
}

async function locate() {
	if (!(await ensurePermission()) || !(await Location.hasServicesEnabledAsync())) return null;
	return nullAfter(FIX_TIMEOUT_MS, currentPoint());
}

export const location = {
	/**
	 * Where the phone is, or null if the user refuses, location is off or no fix comes in 15 seconds.
	 * A denied permission is not requested again. Never rejects.
	 */
	capture: () => locate().catch(() => null),
};
