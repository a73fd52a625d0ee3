import { Router } from 'express';
import { z } from 'zod';

import { idSchema } from '../../schemas/fields.js';
import {
	changePasswordSchema,
	codeRequestSchema,
	setPasswordSchema,
} from '../../schemas/passwords.js';
import { parseInput } from '../errors.js';
import { requireSignIn } from '../middleware/access.js';
import { jsonBody } from '../middleware/bodies.js';
import { listMemberships } from '../queries/accounts.js';
import {
	changeOwnPassword,
	prepareResetMail,
	setPasswordByCode,
	switchProject,
} from '../services/accounts.js';
import { deliver } from '../services/codeMail.js';

const switchSchema = z.object({ projectId: idSchema });

export const accountRoutes = (deps) =>
	Router()
		.post('/auth/forgot-password', jsonBody(), async (req, res) => {
			const mail = await prepareResetMail(deps, parseInput(codeRequestSchema, req.body));
			// The reply goes first, so that its time does not show whether there is a mail to send.
			res.json({});
			if (mail) await deliver(deps, mail);
		})
		.post('/auth/set-password', jsonBody(), async (req, res) => {
			await setPasswordByCode(deps, parseInput(setPasswordSchema, req.body));
			res.json({});
		})
		.post('/auth/change-password', requireSignIn(deps), jsonBody(), async (req, res) => {
			await changeOwnPassword(deps, req.caller, parseInput(changePasswordSchema, req.body));
			res.json({});
		})
		.get('/auth/projects', requireSignIn(deps), async (req, res) => {
			res.json({ projects: await listMemberships(deps.pool, req.caller.accountId) });
		})
		.post('/auth/switch-project', requireSignIn(deps), jsonBody(), async (req, res) => {
			res.json(await switchProject(deps, req.caller, parseInput(switchSchema, req.body)));
		});
