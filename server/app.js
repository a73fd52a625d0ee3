import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

import { notFound } from './errors.js';
import { requireSignIn } from './middleware/access.js';
import { answerFailure } from './middleware/failures.js';
import { requestLog } from './middleware/requestLog.js';
import { accountRoutes } from './routes/account.js';
import { adminRoutes } from './routes/admin.js';
import { authRoutes } from './routes/auth.js';
import { exportRoutes } from './routes/export.js';
import { healthRoutes } from './routes/health.js';
import { importRoutes } from './routes/import.js';
import { photoRoutes } from './routes/photos.js';
import { reportRoutes } from './routes/reports.js';
import { reviewRoutes } from './routes/review.js';
import { syncRoutes } from './routes/sync.js';

const OPEN_ROUTES = [healthRoutes, authRoutes, accountRoutes];
const SIGNED_IN_ROUTES = [
	syncRoutes,
	reviewRoutes,
	photoRoutes,
	reportRoutes,
	exportRoutes,
	importRoutes,
	adminRoutes,
];

function neverCached(_req, res, next) {
	res.set('Cache-Control', 'no-store');
	next();
}

/**
 * The whole API.
 *
 * @param {object} deps `{ pool, clock, log, mailer? }`
 * @param {Function} entrance middleware that sees every request first, such as the HTTPS check
 */
export function createApp(deps, entrance) {
	const mount = (routes) => routes.map((create) => create(deps));
	return express()
		.disable('etag')
		.use(requestLog(deps.log), entrance, helmet(), neverCached, compression({ level: 3 }))
		.use(mount(OPEN_ROUTES), requireSignIn(deps), mount(SIGNED_IN_ROUTES))
		.use((_req, _res, next) => next(notFound()), answerFailure);
}
