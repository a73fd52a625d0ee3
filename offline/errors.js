/** A failure of the phone's own storage. `errors.<code>` is its message. */
export class StoreError extends Error {
	constructor(code, cause) {
		super(code, { cause });
		Object.assign(this, { name: 'StoreError', code });
	}
}
