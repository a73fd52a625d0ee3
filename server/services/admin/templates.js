import { templateSchema } from '../../../schemas/template.js';
import { clash, invalid } from '../../errors.js';
import { findProject } from '../../queries/projects.js';
import { listRows } from '../../queries/rows.js';
import { manageRows } from './collection.js';

async function settle(template, { db, projectId }) {
	const codes = new Set((await listRows(db, 'indicator', projectId)).map(({ code }) => code));
	if (!template.indicatorCodes.every((code) => codes.has(code))) {
		throw invalid('unknown_indicator', { field: 'indicatorCodes' });
	}
	const { settings } = await findProject(db, projectId);
	if (template.status === 'retired' && template.id === settings.activeTemplateId) {
		throw clash('template_in_use');
	}
	return template;
}

export const templates = manageRows({ entity: 'template', schema: templateSchema, settle });
