import * as SecureStore from 'expo-secure-store';

/** Small values encrypted by the Android Keystore. A key is letters, digits, `.`, `-` and `_`. */
export const secrets = {
	get: (key) => SecureStore.getItemAsync(key),
	set: (key, value) => SecureStore.setItemAsync(key, value),
	remove: (key) => SecureStore.deleteItemAsync(key),
};
