import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 15_000;

async function isAllowed() {
	const { status, granted } = await Location.getForegroundPermissionsAsync();
	if (status !== Location.PermissionStatus.UNDETERMINED) return granted;
	return (await Location.requestForegroundPermissionsAsync()).granted;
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
	if (!(await isAllowed()) || !(await Location.hasServicesEnabledAsync())) return null;
	return nullAfter(FIX_TIMEOUT_MS, currentPoint());
}

export const location = {
	/**
	 * Where the phone is, or null if the user refuses, location is off or no fix comes in 15 seconds.
	 * Permission is asked for only the first time. Never rejects.
	 */
	capture: () => locate().catch(() => null),
};
