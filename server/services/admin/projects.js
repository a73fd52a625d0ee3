import { monthOfDate } from '../../../lib/dates.js';
import { projectChangeSchema, projectSchema } from '../../../schemas/project.js';
import { clash, invalid, parseInput } from '../../errors.js';
import { findProject, hasEntryBefore } from '../../queries/projects.js';
import { listRows } from '../../queries/rows.js';
import { foundProject } from '../projects.js';
import { nextVersion } from '../versions.js';
import { changeProject } from '../writer.js';
import { parseNamedFields, rowWithId } from './collection.js';
import { settleOptions } from './options.js';

/** The caller's project as it is now. Any other id is a 404. */
export const loadProject = async (db, caller, id) =>
	rowWithId([await findProject(db, caller.project.id)], id);

async function checkStart(db, project, activeFrom) {
	const movesLater = activeFrom > project.activeFrom;
	if (movesLater && (await hasEntryBefore(db, project.id, monthOfDate(activeFrom)))) {
		throw clash('start_after_entry', { field: 'activeFrom' });
	}
}

async function checkActiveTemplate(db, project, templateId) {
	const templates = await listRows(db, 'template', project.id);
	if (!templates.some(({ id, status }) => id === templateId && status === 'active')) {
		throw invalid('template_unavailable', { field: 'settings.activeTemplateId' });
	}
}

function settleLists(stored, changed = {}) {
	const lists = { ...stored };
	for (const [name, options] of Object.entries(changed)) {
		const field = `settings.lists.${name}`;
		if (!Object.hasOwn(stored, name)) throw invalid('unknown_setting', { field });
		lists[name] = settleOptions(options, stored[name], field);
	}
	return lists;
}

/** Changes the project's name, start or settings. Settings and lists that go unnamed stay. */
export const changeSettings = (deps, caller, id, body) =>
	changeProject(deps, caller, async ({ db, now, write }) => {
		const project = await loadProject(db, caller, id);
		const { settings: changed = {}, ...fields } = parseNamedFields(projectChangeSchema, body);
		if (fields.activeFrom) await checkStart(db, project, fields.activeFrom);
		if (changed.activeTemplateId) await checkActiveTemplate(db, project, changed.activeTemplateId);

		const lists = settleLists(project.settings.lists, changed.lists);
		const settings = { ...project.settings, ...changed, lists };
		const version = nextVersion('project', project, { ...fields, settings }, now);
		await write([version]);
		return version.record;
	});

/**
 * Starts a project with this one's indicators, templates and settings, and the caller as its
 * administrator. The original's lock keeps the three consistent while they are read.
 */
export const cloneProject = (deps, caller, id, body) =>
	changeProject(deps, caller, async ({ db, projectId }) => {
		const { settings } = await loadProject(db, caller, id);
		const plan = {
			...parseInput(projectSchema, body),
			settings,
			indicators: await listRows(db, 'indicator', projectId),
			templates: await listRows(db, 'template', projectId),
		};
		const admin = { accountId: caller.accountId, name: caller.user.name };
		return (await foundProject(db, deps.clock, plan, admin)).project;
	});
