import { randomUUID } from 'node:crypto';

import { aChange, aHousehold, aMeeting, aStory } from '../../../dev/records.js';
import { issueCode } from '../../services/codes.js';
import { aUser } from './signIns.js';

const ADMINS = ['admin'];
const REVIEWERS = [...ADMINS, 'supervisor'];
const SIGNED_IN = [...REVIEWERS, 'worker'];
const ANYONE = [...SIGNED_IN, 'nobody'];

const PHOTO = 'well.jpg';
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9]);
const PERIOD = { period: '2025-04..2025-06' };

function formWith(field, bytes, fileName, fields = {}) {
	const form = new FormData();
	for (const [name, value] of Object.entries(fields)) form.set(name, value);
	form.set(field, new Blob([bytes]), fileName);
	return form;
}

const aVillage = () => ({ name: randomUUID(), block: 'Sisai', district: 'Gumla' });
const sending =
	(makeBody) =>
	(...given) => ({ body: makeBody(...given) });
const renaming = (idOf) => async (world) => ({
	id: await idOf(world),
	body: { name: randomUUID() },
});
const aReport = ({ project }) => ({
	query: { ...PERIOD, template: project.settings.activeTemplateId },
	namesOurs: true,
});

const aMeetingAfter =
	(action) =>
	async ({ admin, villages }) => {
		const saved = await admin.save('meeting', aMeeting(villages[0].id));
		const { id, updatedAt } = action ? await admin.review(action, saved) : saved;
		return { id, body: { updatedAt, comment: 'Please count again.' } };
	};

async function someMeetings({ admin, villages }) {
	return { body: { records: [await admin.save('meeting', aMeeting(villages[0].id))] } };
}

async function aStoryPhoto({ admin, villages }) {
	const household = await admin.save('household', aHousehold(villages[0].id));
	const { id } = await admin.save('story', aStory(household, { photoPaths: [PHOTO] }));
	const body = formWith('photo', JPEG, PHOTO);
	await admin.ok('POST', `/stories/${id}/photos`, body);
	return { id, name: PHOTO, body };
}

async function aMailedCode({ person: { email, password }, deps }) {
	return { body: { email, password, code: await issueCode(deps, email, 'reset') } };
}

/**
 * Every route as `[who may call it, prepare?]`. `prepare(world)` gives a valid request about the
 * project under test: values for the path's parameters, a `query` and a `body`. A request with an
 * `id`, or marked `namesOurs`, names something that another project must not find.
 */
export const ROUTE_TABLE = {
	'GET /health': [ANYONE],
	'POST /auth/sign-in': [
		ANYONE,
		sending(({ person: { email, password } }) => ({ email, password })),
	],
	'POST /auth/forgot-password': [ANYONE, sending(() => aUser())],
	'POST /auth/set-password': [ANYONE, aMailedCode],
	'POST /auth/sign-out': [SIGNED_IN],
	'POST /auth/change-password': [
		SIGNED_IN,
		sending(({ person: { password } }) => ({ currentPassword: password, password })),
	],
	'GET /auth/projects': [SIGNED_IN],
	'POST /auth/switch-project': [
		SIGNED_IN,
		({ project }) => ({ body: { projectId: project.id }, namesOurs: true }),
	],

	'POST /sync/push': [
		SIGNED_IN,
		sending(({ villages }) => ({ changes: [aChange('household', aHousehold(villages[0].id))] })),
	],
	'GET /sync/pull': [SIGNED_IN],
	'POST /stories/:id/photos': [SIGNED_IN, aStoryPhoto],
	'GET /stories/:id/photos/:name': [SIGNED_IN, aStoryPhoto],

	'GET /review': [REVIEWERS],
	'GET /review/:id': [REVIEWERS, aMeetingAfter()],
	'POST /review/approve': [REVIEWERS, someMeetings],
	'GET /retired': [REVIEWERS],
	'GET /records/:id/history': [SIGNED_IN, aMeetingAfter()],
	'POST /records/:id/approve': [REVIEWERS, aMeetingAfter()],
	'POST /records/:id/return': [REVIEWERS, aMeetingAfter()],
	'POST /records/:id/retire': [REVIEWERS, aMeetingAfter()],
	'POST /records/:id/restore': [REVIEWERS, aMeetingAfter('retire')],

	'GET /dashboard': [SIGNED_IN, () => ({ query: PERIOD })],
	'GET /reports': [SIGNED_IN, aReport],
	'GET /reports.zip': [SIGNED_IN, aReport],

	'GET /export.zip': [ADMINS, () => ({ query: { photos: true } })],
	'GET /admin/import/template.csv': [ADMINS, () => ({ query: { kind: 'households' } })],
	'POST /admin/import': [
		ADMINS,
		sending(() =>
			formWith('file', `Village,Block,District\n${Object.values(aVillage())}`, 'villages.csv', {
				kind: 'villages',
				commit: 'true',
			}),
		),
	],

	'GET /admin/villages': [ADMINS],
	'POST /admin/villages': [ADMINS, sending(aVillage)],
	'PATCH /admin/villages/:id': [ADMINS, renaming(({ villages }) => villages[1].id)],
	'GET /admin/users': [ADMINS],
	'POST /admin/users': [ADMINS, sending(() => aUser())],
	'PATCH /admin/users/:id': [ADMINS, renaming(({ worker }) => worker.user.id)],
	'POST /admin/users/:id/invite': [ADMINS, ({ worker }) => ({ id: worker.user.id })],
	'GET /admin/indicators': [ADMINS],
	'POST /admin/indicators': [
		ADMINS,
		sending(() => ({
			code: 'homes',
			name: 'Homes',
			level: 'performance',
			formula: 'count(households)',
		})),
	],
	'PATCH /admin/indicators/:id': [
		ADMINS,
		renaming(async ({ admin }) => (await admin.ok('GET', '/admin/indicators')).indicators[0].id),
	],
	'GET /admin/templates': [ADMINS],
	'POST /admin/templates': [
		ADMINS,
		sending(() => ({ name: 'Food', groupBy: 'month', indicatorCodes: ['enough_food'] })),
	],
	'PATCH /admin/templates/:id': [
		ADMINS,
		renaming(({ project }) => project.settings.activeTemplateId),
	],
	'GET /admin/projects/:id': [ADMINS, ({ project }) => ({ id: project.id })],
	'PATCH /admin/projects/:id': [ADMINS, renaming(({ project }) => project.id)],
	'POST /admin/projects/:id/clone': [
		ADMINS,
		({ project }) => ({ id: project.id, body: { name: 'Second phase', activeFrom: '2026-04-01' } }),
	],
};
