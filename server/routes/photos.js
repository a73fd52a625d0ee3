import { Router } from 'express';

import { LIMITS } from '../../constants/limits.js';
import { fileBody } from '../middleware/bodies.js';
import { loadPhoto, savePhoto } from '../services/photos.js';

export const photoRoutes = (deps) =>
	Router()
		.post('/stories/:id/photos', fileBody('photo', LIMITS.photoBytes), async (req, res) => {
			res.json(await savePhoto(deps, req.caller, req.params.id, req.file));
		})
		.get('/stories/:id/photos/:name', async ({ caller, params }, res) => {
			const { contentType, bytes } = await loadPhoto(deps, caller, params.id, params.name);
			res.type(contentType).send(bytes);
		});
