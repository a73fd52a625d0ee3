import { createContext, use } from 'react';

const DeviceContext = createContext(null);

/** Offers the device modules to every screen. */
export function DeviceProvider({ device, children }) {
	return <DeviceContext value={device}>{children}</DeviceContext>;
}

/** `{ apiUrl, storage, secrets, network, location, photos, files, newId }`; see device/index.js. */
export const useDevice = () => use(DeviceContext);
