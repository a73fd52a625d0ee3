import { fetch } from 'expo/fetch';

import { DeviceError } from '@/device/errors';
import { createTruncationDetector } from '@/device/truncation';

const UPLOAD_TIMEOUT_MS = 300_000;
const SILENCE_TIMEOUT_MS = 120_000;

/**
 * Runs `transfer(signal, restartTimer)` and gives up after `timeout` ms. The timer rejects by itself,
 * because on Android `response.text()` never settles once the link is cut, even if aborted.
 */
function withTimeout(timeout, transfer) {
	const controller = new AbortController();
	let timer;
	return new Promise((resolve, reject) => {
		function restartTimer() {
			clearTimeout(timer);
			timer = setTimeout(() => {
				reject(new DeviceError('timeout'));
				controller.abort();
			}, timeout);
		}
		restartTimer();
		transfer(controller.signal, restartTimer).then(resolve, reject);
	}).finally(() => clearTimeout(timer));
}

function unreachable(cause) {
	throw new DeviceError('unreachable', { cause });
}

const readReply = async (response) => ({
	status: response.status,
	body: await response.text().catch(unreachable),
});

async function assertIsFile(response) {
	if (!response.ok) throw new DeviceError('refused', await readReply(response));
	// A Wi-Fi login page answers 200 to anything.
	if (response.headers.get('content-type')?.startsWith('text/html')) {
		throw new DeviceError('bad_reply');
	}
}

/** Posts `parts` as a multipart form, and gives `{ status, body }` whatever the status. */
export function upload(parts, { url, headers, timeout = UPLOAD_TIMEOUT_MS }) {
	const body = new FormData();
	for (const [name, value] of Object.entries(parts)) body.append(name, value);
	return withTimeout(timeout, (signal) =>
		fetch(url, { method: 'POST', headers, body, signal }).then(readReply, unreachable),
	);
}

/** Passes a file to `write` chunk by chunk. It may take any time, but not `timeout` ms in silence. */
export function download({ url, headers, timeout = SILENCE_TIMEOUT_MS }, write) {
	return withTimeout(timeout, async (signal, restartTimer) => {
		const response = await fetch(url, { headers, signal }).catch(unreachable);
		await assertIsFile(response);
		const reader = response.body.getReader();
		const detector = createTruncationDetector(response.headers);
		for (;;) {
			const { done, value } = await reader.read().catch(unreachable);
			if (done) break;
			write(value);
			detector.addChunk(value);
			restartTimer();
		}
		if (detector.isTruncated()) throw new DeviceError('unreachable');
	});
}
