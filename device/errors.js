/** Every `code` of a `DeviceError`. Each has its message at `errors.<code>` in locales/. */
export const DEVICE_ERROR_CODES = [
	'bad_reply',
	'camera_denied',
	'photo_missing',
	'refused',
	'timeout',
	'unreachable',
];

/** A failure that a screen can explain. `refused` carries the server's `status` and `body`. */
export class DeviceError extends Error {
	constructor(code, { status, body, cause } = {}) {
		super(code, { cause });
		Object.assign(this, { name: 'DeviceError', code, status, body });
	}
}
