import { Router } from 'express';

import { reviewersOnly } from '../middleware/access.js';
import { jsonBody } from '../middleware/bodies.js';
import { loadHistory } from '../services/records.js';
import { approveMany, review, REVIEW_ACTIONS } from '../services/review.js';
import { loadItem } from '../services/reviewItems.js';
import { loadQueue, loadRetired } from '../services/reviewLists.js';

export function reviewRoutes(deps) {
	const router = Router()
		.get('/review', reviewersOnly, async (req, res) => {
			res.json(await loadQueue(deps, req.caller, req.query));
		})
		.get('/review/:id', reviewersOnly, async (req, res) => {
			res.json(await loadItem(deps, req.caller, req.params.id));
		})
		.post('/review/approve', reviewersOnly, jsonBody(), async (req, res) => {
			res.json(await approveMany(deps, req.caller, req.body));
		})
		.get('/retired', reviewersOnly, async (req, res) => {
			res.json(await loadRetired(deps, req.caller, req.query));
		})
		.get('/records/:id/history', async (req, res) => {
			res.json(await loadHistory(deps, req.caller, req.params.id));
		});
	for (const action of Object.keys(REVIEW_ACTIONS)) {
		router.post(`/records/:id/${action}`, reviewersOnly, jsonBody(), async (req, res) => {
			res.json(await review(deps, req.caller, req.params.id, action, req.body));
		});
	}
	return router;
}
