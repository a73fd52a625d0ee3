import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

/**
 * Serves an app and returns `{ port, close(graceMs) }`. Closing lets requests under way
 * finish for that long.
 */
export async function listen(app, { host, port = 0, tls }) {
	// Longer than a proxy keeps its connections, so that it never reuses a closed one.
	const options = { keepAliveTimeout: 65_000, ...tls };
	const server = (tls ? https : http).createServer(options, app).listen(port, host);
	await once(server, 'listening');

	async function close(graceMs = 0) {
		const sweep = setInterval(() => server.closeIdleConnections(), 100);
		const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
		await new Promise((resolve) => server.close(resolve));
		clearInterval(sweep);
		clearTimeout(deadline);
	}
	return { port: server.address().port, close };
}
