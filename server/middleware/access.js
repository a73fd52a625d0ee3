import { isReviewer } from '../../schemas/account.js';
import { forbidden } from '../errors.js';
import { identify } from '../services/signIns.js';
import { tokenOf } from './bearer.js';

/** Sets `req.caller`, read afresh so that a change of role or villages holds at once. */
export const requireSignIn = (deps) => async (req, _res, next) => {
	req.caller = await identify(deps, tokenOf(req));
	next();
};

const allowIf = (isAllowed, code) => (req, _res, next) =>
	next(isAllowed(req) ? undefined : forbidden(code));

export const reviewersOnly = allowIf(({ caller }) => isReviewer(caller.user));
export const adminsOnly = allowIf(({ caller }) => caller.user.role === 'admin');
export const httpsOnly = allowIf(({ secure }) => secure, 'https_required');
