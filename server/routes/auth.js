import { Router } from 'express';

import { signInSchema } from '../../schemas/account.js';
import { parseInput } from '../errors.js';
import { requireSignIn } from '../middleware/access.js';
import { jsonBody } from '../middleware/bodies.js';
import { deleteToken } from '../queries/tokens.js';
import { signIn } from '../services/signIns.js';

export const authRoutes = (deps) =>
	Router()
		.post('/auth/sign-in', jsonBody(), async (req, res) => {
			res.json(await signIn(deps, parseInput(signInSchema, req.body)));
		})
		.post('/auth/sign-out', requireSignIn(deps), async (req, res) => {
			await deleteToken(deps.pool, req.caller.tokenHash);
			res.json({});
		});
