/**
 * A failure that a screen can explain. `code` is `timeout`, `unreachable`, `bad_reply`,
 * `photo_missing`, `camera_denied`, or `refused` with the server's `status` and `body`.
 */
export class DeviceError extends Error {
	constructor(code, { status, body, cause } = {}) {
		super(code, { cause });
		Object.assign(this, { name: 'DeviceError', code, status, body });
	}
}
