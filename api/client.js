import axios from 'axios';
import { z } from 'zod';

const TIMEOUT_MS = 30_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Every failure of a request. `errors.<code>`, given `params`, is its message. */
export class ApiError extends Error {
	constructor({ code, message = code, status, field, params }) {
		super(message);
		Object.assign(this, { name: 'ApiError', code, status, field, params });
	}
}

const refusalSchema = z.object({ error: z.looseObject({ code: z.string() }) });

function failureOf(status, data) {
	const refusal = refusalSchema.safeParse(data);
	if (refusal.success) return new ApiError({ ...refusal.data.error, status });
	return new ApiError({ code: status >= 500 ? 'server_error' : 'bad_reply', status });
}

/** Throws unless the reply is a success from our server: a Wi-Fi login page also answers 200. */
function checkReply(client, { status, data }) {
	const isJson = typeof data === 'object' && data !== null;
	if (status === 204 || (status >= 200 && status < 300 && isJson)) return;
	const failure = failureOf(status, data);
	if (failure.code === 'signed_out') client.session.onUnauthorized?.();
	throw failure;
}

function authorization(token) {
	return token ? { Authorization: `Bearer ${token}` } : {};
}

/**
 * Whether a request failed by exceeding its timeout. React Native on Android enforces the timeout
 * but reports it as a network error, so the error code alone is not enough.
 */
function isTimeout({ code, config }) {
	if (TIMEOUT_CODES.includes(code)) return true;
	return code === 'ERR_NETWORK' && performance.now() - config.startedAt >= config.timeout;
}

/**
 * An axios instance that signs its requests, times out, and fails only with `ApiError`.
 * `getToken()` returns the token at once. `onUnauthorized()` is called when it has expired.
 */
export function createClient({ baseUrl, getToken = () => null, onUnauthorized }) {
	const client = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS, validateStatus: null });
	client.session = { getToken, onUnauthorized };
	client.interceptors.request.use((request) => {
		request.headers.set(authorization(getToken()));
		request.startedAt = performance.now();
		return request;
	});
	client.interceptors.response.use(
		(reply) => {
			checkReply(client, reply);
			return reply;
		},
		(error) => {
			const code = isTimeout(error) ? 'timeout' : 'unreachable';
			throw new ApiError({ code, message: error.message });
		},
	);
	return client;
}

/** The `{ url, headers }` of a request that the device makes itself, such as a file transfer. */
export const addressOf = (client, path, params) => ({
	url: client.getUri({ url: path, params }),
	headers: authorization(client.session.getToken()),
});

function parseJson(text) {
	try {
		return JSON.parse(text);
	} catch {
		return null;
	}
}

/** The JSON of a reply that the device received itself. Throws as the client would. */
export function readReply(client, { status, body }) {
	const data = parseJson(body);
	checkReply(client, { status, data });
	return data;
}

/** The data of a reply, untouched, if it has the schema's shape. Otherwise throws `bad_reply`. */
export function expectShape(schema, data) {
	if (!schema.safeParse(data).success) throw new ApiError({ code: 'bad_reply' });
	return data;
}
