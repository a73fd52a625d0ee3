import { invalid, Refusal } from '../errors.js';

function refusalOf(error, req) {
	if (error instanceof Refusal) return error;
	if (error.status === 400) return invalid('bad_request');
	// A database error also carries the row that failed, which stays out of the log.
	req.log.error({ code: error.code, stack: error.stack }, 'request failed');
	return new Refusal(500, 'server_error');
}

/** Answers every failure in the API's error shape. A reply under way is cut, so it cannot pass as whole. */
export function answerFailure(error, req, res, _next) {
	const { status, problem } = refusalOf(error, req);
	if (res.headersSent) return res.destroy();
	res.removeHeader('Content-Disposition');
	return res.status(status).type('json').json({ error: problem });
}
