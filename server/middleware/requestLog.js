import pinoHttp from 'pino-http';

/** Logs one line for each request. Headers, queries and bodies stay out, and so do secrets. */
export const requestLog = (logger) =>
	pinoHttp({
		logger,
		customProps: ({ caller }) => ({ userId: caller?.user.id }),
		serializers: {
			req: ({ id, method, url }) => ({ id, method, path: url.split('?')[0] }),
			res: ({ statusCode }) => ({ statusCode }),
			err: () => undefined,
		},
	});
