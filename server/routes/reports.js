import { Router } from 'express';

import { sendZip } from '../export/zip.js';
import { loadDashboard } from '../services/dashboard.js';
import { reportFiles } from '../services/reportFiles.js';
import { runReport } from '../services/reports.js';

export const reportRoutes = (deps) =>
	Router()
		.get('/dashboard', async (req, res) => {
			res.json(await loadDashboard(deps, req.caller, req.query));
		})
		.get('/reports', async (req, res) => {
			res.json((await runReport(deps, req.caller, req.query)).report);
		})
		.get('/reports.zip', async (req, res) => {
			await sendZip(res, 'report.zip', reportFiles(await runReport(deps, req.caller, req.query)));
		});
