import { once } from 'node:events';
import { createServer } from 'node:net';

/** A port that nothing listens on: `preferred` if it is free, and otherwise any. */
export async function freePort(preferred = 0) {
	const probe = createServer().listen(preferred, '127.0.0.1');
	try {
		await once(probe, 'listening');
	} catch (error) {
		if (error.code === 'EADDRINUSE' && preferred) return freePort();
		throw error;
	}
	const { port } = probe.address();
	await once(probe.close(), 'close');
	return port;
}
