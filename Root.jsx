import { ExpoRoot } from 'expo-router';

import { DeviceProvider } from '@/context/DeviceProvider';

const routes = require.context('./app', true, /\.jsx$/);

/** The whole app, running on the device modules that an entry point hands in. */
export default function Root({ device }) {
	return (
		<DeviceProvider device={device}>
			<ExpoRoot context={routes} />
		</DeviceProvider>
	);
}
