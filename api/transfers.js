import { ApiError, readReply } from './client.js';

const LINK_FAILURES = ['timeout', 'unreachable', 'bad_reply'];

/**
 * Makes one of the device's transfers fail as any request does: with an `ApiError` that has the
 * server's own code, and with the session told if the token has expired.
 */
export const asRequest = (client, transfer) =>
	transfer.catch((error) => {
		if (error.code === 'refused') readReply(client, error);
		throw LINK_FAILURES.includes(error.code) ? new ApiError(error) : error;
	});
