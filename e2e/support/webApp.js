import express from 'express';

import { createApp } from '../../server/app.js';
import { listen } from '../../server/listen.js';
import { EXPORT_DIR } from './webExport.js';

const HOST = '127.0.0.1';
const admitAll = (_req, _res, next) => next();

/** Serves the exported app on a free port, with a running server's API at /api: `{ url, stop() }`. */
export async function serveWebApp({ deps }) {
	const site = express()
		.use('/api', createApp(deps, admitAll))
		.use(express.static(EXPORT_DIR))
		.use((_req, res) => res.sendFile('index.html', { root: EXPORT_DIR }));
	const listener = await listen(site, { host: HOST, port: 0 });
	return { url: `http://${HOST}:${listener.port}`, stop: () => listener.close() };
}
