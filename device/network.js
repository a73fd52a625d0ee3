import NetInfo from '@react-native-community/netinfo';

// Left on, the reachability check calls a Google address. Sync finds out for itself.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
	/** Tells `listener` whether there is a connection, now and on each change. Returns a stop function. */
	subscribe: (listener) =>
		NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
