import { Router } from 'express';

import { adminsOnly } from '../middleware/access.js';
import { jsonBody } from '../middleware/bodies.js';
import { indicators } from '../services/admin/indicators.js';
import { changeSettings, cloneProject, loadProject } from '../services/admin/projects.js';
import { templates } from '../services/admin/templates.js';
import { inviteAgain, users } from '../services/admin/users.js';
import { villages } from '../services/admin/villages.js';

const COLLECTIONS = { villages, users, indicators, templates };

export function adminRoutes(deps) {
	const router = Router().use('/admin', adminsOnly, jsonBody());
	for (const [name, { list, create, change }] of Object.entries(COLLECTIONS)) {
		router
			.get(`/admin/${name}`, async ({ caller }, res) => {
				res.json({ [name]: await list(deps, caller) });
			})
			.post(`/admin/${name}`, async ({ caller, body }, res) => {
				res.json(await create(deps, caller, body));
			})
			.patch(`/admin/${name}/:id`, async ({ caller, params, body }, res) => {
				res.json(await change(deps, caller, params.id, body));
			});
	}
	return router
		.post('/admin/users/:id/invite', async ({ caller, params }, res) => {
			res.json(await inviteAgain(deps, caller, params.id));
		})
		.get('/admin/projects/:id', async ({ caller, params }, res) => {
			res.json(await loadProject(deps.pool, caller, params.id));
		})
		.patch('/admin/projects/:id', async ({ caller, params, body }, res) => {
			res.json(await changeSettings(deps, caller, params.id, body));
		})
		.post('/admin/projects/:id/clone', async ({ caller, params, body }, res) => {
			res.json(await cloneProject(deps, caller, params.id, body));
		});
}
