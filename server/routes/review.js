import { Router } from 'express';

import { reviewersOnly } from '../middleware/access.js';
import { jsonBody } from '../middleware/bodies.js';
import { loadHistory } from '../services/records.js';
import { review, REVIEW_ACTIONS } from '../services/review.js';

export function reviewRoutes(deps) {
	const router = Router().get('/records/:id/history', async (req, res) => {
		res.json(await loadHistory(deps, req.caller, req.params.id));
	});
	for (const action of Object.keys(REVIEW_ACTIONS)) {
		router.post(`/records/:id/${action}`, reviewersOnly, jsonBody(), async (req, res) => {
			res.json(await review(deps, req.caller, req.params.id, action, req.body));
		});
	}
	return router;
}
