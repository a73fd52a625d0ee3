import { Router } from 'express';

import { Refusal } from '../errors.js';

export const healthRoutes = ({ pool }) =>
	Router().get('/health', async (_req, res) => {
		await pool.query('SELECT 1').catch(() => Promise.reject(new Refusal(503, 'database_down')));
		res.json({ status: 'ok' });
	});
