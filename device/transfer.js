import { fetch } from 'expo/fetch';

const DEFAULT_TIMEOUT_MS = 120_000;

/** A transfer that failed: `code` is `timeout`, `unreachable`, or `refused` with the server's reply. */
export class TransferError extends Error {
	constructor(code, { status, body, cause } = {}) {
		super(`Transfer failed: ${status ?? code}`, { cause });
		Object.assign(this, { name: 'TransferError', code, status, body });
	}
}

/** Posts a multipart form. Gives the reply whatever its status. */
export async function upload(parts, { url, headers, timeout = DEFAULT_TIMEOUT_MS }) {
	const body = new FormData();
	for (const [name, value] of Object.entries(parts)) body.append(name, value);
	const response = await fetch(url, {
		method: 'POST',
		headers,
		body,
		signal: AbortSignal.timeout(timeout),
	});
	return { status: response.status, body: await response.text() };
}

/** Hands a successful reply's bytes, as a stream, to `save`. */
export async function download({ url, headers, timeout = DEFAULT_TIMEOUT_MS }, save) {
	const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeout) });
	if (response.ok) return save(response.body);
	throw new TransferError('refused', { status: response.status, body: await response.text() });
}
