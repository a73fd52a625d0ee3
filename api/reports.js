import { z } from 'zod';

import { expectShape } from './client.js';

// Years of a large project take longer than an ordinary request.
const TIMEOUT_MS = 120_000;

const list = z.array(z.object({}));
const dashboardSchema = z.object({ hasData: z.boolean(), cards: list });
const reportSchema = z.object({ hasData: z.boolean(), columns: list, rows: list });

async function read(client, path, params, schema) {
	const { data } = await client.get(path, { params, timeout: TIMEOUT_MS });
	return expectShape(schema, data);
}

/** The cards for `{ period, village? }`. */
export const getDashboard = (client, filters) =>
	read(client, '/dashboard', filters, dashboardSchema);

/** The table for `{ template, period, village? }`. */
export const getReport = (client, filters) => read(client, '/reports', filters, reportSchema);

/** The same report as a file for `shareDownload`. */
export const reportZip = (title, filters) => ({
	path: '/reports.zip',
	params: filters,
	// A Hindi title takes three bytes a letter, and a file's name has room for 255.
	name: `${[...title].slice(0, 50).join('')} ${filters.period.replace('..', ' ')}.zip`,
});
